import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useSetup, useUi } from '@/components/app/app-context';
import type { Viewport } from '@/setup/stage-geometry';

const ViewportContext = createContext<Viewport | null>(null);

/**
 * Android brings its navigation bar back with the soft keyboard, which would
 * move the markers. While the keyboard can be up, only a resize changes insets.
 */
export function ViewportProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isTypingEnabled = useSetup(setup => setup.typedText.enabled);
  const canShowKeyboard = useUi(
    ui => ui.isFieldFocused || (isTypingEnabled && !ui.isMenuOpen),
  );
  const [viewport, setViewport] = useState({
    width,
    height,
    insets,
    pointScale: 1,
  });

  const isResized = width !== viewport.width || height !== viewport.height;
  const areInsetsFrozen = Platform.OS === 'android' && canShowKeyboard;
  if (isResized || (insets !== viewport.insets && !areInsetsFrozen)) {
    setViewport({ width, height, insets, pointScale: 1 });
  }
  return <ViewportContext value={viewport}>{children}</ViewportContext>;
}

/** The live Stage's size and insets. The soft keyboard changes neither. */
export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (!viewport) {
    throw new Error('useViewport requires a ViewportProvider ancestor');
  }
  return viewport;
}
