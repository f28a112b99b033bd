import { Slider as BaseSlider } from '@miblanchard/react-native-slider';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { MIN_TOUCH_TARGET } from '@/config/tokens';
import { clampToRange, type NumberRange } from '@/setup/limits';

/** Equal to the thumb's size, or the library moves the value on touch. */
const THUMB_TOUCH_SIZE = { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET };

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 50;

export interface SliderProps {
  label: string;
  /** An integer. */
  value: number;
  /** What a screen reader says for the value. */
  valueText: string;
  range: NumberRange;
  onChange: (value: number) => void;
  /** The colors at the two ends, in place of the filled track. */
  gradient?: [string, string];
  onSlidingChange?: (isSliding: boolean) => void;
}

function GradientFill({ colors }: { colors: [string, string] }): ReactElement {
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={colors[0]} />
          <Stop offset="1" stopColor={colors[1]} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function renderThumb(): ReactElement {
  return (
    <View
      testID="slider-thumb"
      className="h-11 w-11 items-center justify-center">
      <View className="h-6 w-6 rounded-full bg-white" style={styles.thumb} />
    </View>
  );
}

/** Only the thumb takes touches, so scrolling past a track changes nothing. */
export function Slider({
  label,
  value,
  valueText,
  range,
  onChange,
  gradient,
  onSlidingChange,
}: SliderProps): ReactElement {
  const span = range.max - range.min;
  const fillPercent = span > 0 ? ((value - range.min) / span) * 100 : 0;

  function adjustValue(actionName: string): void {
    const step = Math.ceil(span / ACCESSIBILITY_STEP_COUNT);
    const delta = actionName === 'increment' ? step : -step;
    onChange(clampToRange(value + delta, range));
  }

  return (
    <View
      accessible
      // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event => adjustValue(event.nativeEvent.actionName)}
      // The library's touch area would otherwise cover the neighboring rows.
      className="-mx-2.5 h-11 flex-1 justify-center overflow-hidden">
      <View className="absolute inset-x-[22px] h-1.5 overflow-hidden rounded-full bg-track">
        {gradient ? (
          <GradientFill colors={gradient} />
        ) : (
          <View
            className="h-full bg-primary"
            style={{ width: `${fillPercent}%` }}
          />
        )}
      </View>
      <BaseSlider
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        trackClickable={false}
        thumbTouchSize={THUMB_TOUCH_SIZE}
        renderThumbComponent={renderThumb}
        containerStyle={styles.container}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        onSlidingStart={() => onSlidingChange?.(true)}
        onSlidingComplete={() => onSlidingChange?.(false)}
        onValueChange={([nextValue = value]) => onChange(nextValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: MIN_TOUCH_TARGET },
  thumb: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)' },
});
