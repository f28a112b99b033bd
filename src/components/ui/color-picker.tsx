import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatHexColor, parseHexColor } from '@/setup/color';
import { CHANNEL_RANGE } from '@/setup/limits';
import type { Rgb } from '@/setup/schema';

import { Choice, ChoiceGroup } from './choice';
import { SliderRow } from './slider-row';
import { useFieldDraft } from './use-field-draft';
import { ValueRow } from './value-field';

const CHANNELS = ['r', 'g', 'b'] as const;

const PALETTE = [
  { id: 'white', color: '#FFFFFF' },
  { id: 'black', color: '#000000' },
  { id: 'red', color: '#FF3B30' },
  { id: 'yellow', color: '#FFD60A' },
  { id: 'magenta', color: '#FF2DE0' },
] as const;

export function ColorDot({ color }: { color: string }): ReactElement {
  return (
    <View
      className="h-7 w-7 rounded-full border border-track"
      style={{ backgroundColor: color }}
    />
  );
}

interface RgbProps {
  color: Rgb;
  onChange: (color: Rgb) => void;
}

export function RgbSliders({ color, onChange }: RgbProps): ReactElement[] {
  const { t } = useTranslation();
  return CHANNELS.map(channel => (
    <SliderRow
      key={channel}
      label={t(`common.channels.${channel}`)}
      value={color[channel]}
      range={CHANNEL_RANGE}
      gradient={[
        formatHexColor({ ...color, [channel]: CHANNEL_RANGE.min }),
        formatHexColor({ ...color, [channel]: CHANNEL_RANGE.max }),
      ]}
      onChange={value => onChange({ ...color, [channel]: value })}
    />
  ));
}

interface HexRowProps extends RgbProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export function HexRow({
  color,
  onChange,
  ...rowProps
}: HexRowProps): ReactElement {
  const { t } = useTranslation();
  const draft = useFieldDraft(formatHexColor(color), text => {
    const typedColor = parseHexColor(text);
    if (!typedColor) {
      return t('common.invalidHexColor');
    }
    onChange(typedColor);
    return null;
  });
  return (
    <ValueRow
      {...rowProps}
      fieldLabel={t('common.hexColor')}
      draft={draft}
      characterCount={8}
      keyboardType="ascii-capable"
    />
  );
}

interface ColorPickerProps {
  label: string;
  /** Six-digit hex. */
  color: string;
  onChange: (color: string) => void;
}

/** A short palette, a hex field and channel sliders, as rows of a Card. */
export function ColorPicker({
  label,
  color,
  onChange,
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const rgbProps: RgbProps = {
    color: parseHexColor(color) ?? { r: 0, g: 0, b: 0 },
    onChange: rgb => onChange(formatHexColor(rgb)),
  };
  return (
    <View className="pt-2">
      <ChoiceGroup label={label} className="flex-row justify-between">
        {PALETTE.map(option => {
          const isSelected = option.color === color.toUpperCase();
          return (
            <Choice
              key={option.id}
              label={t(`common.palette.${option.id}`)}
              isSelected={isSelected}
              onSelect={() => onChange(option.color)}
              className="items-center justify-center">
              <View
                className={`rounded-full border-2 p-[3px] ${isSelected ? 'border-primaryText' : 'border-transparent'}`}>
                <ColorDot color={option.color} />
              </View>
            </Choice>
          );
        })}
      </ChoiceGroup>
      <HexRow label={t('common.hexColor')} {...rgbProps} />
      <RgbSliders {...rgbProps} />
    </View>
  );
}
