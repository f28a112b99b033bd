import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHeldSlider } from './held-slider';
import { Slider, type SliderProps } from './slider';
import { Text } from './text';
import { FieldError } from './text-field';
import { useFieldDraft } from './use-field-draft';
import { useHasLargeText } from './use-has-large-text';
import { ValueField } from './value-field';

const UNIT_SUFFIXES = { none: '', percent: '%', points: ' pt' };

interface SliderRowProps extends Omit<
  SliderProps,
  'valueText' | 'onSlidingChange'
> {
  unit?: keyof typeof UNIT_SUFFIXES;
}

/** Reads "50", "50%", "50 pt" and "49,6" as 50, and anything else as NaN. */
function parseTypedNumber(text: string): number {
  const digits = /^\s*(\d+(?:[.,]\d+)?)\s*(?:%|pt)?\s*$/i.exec(text)?.[1];
  return Math.round(Number(digits?.replace(',', '.')));
}

/** A slider whose value can also be typed. */
export function SliderRow({
  unit = 'none',
  ...sliderProps
}: SliderRowProps): ReactElement {
  const { label, value, range, onChange } = sliderProps;
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  const valueText = `${value}${UNIT_SUFFIXES[unit]}`;

  const draft = useFieldDraft(valueText, text => {
    const typedValue = parseTypedNumber(text);
    if (typedValue >= range.min && typedValue <= range.max) {
      onChange(typedValue);
      return null;
    }
    return t('common.numberRange', { min: range.min, max: range.max });
  });

  function renderRow(
    onSlidingChange?: SliderProps['onSlidingChange'],
  ): ReactElement {
    return (
      <View
        className={isStacked ? 'py-1.5' : 'min-h-[52px] flex-row items-center'}>
        <Text className={isStacked ? '' : 'w-[88px]'}>{label}</Text>
        <View
          className={`flex-row items-center gap-1 ${isStacked ? '' : 'flex-1'}`}>
          <Slider
            {...sliderProps}
            valueText={valueText}
            onSlidingChange={onSlidingChange}
          />
          <ValueField
            label={t('common.valueOf', { label })}
            draft={draft}
            characterCount={unit === 'points' ? 6 : 4}
            keyboardType="number-pad"
          />
        </View>
      </View>
    );
  }

  const { rowRef, onSlidingChange } = useHeldSlider(renderRow);
  return (
    <View ref={rowRef} collapsable={false}>
      {renderRow(onSlidingChange)}
      <FieldError message={draft.error} />
    </View>
  );
}
