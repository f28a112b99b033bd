import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { useIsSliderHeld } from './held-slider';
import { useInteraction } from './interaction';

interface ScrollAreaProps {
  children: ReactNode;
}

/** A padded column that scrolls, and keeps its focused field in view. */
export function ScrollArea({ children }: ScrollAreaProps): ReactElement {
  const { store } = useInteraction();
  const isSliderHeld = useIsSliderHeld();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  /** The soft keyboard shrinks this view, which may cover the field. */
  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    const visibleHeight = nativeEvent.layout.height;
    if (contentRef.current) {
      store
        .getState()
        .focusedField?.measureLayout(contentRef.current, (_x, y, _w, height) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - (visibleHeight - height) / 2),
          }),
        );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={!isSliderHeld}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={revealFocusedField}>
      <View
        ref={contentRef}
        collapsable={false}
        className="grow gap-3 px-4 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
