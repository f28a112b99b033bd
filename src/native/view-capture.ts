import { captureRef } from 'react-native-view-shot';

import { OutOfMemoryError, type ViewCapture } from '@/services/view-capture';

import { createExternalFile } from './external-file';

/**
 * Every failure has the same code. Android forwards its OutOfMemoryError's
 * message; iOS reports a bitmap or PNG buffer that came back nil.
 */
const OUT_OF_MEMORY_PATTERN =
  /OutOfMemory|Failed to allocate|returned nil|viewshot unknown error/;

function throwCaptureError(error: unknown): never {
  if (error instanceof Error && OUT_OF_MEMORY_PATTERN.test(error.message)) {
    throw new OutOfMemoryError(error.message);
  }
  throw error;
}

export function createNativeViewCapture(): ViewCapture {
  return {
    async capturePng(view, { width, height }) {
      const location = await captureRef(view, {
        format: 'png',
        result: 'tmpfile',
        width,
        height,
        sizeUnit: 'px',
        // The default on iOS returns a blank image for a large view.
        useRenderInContext: true,
      }).catch(throwCaptureError);
      // iOS returns a bare path and Android a URI.
      const uri = location.startsWith('/') ? `file://${location}` : location;
      return createExternalFile(uri, { isTemporaryCopy: true });
    },
  };
}
