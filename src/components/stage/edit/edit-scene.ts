/** Translates between the stored setup and the boxes that edit mode moves. */
import type { AppInstance } from '@/commands/app-instance';
import { placeOverlay, placeVideo } from '@/commands/edit-mode';
import { moveMarker } from '@/commands/markers';
import {
  containsPoint,
  findTouchedItem,
  getNormalizedCenter,
  type EditBounds,
  type StageItem,
} from '@/setup/edit-geometry';
import {
  clampToRange,
  OVERLAY_SCALE_RANGE,
  UNIT_RANGE,
  VIDEO_SIZE_RANGE,
  type NumberRange,
} from '@/setup/limits';
import { sortTopFirst } from '@/setup/media-files';
import type { Setup } from '@/setup/schema';
import {
  getMarkerBox,
  getOverlayBox,
  getSafeRect,
  getShortEdge,
  getVideoBox,
  type Point,
  type Rect,
  type Viewport,
} from '@/setup/stage-geometry';
import type { EditTarget } from '@/stores/ui';

import { VIDEO_ITEM_ID } from '../item-frame';

export interface EditScene {
  /** Every marker, or the one overlay or video being placed. */
  items: StageItem[];
  bounds: EditBounds;
}

function createBounds(rect: Rect, widthRange: NumberRange): EditBounds {
  return {
    xRange: { min: rect.x, max: rect.x + rect.width },
    yRange: { min: rect.y, max: rect.y + rect.height },
    center: { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
    widthRange,
  };
}

function scaleRange({ min, max }: NumberRange, factor: number): NumberRange {
  return { min: min * factor, max: max * factor };
}

function listMarkerItems(setup: Setup, viewport: Viewport): StageItem[] {
  return setup.markers.map(marker => ({
    id: marker.id,
    box: getMarkerBox(marker, setup.markerSize, viewport),
  }));
}

export function getEditScene(
  setup: Setup,
  target: EditTarget,
  viewport: Viewport,
): EditScene {
  const stageRect = {
    x: 0,
    y: 0,
    width: viewport.width,
    height: viewport.height,
  };
  if (target.kind === 'overlay') {
    const widthRange = scaleRange(OVERLAY_SCALE_RANGE, getShortEdge(viewport));
    return {
      items: setup.overlays
        .filter(({ id }) => id === target.id)
        .map(overlay => ({
          id: overlay.id,
          box: getOverlayBox(overlay, viewport),
        })),
      bounds: createBounds(stageRect, widthRange),
    };
  }
  if (target.kind === 'video' && setup.video) {
    const box = getVideoBox(setup.video, viewport);
    const widthPerPercent = box.width / setup.video.sizePct;
    return {
      items: [{ id: VIDEO_ITEM_ID, box }],
      bounds: createBounds(
        stageRect,
        scaleRange(VIDEO_SIZE_RANGE, widthPerPercent),
      ),
    };
  }
  return {
    items: target.kind === 'markers' ? listMarkerItems(setup, viewport) : [],
    bounds: createBounds(getSafeRect(viewport), { min: 0, max: Infinity }),
  };
}

/** Stores where a gesture left `item`. Clamping absorbs rounding errors. */
export function storeItem(
  app: AppInstance,
  target: EditTarget,
  { id, box }: StageItem,
  bounds: EditBounds,
  viewport: Viewport,
): void {
  const center = getNormalizedCenter(box, bounds);
  const x = clampToRange(center.x, UNIT_RANGE);
  const y = clampToRange(center.y, UNIT_RANGE);
  const shortEdge = getShortEdge(viewport);
  if (target.kind === 'markers') {
    moveMarker(app, id, { x, y });
  } else if (target.kind === 'overlay') {
    const scale = clampToRange(box.width / shortEdge, OVERLAY_SCALE_RANGE);
    placeOverlay(app, id, { x, y, scale, rotation: box.rotation % 360 });
  } else {
    const sizePct = Math.round((100 * getShortEdge(box)) / shortEdge);
    placeVideo(app, { x, y, sizePct: clampToRange(sizePct, VIDEO_SIZE_RANGE) });
  }
}

/** The topmost movable layer at `point`. */
export function findTargetAt(
  setup: Setup,
  point: Point,
  viewport: Viewport,
): EditTarget | null {
  if (
    !setup.markersHidden &&
    findTouchedItem(listMarkerItems(setup, viewport), point)
  ) {
    return { kind: 'markers' };
  }
  if (setup.video && containsPoint(getVideoBox(setup.video, viewport), point)) {
    return { kind: 'video' };
  }
  const overlay = sortTopFirst(setup.overlays).find(item =>
    containsPoint(getOverlayBox(item, viewport), point),
  );
  return overlay ? { kind: 'overlay', id: overlay.id } : null;
}
