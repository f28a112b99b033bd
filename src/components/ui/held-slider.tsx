/**
 * While a slider is held, the Menu fades out and a copy of that slider's row
 * floats in its place, so the whole Stage shows what the slider does.
 */
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useStore } from 'zustand';

import { useInteraction } from './interaction';

const CARD_PADDING = 16;

interface HeldSliderBinding {
  /** Attach to the view that wraps `row`. */
  rowRef: RefObject<View | null>;
  onSlidingChange: (isSliding: boolean) => void;
}

/** `renderRow` draws the floating copy, which takes no input. */
export function useHeldSlider(
  renderRow: () => ReactElement,
): HeldSliderBinding {
  const { store } = useInteraction();
  const rowRef = useRef<View>(null);
  const [isSliding, setIsSliding] = useState(false);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (isSliding && frame) {
      store.setState({ heldSlider: { frame, row: renderRow() } });
    }
  });

  useEffect(() => {
    if (isSliding) {
      return () => store.setState({ heldSlider: null });
    }
  }, [store, isSliding]);

  function onSlidingChange(nextIsSliding: boolean): void {
    setIsSliding(nextIsSliding);
    setFrame(null);
    if (nextIsSliding) {
      rowRef.current?.measureInWindow((x, y, width, height) =>
        setFrame({ x, y, width, height }),
      );
    }
  }

  return { rowRef, onSlidingChange };
}

export function useIsSliderHeld(): boolean {
  return useStore(useInteraction().store, state => state.heldSlider !== null);
}

/** Mount it above the faded container, in a parent that fills the window. */
export function HeldSliderOverlay(): ReactElement | null {
  const heldSlider = useStore(
    useInteraction().store,
    state => state.heldSlider,
  );
  if (!heldSlider) {
    return null;
  }
  const { frame, row } = heldSlider;
  return (
    <View
      aria-hidden
      testID="held-slider"
      className="pointer-events-none absolute rounded-card bg-card px-4"
      style={{
        left: frame.x - CARD_PADDING,
        top: frame.y,
        width: frame.width + 2 * CARD_PADDING,
      }}>
      {row}
    </View>
  );
}
