import type { Marker } from '@/setup/schema';

export function createMarkers(markerCount: number): Marker[] {
  return Array.from({ length: markerCount }, (_, index) => ({
    id: `marker${index}`,
    x: 0.5,
    y: 0.5,
    isCorner: false,
  }));
}
