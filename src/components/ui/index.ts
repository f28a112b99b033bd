export { Button, ButtonRow, IconButton } from './button';
export { Card, Divider, Footnote, Section } from './card';
export { Choice, ChoiceGroup, TileChoice } from './choice';
export { ColorDot, ColorPicker, HexRow, RgbSliders } from './color-picker';
export { DialogFrame } from './dialog-frame';
export { EmptyState } from './empty-state';
export {
  HeldSliderOverlay,
  useHeldSlider,
  useIsSliderHeld,
} from './held-slider';
export { Icon, IconTile } from './icon';
export { InteractionProvider, useInteraction } from './interaction';
export { Notice } from './notice';
export { ProgressBar } from './progress-bar';
export { PressableRow, Row, RowValue } from './row';
export { ScrollArea } from './scroll-area';
export { SegmentedControl, SegmentedRow } from './segmented-control';
export { Slider } from './slider';
export { SliderRow } from './slider-row';
export { SwitchRow } from './switch-row';
export { Text } from './text';
export { FieldError, TextField } from './text-field';
export { ThemeProvider, useThemeColors } from './theme';
export { useFieldDraft } from './use-field-draft';
export { useKeyboardHeight } from './use-keyboard-height';
export { ValueField, ValueRow } from './value-field';
