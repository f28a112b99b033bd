import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { useSetup } from '@/components/app/app-context';
import { FONT_FAMILIES, THEME_COLORS } from '@/config/tokens';
import { getContrastColor, getRenderedColor } from '@/setup/color';
import {
  getNormalizedCenter,
  type EditBounds,
  type SnapGuides,
} from '@/setup/edit-geometry';
import { clampToRange } from '@/setup/limits';

import { useStageMotion } from '../stage-motion';

/** Space between a marker and the ring around it. */
export const RING_PADDING = 16;

const READOUT_WIDTH = 124;
const READOUT_HEIGHT = 28;
const READOUT_GAP = 10;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface GuideLineProps {
  axis: 'x' | 'y';
  guides: SharedValue<SnapGuides>;
  /** Where the line rests, faintly, while nothing snaps. */
  centerPosition: number;
  color: string;
}

function GuideLine({
  axis,
  guides,
  centerPosition,
  color,
}: GuideLineProps): ReactElement {
  const lineStyle = useAnimatedStyle(() => {
    const snappedPosition = guides.get()[axis];
    const position = snappedPosition ?? centerPosition;
    return {
      opacity: snappedPosition === null ? 0.3 : 0.9,
      transform: [
        axis === 'x' ? { translateX: position } : { translateY: position },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        axis === 'x' ? styles.verticalLine : styles.horizontalLine,
        { backgroundColor: color },
        lineStyle,
      ]}
    />
  );
}

interface SelectionProps {
  bounds: EditBounds;
  isMarker: boolean;
}

/** The selection's position in percent. Only a text input animates its text. */
function PositionReadout({ bounds, isMarker }: SelectionProps): ReactElement {
  const { selection } = useStageMotion();
  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const box = selection.get()?.box;
    const { x, y } = box ? getNormalizedCenter(box, bounds) : { x: 0, y: 0 };
    return { text: `${(x * 100).toFixed(1)} · ${(y * 100).toFixed(1)}` };
  });
  const positionStyle = useAnimatedStyle(() => {
    const box = selection.get()?.box;
    if (!box) {
      return { opacity: 0 };
    }
    const { xRange, yRange } = bounds;
    const distance =
      box.height / 2 + (isMarker ? RING_PADDING : 0) + READOUT_GAP;
    const translateX = clampToRange(box.centerX - READOUT_WIDTH / 2, {
      min: xRange.min,
      max: xRange.max - READOUT_WIDTH,
    });
    const translateY = Math.min(
      box.centerY + distance,
      yRange.max - READOUT_HEIGHT,
    );
    return { opacity: 1, transform: [{ translateX }, { translateY }] };
  });
  return (
    <Animated.View style={[styles.readout, positionStyle]}>
      <AnimatedTextInput
        testID="position-readout"
        readOnly
        allowFontScaling={false}
        animatedProps={textProps}
        style={styles.readoutText}
      />
    </Animated.View>
  );
}

/** Guide lines, the outline around the selection and its position. */
export function SelectionOverlay({
  bounds,
  isMarker,
  guides,
}: SelectionProps & { guides: SharedValue<SnapGuides> }): ReactElement {
  const { selection } = useStageMotion();
  const color = useSetup(setup => getContrastColor(getRenderedColor(setup)));
  const outlineStyle = useAnimatedStyle(() => {
    const box = selection.get()?.box;
    if (!box) {
      return { opacity: 0 };
    }
    const padding = isMarker ? 2 * RING_PADDING : 8;
    const width = box.width + padding;
    const height = box.height + padding;
    return {
      opacity: 1,
      width,
      height,
      borderRadius: isMarker ? width / 2 : 6,
      transform: [
        { translateX: box.centerX - width / 2 },
        { translateY: box.centerY - height / 2 },
        { rotate: `${box.rotation}deg` },
      ],
    };
  });
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {(['x', 'y'] as const).map(axis => (
        <GuideLine
          key={axis}
          axis={axis}
          guides={guides}
          centerPosition={bounds.center[axis]}
          color={color}
        />
      ))}
      <Animated.View
        style={[styles.outline, { borderColor: color }, outlineStyle]}
      />
      <PositionReadout bounds={bounds} isMarker={isMarker} />
    </View>
  );
}

const styles = StyleSheet.create({
  verticalLine: { position: 'absolute', left: -0.5, width: 1, height: '100%' },
  horizontalLine: { position: 'absolute', top: -0.5, width: '100%', height: 1 },
  outline: { position: 'absolute', left: 0, top: 0, borderWidth: 2 },
  readout: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: READOUT_HEIGHT / 2,
    backgroundColor: THEME_COLORS.dark.background,
  },
  readoutText: {
    width: READOUT_WIDTH,
    height: READOUT_HEIGHT,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 13,
    color: THEME_COLORS.dark.text,
  },
});
