import { memo, type ReactElement } from 'react';

import type { Marker, MarkerStyle } from '@/setup/schema';
import { getMarkerBox, type Viewport } from '@/setup/stage-geometry';

import type { ItemFrame } from '../item-frame';
import { MarkerGraphic } from '../marker-graphic';

interface MarkerLayerProps {
  markers: Marker[];
  markerStyle: MarkerStyle;
  markerSize: number;
  markerStroke: number;
  color: string;
  viewport: Viewport;
  Frame: ItemFrame;
}

export const MarkerLayer = memo(function MarkerLayer({
  markers,
  markerStyle,
  markerSize,
  markerStroke,
  color,
  viewport,
  Frame,
}: MarkerLayerProps): ReactElement[] {
  return markers.map(marker => {
    const box = getMarkerBox(marker, markerSize, viewport);
    return (
      <Frame
        key={marker.id}
        kind={marker.isCorner ? 'cornerMarker' : 'marker'}
        id={marker.id}
        box={box}>
        <MarkerGraphic
          markerStyle={markerStyle}
          size={box.width}
          stroke={markerStroke * viewport.pointScale}
          color={color}
        />
      </Frame>
    );
  });
});
