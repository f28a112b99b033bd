/**
 * expo-image decodes a bitmap at the size of its view, or of the file if that is
 * smaller. Past these budgets an image gets a smaller view, which is scaled up.
 */
import type { Size } from '@/setup/stage-geometry';

/** Android refuses to draw a bitmap over 100 MiB. */
const MAX_BITMAP_PIXEL_COUNT = 24_000_000;

/** 192 MB of bitmaps for all the overlays of one Stage. */
const MAX_TOTAL_PIXEL_COUNT = 48_000_000;

export interface DrawnImage {
  fileSize: Size;
  /** In points. */
  drawnSize: Size;
}

function getArea({ width, height }: Size): number {
  return width * height;
}

function getBitmapPixelCount(
  { fileSize, drawnSize }: DrawnImage,
  pixelRatio: number,
): number {
  return Math.min(getArea(fileSize), getArea(drawnSize) * pixelRatio ** 2);
}

/** The share of its pixels, 0-1, that each of `images` may keep. */
export function getPixelBudgetRatio(
  images: DrawnImage[],
  pixelRatio: number,
): number {
  const totalPixelCount = images.reduce(
    (sum, image) => sum + getBitmapPixelCount(image, pixelRatio),
    0,
  );
  return Math.min(1, MAX_TOTAL_PIXEL_COUNT / totalPixelCount);
}

/** The view's size as a multiple of the drawn size: 1 within the budgets. */
export function getViewScale(
  image: DrawnImage,
  pixelBudgetRatio: number,
  pixelRatio: number,
): number {
  const pixelCount = getBitmapPixelCount(image, pixelRatio);
  const allowedPixelCount = Math.min(
    pixelCount * pixelBudgetRatio,
    MAX_BITMAP_PIXEL_COUNT,
  );
  return allowedPixelCount < pixelCount
    ? Math.sqrt(allowedPixelCount / getArea(image.drawnSize)) / pixelRatio
    : 1;
}
