import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { sortTopFirst } from '@/setup/media-files';
import { useSetup } from '@/components/app/app-context';
import { useInteraction, useIsSliderHeld } from '@/components/ui';
import type { Overlay } from '@/setup/schema';

import { ROW_HEIGHT } from './list-drag';
import { DraggedOverlayCard, OverlayCard } from './overlay-card';
import { useOverlayDrag, type OverlayDrag } from './use-overlay-drag';

/** In list heights. A drag widens it, or its row would unmount off screen. */
const RENDER_WINDOW = { idle: 5, dragging: 201 };

const REVEAL_MARGIN = 12;

interface OverlayListProps {
  header: ReactElement;
  emptyState: ReactElement;
}

function FloatingCard({
  overlay,
  pointerY,
}: {
  overlay: Overlay;
  pointerY: SharedValue<number>;
}): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - ROW_HEIGHT / 2 }],
  }));
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 pl-9 pr-3">
      <Animated.View style={animatedStyle}>
        <DraggedOverlayCard overlay={overlay} />
      </Animated.View>
    </View>
  );
}

/** The line in the gap where the dragged row will land. */
function DropIndicator({ drag }: { drag: OverlayDrag }): ReactElement {
  const edgeClass =
    drag.dropIndex < drag.sourceIndex ? '-top-0.5' : '-bottom-0.5';
  return (
    <View
      className={`absolute inset-x-1 h-1 rounded-full bg-primaryText ${edgeClass}`}
    />
  );
}

/** A virtualized list of the overlays, top layer first. */
export function OverlayList({
  header,
  emptyState,
}: OverlayListProps): ReactElement {
  const { store } = useInteraction();
  const isSliderHeld = useIsSliderHeld();
  const storedOverlays = useSetup(setup => setup.overlays);
  const overlays = useMemo(
    () => sortTopFirst(storedOverlays),
    [storedOverlays],
  );
  const frameRef = useRef<View>(null);
  const { listRef, metricsRef, drag, pointerY, createDragGesture } =
    useOverlayDrag();
  const draggedOverlay = overlays.find(({ id }) => id === drag?.overlayId);

  /** The sheet moves without a layout event, so this runs at each touch. */
  function measureTop(): boolean {
    frameRef.current?.measureInWindow((_x, y) => (metricsRef.current.top = y));
    return false;
  }

  const revealView = useCallback(
    (view: Pick<View, 'measureInWindow'>) =>
      frameRef.current?.measureInWindow(
        (_listX, listY, _listWidth, listHeight) =>
          view.measureInWindow((_x, y, _width, height) => {
            const overflow = y + height + REVEAL_MARGIN - (listY + listHeight);
            if (overflow > 0) {
              listRef.current?.scrollToOffset({
                offset: metricsRef.current.scrollOffset + overflow,
              });
            }
          }),
      ),
    [listRef, metricsRef],
  );

  /** The soft keyboard shrinks the list, which may cover the focused field. */
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    metricsRef.current.height = nativeEvent.layout.height;
    const { focusedField } = store.getState();
    if (focusedField) {
      revealView(focusedField);
    }
  }

  return (
    <View
      ref={frameRef}
      collapsable={false}
      className="flex-1 overflow-hidden"
      onLayout={handleLayout}
      onStartShouldSetResponderCapture={measureTop}>
      <FlatList
        ref={listRef}
        data={overlays}
        extraData={drag}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerClassName="grow px-4 pb-3 pt-1"
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!isSliderHeld && !draggedOverlay}
        initialNumToRender={8}
        windowSize={
          draggedOverlay ? RENDER_WINDOW.dragging : RENDER_WINDOW.idle
        }
        removeClippedSubviews={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          (metricsRef.current.scrollOffset = nativeEvent.contentOffset.y)
        }
        onContentSizeChange={(_width, height) =>
          (metricsRef.current.contentHeight = height)
        }
        renderItem={({ item, index }) => (
          <View
            collapsable={false}
            className={`py-1.5 ${item === draggedOverlay ? 'opacity-40' : 'opacity-100'}`}
            onLayout={({ nativeEvent }) =>
              metricsRef.current.rowHeights.set(
                item.id,
                nativeEvent.layout.height,
              )
            }>
            <OverlayCard
              overlay={item}
              index={index}
              overlayCount={overlays.length}
              createDragGesture={createDragGesture}
              revealCard={revealView}
            />
            {drag?.dropIndex === index && item !== draggedOverlay && (
              <DropIndicator drag={drag} />
            )}
          </View>
        )}
      />
      {draggedOverlay && (
        <FloatingCard overlay={draggedOverlay} pointerY={pointerY} />
      )}
    </View>
  );
}
