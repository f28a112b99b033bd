import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteMarker } from '@/commands/markers';
import { useApp } from '@/components/app/app-context';
import { Button } from '@/components/ui';
import { MIN_TOUCH_TARGET } from '@/config/tokens';
import type { EditBounds, StageItem } from '@/setup/edit-geometry';
import { clampToRange } from '@/setup/limits';

import { getBoxStyle } from '../item-frame';
import { RING_PADDING } from './selection-overlay';

const BUTTON_WIDTH = 150;
const BUTTON_HEIGHT = 48;
const BUTTON_GAP = 8;
/** Room for the position readout, when the button goes below the marker. */
const READOUT_CLEARANCE = 40;

interface DeleteButtonProps {
  item: StageItem;
  bounds: EditBounds;
}

/** The Delete button that a long press brings up beside a marker. */
export function DeleteButton({
  item: { id, box },
  bounds: { xRange, yRange },
}: DeleteButtonProps): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const distance = box.height / 2 + RING_PADDING + BUTTON_GAP;
  const topAbove = box.centerY - distance - BUTTON_HEIGHT;
  const topBelow = box.centerY + distance + READOUT_CLEARANCE;
  const top = Math.min(
    topAbove >= yRange.min ? topAbove : topBelow,
    yRange.max - BUTTON_HEIGHT,
  );
  const left = clampToRange(box.centerX - BUTTON_WIDTH / 2, {
    min: xRange.min,
    max: xRange.max - BUTTON_WIDTH,
  });
  return (
    <View
      className="absolute items-center"
      style={{ left, top, width: BUTTON_WIDTH }}>
      <Button
        label={t('common.delete')}
        icon="trash-outline"
        variant="danger"
        onPress={() => deleteMarker(app, id)}
      />
    </View>
  );
}

interface MarkerHandlesProps {
  items: StageItem[];
  onActivate: (markerId: string) => void;
}

/** Invisible targets through which a screen reader reaches each marker. */
export function MarkerHandles({
  items,
  onActivate,
}: MarkerHandlesProps): ReactElement[] {
  const { t } = useTranslation();
  return items.map(({ id, box }, index) => (
    <View
      key={id}
      accessible
      role="button"
      aria-label={t('edit.marker', { number: index + 1 })}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onActivate(id)}
      onAccessibilityTap={() => onActivate(id)}
      style={getBoxStyle({
        ...box,
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
      })}
    />
  ));
}
