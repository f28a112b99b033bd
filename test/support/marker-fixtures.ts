import { getLayoutPositions, type MarkerLayout } from '@/setup/marker-layouts';
import type { Marker } from '@/setup/schema';

export function createMarkers(layout: MarkerLayout): Marker[] {
  return getLayoutPositions(layout, false).map((position, index) => ({
    id: `marker-${index}`,
    ...position,
  }));
}

export const CORNERS_AND_CENTER = createMarkers('cornersAndCenter');
export const TWELVE_MARKERS = createMarkers('grid3x4');
