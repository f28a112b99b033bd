import type { PNG } from 'pngjs';

import type { Point } from '@/setup/stage-geometry';

export type Channels = [r: number, g: number, b: number];

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
  pixelCount: number;
}

/** Each distinct pixel as `#RRGGBBAA`. */
export function listRgbaColors({ data }: PNG): string[] {
  const colors = new Set<number>();
  for (let offset = 0; offset < data.length; offset += 4) {
    colors.add(data.readUInt32BE(offset));
  }
  return [...colors].map(
    color => `#${color.toString(16).padStart(8, '0').toUpperCase()}`,
  );
}

export function getMinAlpha({ data }: PNG): number {
  let minAlpha = 255;
  for (let offset = 3; offset < data.length; offset += 4) {
    minAlpha = Math.min(minAlpha, data.readUInt8(offset));
  }
  return minAlpha;
}

/** The largest channel difference between the pixel at `point` and `expected`. */
export function getColorError(
  png: PNG,
  { x, y }: Point,
  expected: Channels,
): number {
  const offset = 4 * (Math.floor(y) * png.width + Math.floor(x));
  return Math.max(
    ...expected.map((channel, index) =>
      Math.abs(png.data.readUInt8(offset + index) - channel),
    ),
  );
}

/** The box around the pixels whose `0xRRGGBB` value passes `isMatch`. */
export function findBounds(
  png: PNG,
  isMatch: (color: number) => boolean,
): Bounds {
  let [left, top, right, bottom, pixelCount] = [Infinity, Infinity, -1, -1, 0];
  for (let y = 0; y < png.height; y += 1) {
    for (let x = 0; x < png.width; x += 1) {
      if (isMatch(png.data.readUInt32BE(4 * (y * png.width + x)) >>> 8)) {
        left = Math.min(left, x);
        right = Math.max(right, x);
        top = Math.min(top, y);
        bottom = y;
        pixelCount += 1;
      }
    }
  }
  return {
    left,
    top,
    width: right - left + 1,
    height: bottom - top + 1,
    pixelCount,
  };
}
