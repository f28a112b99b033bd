import { html2canvas } from 'html2canvas-pro';

import { OutOfMemoryError, type ViewCapture } from '@/services/view-capture';

import { createBlobExternalFile } from './file-storage';

/**
 * Calls the renderer behind view-shot's web build directly. That build rounds
 * the view to whole CSS pixels and resamples, which a phone does not.
 */
export function createBrowserViewCapture(): ViewCapture {
  return {
    async capturePng(view, { width, height }) {
      if (!(view instanceof HTMLElement)) {
        throw new Error('view must be a mounted element');
      }
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width, height });
      // CSS rounds to 1/64 px. As on iOS, the view is fitted to the bitmap.
      const bounds = view.getBoundingClientRect();
      canvas
        .getContext('2d')
        ?.scale(
          width / (bounds.width * devicePixelRatio),
          height / (bounds.height * devicePixelRatio),
        );
      await html2canvas(view, {
        canvas,
        backgroundColor: null,
        logging: false,
      });
      const blob = await new Promise<Blob | null>(resolve =>
        canvas.toBlob(resolve),
      );
      if (!blob) {
        throw new OutOfMemoryError(`failed to allocate ${width}x${height}`);
      }
      return createBlobExternalFile(blob, 'capture.png');
    },
  };
}
