/** Where imported media first appears. `stageSize` is in physical pixels. */
import { createId } from '@/setup/id';
import {
  clampToRange,
  OVERLAY_SCALE_RANGE,
  VIDEO_SIZE_RANGE,
} from '@/setup/limits';
import type { MediaFile, Overlay, VideoOverlay } from '@/setup/schema';
import { getShortEdge, type Size } from '@/setup/stage-geometry';

import type { VideoFile } from './import-media';

function getFitScale(size: Size, stageSize: Size): number {
  return Math.min(stageSize.width / size.width, stageSize.height / size.height);
}

/** Centered above `overlays`: pixel for pixel, or shrunk to fit the Stage. */
export function createOverlay(
  file: MediaFile,
  overlays: Overlay[],
  stageSize: Size,
): Overlay {
  const width = file.width * Math.min(1, getFitScale(file, stageSize));
  return {
    ...file,
    id: createId(),
    x: 0.5,
    y: 0.5,
    scale: clampToRange(width / getShortEdge(stageSize), OVERLAY_SCALE_RANGE),
    rotation: 0,
    opacity: 1,
    z: Math.max(-1, ...overlays.map(overlay => overlay.z)) + 1,
  };
}

/** Centered, as large as fits, muted and paused. */
export function createVideoOverlay(
  file: VideoFile,
  stageSize: Size,
): VideoOverlay {
  const shortSide = getShortEdge(file) * getFitScale(file, stageSize);
  // Rounding first keeps an exact fit from flooring to 99.
  const sizePct = Math.floor(
    (100 * Math.round(shortSide)) / Math.round(getShortEdge(stageSize)),
  );
  return {
    ...file,
    playing: false,
    loop: false,
    muted: true,
    sizePct: clampToRange(sizePct, VIDEO_SIZE_RANGE),
    x: 0.5,
    y: 0.5,
    positionMs: 0,
  };
}
