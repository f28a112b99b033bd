import type { View } from 'react-native';

import type { Size } from '@/setup/stage-geometry';

import type { ExternalFile } from './file-storage';

export class OutOfMemoryError extends Error {}

export interface ViewCapture {
  /**
   * Encodes `view` as a PNG of `pixelSize`. The bitmap is only stretched to
   * that size, so lay the view out at `pixelSize / PixelRatio.get()`. Rejects
   * with OutOfMemoryError when the bitmap cannot be allocated.
   */
  capturePng(view: View, pixelSize: Size): Promise<ExternalFile>;
}
