/** What a second display draws: the backdrop, the markers and the frame marker. */
import type {
  DisplayMetrics,
  DisplayScene,
  DisplayShape,
} from '@/services/second-display';

import { BLACKOUT_COLOR, getBackdropColor, getMarkerColor } from './color';
import { getMarkerShapes, type Shape } from './marker-shapes';
import type { Marker, Setup } from './schema';
import {
  getFrameRects,
  getMarkerBox,
  type Point,
  type Viewport,
} from './stage-geometry';

const ORIGIN: Point = { x: 0, y: 0 };

const BLACKOUT_SCENE: DisplayScene = {
  backgroundColor: BLACKOUT_COLOR,
  shapeColor: BLACKOUT_COLOR,
  shapes: [],
};

function getPathData(shape: Shape): string {
  switch (shape.kind) {
    case 'rect':
      return `M${shape.x} ${shape.y} h${shape.width} v${shape.height} h${-shape.width} Z`;
    case 'polygon':
      return `M${shape.points.map(({ x, y }) => `${x} ${y}`).join(' L')} Z`;
    case 'disc':
    case 'ring': {
      const { center, radius } = shape;
      const halfArc = `a${radius} ${radius} 0 0 1`;
      return `M${center.x - radius} ${center.y} ${halfArc} ${2 * radius} 0 ${halfArc} ${-2 * radius} 0 Z`;
    }
  }
}

function toDisplayShape(shape: Shape, origin: Point): DisplayShape {
  return {
    pathData: getPathData(shape),
    ...origin,
    strokeWidth: 'strokeWidth' in shape ? shape.strokeWidth : 0,
  };
}

function getMarkerDisplayShapes(
  marker: Marker,
  setup: Setup,
  viewport: Viewport,
): DisplayShape[] {
  const box = getMarkerBox(marker, setup.markerSize, viewport);
  const origin = {
    x: box.centerX - box.width / 2,
    y: box.centerY - box.height / 2,
  };
  return getMarkerShapes(setup.markerStyle, box.width, setup.markerStroke).map(
    shape => toDisplayShape(shape, origin),
  );
}

function getDisplayShapes(setup: Setup, viewport: Viewport): DisplayShape[] {
  const frameRects = setup.frame.enabled
    ? getFrameRects(setup.frame, setup.markerStroke, viewport)
    : [];
  return [
    ...setup.markers.flatMap(marker =>
      getMarkerDisplayShapes(marker, setup, viewport),
    ),
    ...frameRects.map(rect =>
      toDisplayShape({ kind: 'rect', ...rect }, ORIGIN),
    ),
  ];
}

export function getDisplayScene(
  setup: Setup,
  metrics: DisplayMetrics,
): DisplayScene {
  if (setup.blackout) {
    return BLACKOUT_SCENE;
  }
  const viewport = { ...metrics, pointScale: 1 };
  return {
    backgroundColor: getBackdropColor(setup),
    shapeColor: getMarkerColor(setup),
    shapes: setup.markersHidden ? [] : getDisplayShapes(setup, viewport),
  };
}
