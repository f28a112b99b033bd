/** Hit testing and snapping for edit mode. Worklets run on the UI thread. */
import { MIN_TOUCH_TARGET } from '@/config/tokens';

import { clampToRange, type NumberRange } from './limits';
import type { ItemBox, Point } from './stage-geometry';

const SNAP_DISTANCE = 6;
const SNAP_DEGREES = 3;
const RIGHT_ANGLE = 90;

export interface StageItem {
  id: string;
  box: ItemBox;
}

/** Where an item may go. Its center stays in range, so it is never lost. */
export interface EditBounds {
  xRange: NumberRange;
  yRange: NumberRange;
  widthRange: NumberRange;
  /** The center lines. */
  center: Point;
}

/** The lines that an item has snapped to. */
export interface SnapGuides {
  x: number | null;
  y: number | null;
}

export const NO_GUIDES: SnapGuides = { x: null, y: null };

/** The item nearest to `point`, of those whose touch target holds it. */
export function findTouchedItem(
  items: StageItem[],
  point: Point,
): StageItem | null {
  'worklet';
  let nearestItem: StageItem | null = null;
  let nearestDistance = Infinity;
  for (const item of items) {
    const { centerX, centerY, width } = item.box;
    const distance = Math.max(
      Math.abs(point.x - centerX),
      Math.abs(point.y - centerY),
    );
    const hitRadius = Math.max(width, MIN_TOUCH_TARGET) / 2;
    // Of markers stacked on one spot, the last is the one on top.
    if (distance <= hitRadius && distance <= nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

export function containsPoint(box: ItemBox, point: Point): boolean {
  const angle = (box.rotation * Math.PI) / 180;
  const x = point.x - box.centerX;
  const y = point.y - box.centerY;
  return (
    Math.abs(x * Math.cos(angle) + y * Math.sin(angle)) <= box.width / 2 &&
    Math.abs(y * Math.cos(angle) - x * Math.sin(angle)) <= box.height / 2
  );
}

function findSnapLine(value: number, lines: number[]): number | null {
  'worklet';
  const nearLines = lines
    .filter(line => Math.abs(line - value) <= SNAP_DISTANCE)
    .sort((a, b) => Math.abs(a - value) - Math.abs(b - value));
  return nearLines[0] ?? null;
}

function snapRotation(rotation: number): number {
  'worklet';
  const nearest = Math.round(rotation / RIGHT_ANGLE) * RIGHT_ANGLE;
  return Math.abs(rotation - nearest) <= SNAP_DEGREES ? nearest : rotation;
}

/** Keeps `box` in bounds and snaps it to the center lines and other items. */
export function constrainBox(
  box: ItemBox,
  bounds: EditBounds,
  otherItems: StageItem[],
): { box: ItemBox; guides: SnapGuides } {
  'worklet';
  const x = clampToRange(box.centerX, bounds.xRange);
  const y = clampToRange(box.centerY, bounds.yRange);
  const width = clampToRange(box.width, bounds.widthRange);
  const guides = {
    x: findSnapLine(x, [
      bounds.center.x,
      ...otherItems.map(item => item.box.centerX),
    ]),
    y: findSnapLine(y, [
      bounds.center.y,
      ...otherItems.map(item => item.box.centerY),
    ]),
  };
  return {
    guides,
    box: {
      centerX: guides.x ?? x,
      centerY: guides.y ?? y,
      width,
      height: (box.height * width) / box.width,
      rotation: snapRotation(box.rotation),
    },
  };
}

/** The box's center as a share of the bounds, 0-1, as the setup stores it. */
export function getNormalizedCenter(box: ItemBox, bounds: EditBounds): Point {
  'worklet';
  const normalize = (value: number, { min, max }: NumberRange): number =>
    (value - min) / (max - min);
  return {
    x: normalize(box.centerX, bounds.xRange),
    y: normalize(box.centerY, bounds.yRange),
  };
}
