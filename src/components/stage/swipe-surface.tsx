import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { recordTouch } from '@/commands/takes';
import { useApp, useUi } from '@/components/app/app-context';
import type { SwipeAxis } from '@/setup/schema';
import type { Point } from '@/setup/stage-geometry';

import { useStageMotion } from './stage-motion';

/** UIScrollView's normal rate, per millisecond. */
const SCROLL_DECELERATION = 0.998;

interface SwipeSurfaceProps {
  axis: SwipeAxis;
  touchGesture: GestureType;
}

/** Scrolls the markers like a list. Their stored positions do not change. */
export function SwipeSurface({
  axis,
  touchGesture,
}: SwipeSurfaceProps): ReactElement {
  const app = useApp();
  const { swipeOffset } = useStageMotion();
  const swipeResetCount = useUi(ui => ui.swipeResetCount);
  const distance = useSharedValue(0);
  const isCoasting = useSharedValue(false);
  const isVertical = axis === 'vertical';

  useEffect(
    () => () => {
      isCoasting.set(false);
      distance.set(0);
      swipeOffset.set({ x: 0, y: 0 });
    },
    [distance, isCoasting, swipeOffset, axis, swipeResetCount],
  );

  function recordMomentum({ x, y }: Point): void {
    recordTouch(app, { phase: 'momentum', scrollX: x, scrollY: y });
  }

  useAnimatedReaction(
    () => distance.get(),
    value => {
      const offset = isVertical ? { x: 0, y: value } : { x: value, y: 0 };
      swipeOffset.set(offset);
      if (isCoasting.get()) {
        scheduleOnRN(recordMomentum, offset);
      }
    },
  );

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('stage-swipe')
        .simultaneousWithExternalGesture(touchGesture)
        .onBegin(() => {
          isCoasting.set(false);
          cancelAnimation(distance);
        })
        .onChange(({ changeX, changeY }) => {
          distance.set(distance.get() + (isVertical ? changeY : changeX));
        })
        .onEnd(({ velocityX, velocityY }) => {
          isCoasting.set(true);
          distance.set(
            withDecay({
              velocity: isVertical ? velocityY : velocityX,
              deceleration: SCROLL_DECELERATION,
              // The momentum is what the compositor tracks, not decoration.
              reduceMotion: ReduceMotion.Never,
            }),
          );
        }),
    [distance, isCoasting, isVertical, touchGesture],
  );

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
}
