import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { FlatList } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { moveOverlay, sortTopFirst } from '@/commands/overlays';
import { useApp } from '@/components/app/app-context';
import { clampToRange } from '@/setup/limits';
import type { Overlay } from '@/setup/schema';

import { getDropIndex, getScrollStep, ROW_HEIGHT } from './list-drag';

/** The list's latest measurements, in points. `top` is in the window. */
export interface ListMetrics {
  top: number;
  height: number;
  contentHeight: number;
  scrollOffset: number;
  rowHeights: Map<string, number>;
}

export interface OverlayDrag {
  overlayId: string;
  sourceIndex: number;
  dropIndex: number;
}

interface OverlayDragBinding {
  drag: OverlayDrag | null;
  /** The finger, from the top of the list. */
  pointerY: SharedValue<number>;
  createDragGesture: (overlayId: string) => PanGesture;
}

/** Reorders by drag handle. React renders only when the drop index changes. */
export function useOverlayDrag(
  listRef: RefObject<FlatList<Overlay> | null>,
  metricsRef: RefObject<ListMetrics>,
): OverlayDragBinding {
  const app = useApp();
  const [drag, setDrag] = useState<OverlayDrag | null>(null);
  const pointerY = useSharedValue(0);
  const frameRequest = useRef(0);

  useEffect(() => () => cancelAnimationFrame(frameRequest.current), []);

  const createDragGesture = useCallback(
    (overlayId: string) => {
      let ids: string[] = [];
      let startScrollOffset = 0;
      let finger = { absoluteY: 0, translationY: 0 };
      let dropIndex = 0;

      function updateDrag(): void {
        const { top, scrollOffset, rowHeights } = metricsRef.current;
        const sourceIndex = ids.indexOf(overlayId);
        const nextDropIndex = getDropIndex(
          ids.map(id => rowHeights.get(id) ?? ROW_HEIGHT),
          sourceIndex,
          finger.translationY + scrollOffset - startScrollOffset,
        );
        pointerY.set(finger.absoluteY - top);
        if (nextDropIndex !== dropIndex) {
          dropIndex = nextDropIndex;
          app.services.haptics.playTick();
          setDrag({ overlayId, sourceIndex, dropIndex });
        }
      }

      function scrollNearEdges(): void {
        const { top, height, contentHeight, scrollOffset } = metricsRef.current;
        const offset = clampToRange(
          scrollOffset + getScrollStep(finger.absoluteY - top, height),
          {
            min: 0,
            max: Math.max(0, contentHeight - height),
          },
        );
        if (offset !== scrollOffset) {
          metricsRef.current.scrollOffset = offset;
          listRef.current?.scrollToOffset({ offset, animated: false });
          updateDrag();
        }
        // A preset load can remove the row, and then the gesture never ends.
        if (
          app.stores.setup
            .getState()
            .overlays.some(({ id }) => id === overlayId)
        ) {
          frameRequest.current = requestAnimationFrame(scrollNearEdges);
        }
      }

      return (
        Gesture.Pan()
          .runOnJS(true)
          // It must start before the list takes the touch for a scroll.
          .minDistance(1)
          .onStart(event => {
            ids = sortTopFirst(app.stores.setup.getState().overlays).map(
              ({ id }) => id,
            );
            startScrollOffset = metricsRef.current.scrollOffset;
            finger = event;
            dropIndex = -1;
            updateDrag();
            cancelAnimationFrame(frameRequest.current);
            frameRequest.current = requestAnimationFrame(scrollNearEdges);
          })
          .onUpdate(event => {
            finger = event;
            updateDrag();
          })
          .onEnd((_event, isCompleted) => {
            cancelAnimationFrame(frameRequest.current);
            setDrag(null);
            if (isCompleted) {
              moveOverlay(app, overlayId, dropIndex);
            }
          })
      );
    },
    [app, listRef, metricsRef, pointerY],
  );

  return { drag, pointerY, createDragGesture };
}
