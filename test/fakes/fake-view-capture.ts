import { PNG } from 'pngjs';
import type { View } from 'react-native';

import type { Size } from '@/setup/stage-geometry';
import type { ExternalFile } from '@/services/file-storage';
import { OutOfMemoryError, type ViewCapture } from '@/services/view-capture';

import { createBytesReader } from './memory-file-storage';

const GRAYSCALE = 0;

function encodeBlackPng({ width, height }: Size): Uint8Array {
  const image = { width, height, data: Buffer.alloc(width * height) };
  return new Uint8Array(
    PNG.sync.write(Object.assign(new PNG(), image), {
      colorType: GRAYSCALE,
      inputColorType: GRAYSCALE,
      filterType: 0,
    }),
  );
}

export class FakeViewCapture implements ViewCapture {
  /** Larger captures reject, as they do when Android runs out of memory. */
  maxPixelCount = Infinity;
  /** Temporary files that a caller has yet to release. */
  unreleasedFileCount = 0;
  /** Runs while the view is mounted, so a test can inspect or stall it. */
  onCapture: () => void | Promise<void> = () => {};

  async capturePng(_view: View, pixelSize: Size): Promise<ExternalFile> {
    await this.onCapture();
    if (pixelSize.width * pixelSize.height > this.maxPixelCount) {
      throw new OutOfMemoryError('Failed to allocate the bitmap');
    }
    const bytes = encodeBlackPng(pixelSize);
    this.unreleasedFileCount += 1;
    return {
      name: 'capture.png',
      openReader: async () => createBytesReader(bytes),
      release: async () => {
        this.unreleasedFileCount -= 1;
      },
    };
  }
}
