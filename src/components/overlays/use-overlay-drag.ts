import {
  useCallback,
  useEffect,
  createRef,
  useState,
  type RefObject,
} from 'react';
import type { FlatList } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { AppInstance } from '@/commands/app-instance';
import { moveOverlay } from '@/commands/overlays';
import { sortTopFirst } from '@/setup/media-files';
import { useApp } from '@/components/app/app-context';
import { clampToRange } from '@/setup/limits';
import type { Overlay } from '@/setup/schema';

import { getDropIndex, getScrollStep, ROW_HEIGHT } from './list-drag';

/** The list's latest measurements, in points. `top` is in the window. */
interface ListMetrics {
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

interface ListRefs {
  listRef: RefObject<FlatList<Overlay> | null>;
  metricsRef: RefObject<ListMetrics>;
}

interface OverlayDragBinding extends ListRefs {
  drag: OverlayDrag | null;
  /** The finger, from the top of the list. */
  pointerY: SharedValue<number>;
  createDragGesture: (overlayId: string) => PanGesture;
}

interface DragContext extends ListRefs {
  app: AppInstance;
  pointerY: SharedValue<number>;
  setDrag: (drag: OverlayDrag | null) => void;
}

interface PointerPosition {
  absoluteY: number;
  translationY: number;
}

/** State lives in fields: Babel copies the variables a gesture callback uses. */
class DragTracker {
  private overlayId = '';
  private ids: string[] = [];
  private startScrollOffset = 0;
  private dropIndex = -1;
  private finger: PointerPosition = { absoluteY: 0, translationY: 0 };
  private frameRequest = 0;

  constructor(private readonly context: DragContext) {}

  startDrag(overlayId: string, finger: PointerPosition): void {
    const { app, metricsRef } = this.context;
    this.overlayId = overlayId;
    this.ids = sortTopFirst(app.stores.setup.getState().overlays).map(
      ({ id }) => id,
    );
    this.startScrollOffset = metricsRef.current.scrollOffset;
    this.dropIndex = -1;
    this.movePointer(finger);
    this.stopScrolling();
    this.scrollNearEdges();
  }

  movePointer(finger: PointerPosition): void {
    const { app, metricsRef, pointerY, setDrag } = this.context;
    const { top, scrollOffset, rowHeights } = metricsRef.current;
    const sourceIndex = this.ids.indexOf(this.overlayId);
    const dropIndex = getDropIndex(
      this.ids.map(id => rowHeights.get(id) ?? ROW_HEIGHT),
      sourceIndex,
      finger.translationY + scrollOffset - this.startScrollOffset,
    );
    this.finger = finger;
    pointerY.set(finger.absoluteY - top);
    if (dropIndex !== this.dropIndex) {
      this.dropIndex = dropIndex;
      app.services.haptics.playTick();
      setDrag({ overlayId: this.overlayId, sourceIndex, dropIndex });
    }
  }

  endDrag(isCompleted: boolean): void {
    this.stopScrolling();
    this.context.setDrag(null);
    if (isCompleted) {
      moveOverlay(this.context.app, this.overlayId, this.dropIndex);
    }
  }

  stopScrolling(): void {
    cancelAnimationFrame(this.frameRequest);
  }

  private scrollNearEdges(): void {
    const { app, listRef, metricsRef } = this.context;
    const { overlays } = app.stores.setup.getState();
    // A preset load can remove the row, and then its gesture never ends.
    if (!overlays.some(({ id }) => id === this.overlayId)) {
      this.endDrag(false);
      return;
    }
    const { top, height, contentHeight, scrollOffset } = metricsRef.current;
    const offset = clampToRange(
      scrollOffset + getScrollStep(this.finger.absoluteY - top, height),
      { min: 0, max: Math.max(0, contentHeight - height) },
    );
    if (offset !== scrollOffset) {
      metricsRef.current.scrollOffset = offset;
      listRef.current?.scrollToOffset({ offset, animated: false });
      this.movePointer(this.finger);
    }
    this.frameRequest = requestAnimationFrame(() => this.scrollNearEdges());
  }
}

/** Reorders by drag handle. React renders only when the drop index changes. */
export function useOverlayDrag(): OverlayDragBinding {
  const app = useApp();
  const [drag, setDrag] = useState<OverlayDrag | null>(null);
  const pointerY = useSharedValue(0);
  const [refs] = useState<ListRefs>(() => ({
    listRef: createRef(),
    metricsRef: {
      current: {
        top: 0,
        height: 0,
        contentHeight: 0,
        scrollOffset: 0,
        rowHeights: new Map(),
      },
    },
  }));
  const [tracker] = useState(
    () => new DragTracker({ ...refs, app, pointerY, setDrag }),
  );

  useEffect(() => () => tracker.stopScrolling(), [tracker]);

  const createDragGesture = useCallback(
    (overlayId: string) =>
      Gesture.Pan()
        .runOnJS(true)
        // It must start before the list takes the touch for a scroll.
        .minDistance(1)
        .onStart(event => tracker.startDrag(overlayId, event))
        .onUpdate(event => tracker.movePointer(event))
        .onEnd((_event, isCompleted) => tracker.endDrag(isCompleted)),
    [tracker],
  );

  return { ...refs, drag, pointerY, createDragGesture };
}
