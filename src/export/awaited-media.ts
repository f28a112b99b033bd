import type { Setup } from '@/setup/schema';
import {
  getOverlayBox,
  getShortEdge,
  getVideoBox,
  type Size,
  type Viewport,
} from '@/setup/stage-geometry';

/**
 * The `fileUri` of each image that a capture waits for. One thinner than a pixel
 * is left out: its view can round to nothing, and then it never loads.
 */
export function listAwaitedUris(
  { background, overlays, video }: Setup,
  viewport: Viewport,
  pixelRatio: number,
): string[] {
  const coversPixel = (size: Size): boolean =>
    getShortEdge(size) * pixelRatio >= 1;
  return [
    background,
    ...overlays.filter(overlay =>
      coversPixel(getOverlayBox(overlay, viewport)),
    ),
    video && coversPixel(getVideoBox(video, viewport)) ? video : null,
  ].flatMap(file => file?.fileUri ?? []);
}
