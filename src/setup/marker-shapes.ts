import type { MarkerStyle } from './schema';
import { getCrossRects, type Point, type Rect } from './stage-geometry';

/** Polygons and rings are stroked, with round joins; the others are filled. */
export type Shape =
  | ({ kind: 'rect' } & Rect)
  | { kind: 'disc'; center: Point; radius: number }
  | { kind: 'ring'; center: Point; radius: number; strokeWidth: number }
  | { kind: 'polygon'; points: Point[]; strokeWidth: number };

/** A thicker stroke would fill a small marker and hide its center. */
const MAX_STROKE_RATIO = 1 / 3;

function createRectShape(rect: Rect): Shape {
  return { kind: 'rect', ...rect };
}

function createTriangleShape(size: number, strokeWidth: number): Shape {
  const side = size - strokeWidth;
  const height = (side * Math.sqrt(3)) / 2;
  const top = (size - height) / 2;
  const points = [
    { x: size / 2, y: top },
    { x: size - strokeWidth / 2, y: top + height },
    { x: strokeWidth / 2, y: top + height },
  ];
  return { kind: 'polygon', points, strokeWidth };
}

/** The shapes of one marker, inside the square from (0, 0) to (size, size). */
export function getMarkerShapes(
  style: MarkerStyle,
  size: number,
  stroke: number,
): Shape[] {
  const strokeWidth = Math.min(stroke, size * MAX_STROKE_RATIO);
  const half = size / 2;
  const center = { x: half, y: half };
  switch (style) {
    case 'cross':
      return getCrossRects(center, size, strokeWidth).map(createRectShape);
    case 'triangle':
      return [createTriangleShape(size, strokeWidth)];
    case 'checker':
      return [0, half].map(offset =>
        createRectShape({ x: offset, y: offset, width: half, height: half }),
      );
    case 'circleCross':
      return [
        { kind: 'ring', center, radius: half - strokeWidth / 2, strokeWidth },
        ...getCrossRects(center, size - strokeWidth, strokeWidth).map(
          createRectShape,
        ),
      ];
    case 'dot':
      return [{ kind: 'disc', center, radius: half }];
  }
}
