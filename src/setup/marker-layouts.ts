import type { Marker } from './schema';

export const MARKER_LAYOUTS = [
  'corners',
  'cornersAndCenter',
  'grid3x3',
  'grid3x4',
] as const;

export type MarkerLayout = (typeof MARKER_LAYOUTS)[number];
export type MarkerPosition = Omit<Marker, 'id'>;

export const CENTER_POSITION: MarkerPosition = {
  x: 0.5,
  y: 0.5,
  isCorner: false,
};

export const CORNER_POSITIONS: MarkerPosition[] = [
  { x: 0, y: 0, isCorner: true },
  { x: 1, y: 0, isCorner: true },
  { x: 0, y: 1, isCorner: true },
  { x: 1, y: 1, isCorner: true },
];

/** One marker a cell, so the spacing stays even when a swipe wraps them. */
function getGridPositions(
  columnCount: number,
  rowCount: number,
): MarkerPosition[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: ((index % columnCount) + 0.5) / columnCount,
    y: (Math.floor(index / columnCount) + 0.5) / rowCount,
    isCorner: false,
  }));
}

export function getLayoutPositions(
  layout: MarkerLayout,
  isLandscape: boolean,
): MarkerPosition[] {
  switch (layout) {
    case 'corners':
      return CORNER_POSITIONS;
    case 'cornersAndCenter':
      return [...CORNER_POSITIONS, CENTER_POSITION];
    case 'grid3x3':
      return getGridPositions(3, 3);
    case 'grid3x4':
      return isLandscape ? getGridPositions(4, 3) : getGridPositions(3, 4);
  }
}

export function isSamePosition(a: MarkerPosition, b: MarkerPosition): boolean {
  return a.x === b.x && a.y === b.y && a.isCorner === b.isCorner;
}

/** The layout that `markers` form, in either orientation. */
export function findLayout(markers: Marker[]): MarkerLayout | undefined {
  const matchesMarkers = (positions: MarkerPosition[]): boolean =>
    positions.length === markers.length &&
    positions.every(position =>
      markers.some(marker => isSamePosition(marker, position)),
    );
  return MARKER_LAYOUTS.find(
    layout =>
      matchesMarkers(getLayoutPositions(layout, false)) ||
      matchesMarkers(getLayoutPositions(layout, true)),
  );
}
