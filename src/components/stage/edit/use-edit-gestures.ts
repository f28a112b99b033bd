import { useEffect, useMemo } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useInteraction } from '@/components/ui';
import {
  constrainBox,
  findTouchedItem,
  NO_GUIDES,
  type SnapGuides,
  type StageItem,
} from '@/setup/edit-geometry';
import type { ItemBox } from '@/setup/stage-geometry';
import type { EditTarget } from '@/stores/ui';

import { useStageMotion } from '../stage-motion';
import type { EditScene } from './edit-scene';

/** A finger held for the Delete button may drift this far. */
export const DRAG_THRESHOLD = 6;

interface EditGestures {
  gestures: GestureType[];
  guides: SharedValue<SnapGuides>;
}

/**
 * Moves the selection on the UI thread, and calls `onRelease` once when the
 * last gesture ends. A marker is dragged by touching it. An overlay or the video
 * follows gestures anywhere on the Stage, however small or covered it is.
 */
export function useEditGestures(
  kind: EditTarget['kind'],
  { items, bounds }: EditScene,
  onRelease: (item: StageItem) => void,
): EditGestures {
  const { playTick } = useInteraction();
  const { selection } = useStageMotion();
  const guides = useSharedValue(NO_GUIDES);
  /** Where the fingers have the selection, before bounds and snapping. */
  const unconstrainedBox = useSharedValue<ItemBox | null>(null);
  const activeCount = useSharedValue(0);
  const touchOrigin = useSharedValue({ x: 0, y: 0 });

  // Follows changes that no gesture made: undo, delete and rotation.
  useEffect(() => {
    if (activeCount.get() === 0) {
      const selectedId = selection.get()?.id;
      const item =
        kind === 'markers'
          ? items.find(({ id }) => id === selectedId)
          : items[0];
      selection.set(item ?? null);
    }
  }, [kind, items, selection, activeCount]);

  useEffect(() => () => selection.set(null), [selection]);

  const gestures = useMemo(() => {
    const startGesture = (): void => {
      'worklet';
      if (activeCount.get() === 0) {
        unconstrainedBox.set(selection.get()?.box ?? null);
      }
      activeCount.set(activeCount.get() + 1);
    };

    const changeBox = (
      dx: number,
      dy: number,
      scale: number,
      degrees: number,
    ): void => {
      'worklet';
      const item = selection.get();
      const box = unconstrainedBox.get();
      if (!item || !box) {
        return;
      }
      const nextBox = {
        centerX: box.centerX + dx,
        centerY: box.centerY + dy,
        width: box.width * scale,
        height: box.height * scale,
        rotation: box.rotation + degrees,
      };
      const otherItems = items.filter(({ id }) => id !== item.id);
      const result = constrainBox(nextBox, bounds, otherItems);
      const { x, y } = result.guides;
      if (
        (x !== null && x !== guides.get().x) ||
        (y !== null && y !== guides.get().y)
      ) {
        scheduleOnRN(playTick);
      }
      unconstrainedBox.set(nextBox);
      guides.set(result.guides);
      selection.set({ id: item.id, box: result.box });
    };

    const endGesture = (): void => {
      'worklet';
      activeCount.set(activeCount.get() - 1);
      const item = selection.get();
      if (activeCount.get() === 0 && item) {
        guides.set(NO_GUIDES);
        scheduleOnRN(onRelease, item);
      }
    };

    const pan = Gesture.Pan()
      .withTestId('edit-pan')
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        touchOrigin.set({ x, y });
        if (kind === 'markers') {
          selection.set(findTouchedItem(items, { x, y }));
        }
      })
      .onStart(({ x, y, translationX, translationY, numberOfPointers }) => {
        startGesture();
        // The translation starts at activation; add the travel before it.
        if (numberOfPointers === 1) {
          const origin = touchOrigin.get();
          changeBox(
            x - origin.x - translationX,
            y - origin.y - translationY,
            1,
            0,
          );
        }
      })
      .onChange(({ changeX, changeY }) => changeBox(changeX, changeY, 1, 0))
      .onEnd(endGesture);
    const pinch = Gesture.Pinch()
      .withTestId('edit-pinch')
      .enabled(kind !== 'markers')
      .onStart(startGesture)
      .onChange(({ scaleChange }) => changeBox(0, 0, scaleChange, 0))
      .onEnd(endGesture);
    const rotation = Gesture.Rotation()
      .withTestId('edit-rotation')
      .enabled(kind === 'overlay')
      .onStart(startGesture)
      .onChange(({ rotationChange }) =>
        changeBox(0, 0, 1, (rotationChange * 180) / Math.PI),
      )
      .onEnd(endGesture);
    return [pan, pinch, rotation];
  }, [
    kind,
    items,
    bounds,
    onRelease,
    playTick,
    selection,
    guides,
    unconstrainedBox,
    activeCount,
    touchOrigin,
  ]);

  return { gestures, guides };
}
