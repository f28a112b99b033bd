import { useMemo } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { Viewport } from '@/setup/stage-geometry';

/** The live Stage's size and insets. The soft keyboard changes neither. */
export function useViewport(): Viewport {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return useMemo(
    () => ({ width, height, insets, pointScale: 1 }),
    [width, height, insets],
  );
}
