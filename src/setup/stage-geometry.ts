/** Where each layer is drawn. Lengths are in the viewport's units. */
import type { FrameMarker, Marker, Overlay, VideoOverlay } from './schema';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport extends Size {
  insets: Insets;
  /** Viewport units per point: 1 on a display, other values in an export. */
  pointScale: number;
}

export interface ItemBox extends Size {
  centerX: number;
  centerY: number;
  /** Degrees, clockwise. */
  rotation: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Points between a corner marker and the safe area's edge. */
const CORNER_MARGIN = 24;

/** The frame marker's crosshair length as a share of the short edge. */
const CROSSHAIR_RATIO = 0.25;

export function getShortEdge({ width, height }: Size): number {
  return Math.min(width, height);
}

export function getSafeRect({ width, height, insets }: Viewport): Rect {
  return {
    x: insets.left,
    y: insets.top,
    width: Math.max(0, width - insets.left - insets.right),
    height: Math.max(0, height - insets.top - insets.bottom),
  };
}

/** Distance from the start of one safe-area axis to a corner marker's center. */
function getCornerOffset(
  position: number,
  axisLength: number,
  size: number,
  margin: number,
): number {
  const edgeDistance = Math.min(margin + size / 2, axisLength / 2);
  return position < 0.5 ? edgeDistance : axisLength - edgeDistance;
}

export function getMarkerBox(
  marker: Marker,
  markerSize: number,
  viewport: Viewport,
): ItemBox {
  const safeRect = getSafeRect(viewport);
  let size = markerSize * viewport.pointScale;
  let offsetX = marker.x * safeRect.width;
  let offsetY = marker.y * safeRect.height;
  if (marker.isCorner) {
    const margin = CORNER_MARGIN * viewport.pointScale;
    size = Math.min(size, getShortEdge(safeRect));
    offsetX = getCornerOffset(marker.x, safeRect.width, size, margin);
    offsetY = getCornerOffset(marker.y, safeRect.height, size, margin);
  }
  return {
    centerX: safeRect.x + offsetX,
    centerY: safeRect.y + offsetY,
    width: size,
    height: size,
    rotation: 0,
  };
}

export function getOverlayBox(overlay: Overlay, viewport: Viewport): ItemBox {
  const width = overlay.scale * getShortEdge(viewport);
  return {
    centerX: overlay.x * viewport.width,
    centerY: overlay.y * viewport.height,
    width,
    height: (width * overlay.height) / overlay.width,
    rotation: overlay.rotation,
  };
}

export function getVideoBox(video: VideoOverlay, viewport: Viewport): ItemBox {
  const shortSide = (video.sizePct / 100) * getShortEdge(viewport);
  const scale = shortSide / getShortEdge(video);
  return {
    centerX: video.x * viewport.width,
    centerY: video.y * viewport.height,
    width: video.width * scale,
    height: video.height * scale,
    rotation: 0,
  };
}

/** A horizontal and a vertical bar that cross at `center`. */
export function getCrossRects(
  center: Point,
  length: number,
  thickness: number,
): Rect[] {
  return [
    { width: length, height: thickness },
    { width: thickness, height: length },
  ].map(size => ({
    x: center.x - size.width / 2,
    y: center.y - size.height / 2,
    ...size,
  }));
}

/** The frame marker as filled rectangles: four edge guides and a crosshair. */
export function getFrameRects(
  frame: FrameMarker,
  markerStroke: number,
  viewport: Viewport,
): Rect[] {
  const safeRect = getSafeRect(viewport);
  const stroke = markerStroke * viewport.pointScale;
  const x = safeRect.x + frame.insetLeft * safeRect.width;
  const y = safeRect.y + frame.insetTop * safeRect.height;
  const width = (1 - frame.insetLeft - frame.insetRight) * safeRect.width;
  const height = (1 - frame.insetTop - frame.insetBottom) * safeRect.height;
  const center = {
    x: safeRect.x + safeRect.width / 2,
    y: safeRect.y + safeRect.height / 2,
  };
  return [
    { x, y, width, height: stroke },
    { x, y: y + height - stroke, width, height: stroke },
    { x, y, width: stroke, height },
    { x: x + width - stroke, y, width: stroke, height },
    ...getCrossRects(center, CROSSHAIR_RATIO * getShortEdge(viewport), stroke),
  ];
}

/** A swiped marker leaves the Stage entirely before it re-enters opposite. */
export function wrapCoordinate(
  center: number,
  size: number,
  stageLength: number,
): number {
  'worklet';
  const period = stageLength + size;
  const distance = (center + size / 2) % period;
  return (distance < 0 ? distance + period : distance) - size / 2;
}
