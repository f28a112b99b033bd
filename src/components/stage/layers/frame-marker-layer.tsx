import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FrameMarker } from '@/setup/schema';
import { getFrameRects, type Viewport } from '@/setup/stage-geometry';

interface FrameMarkerLayerProps {
  frame: FrameMarker;
  markerStroke: number;
  color: string;
  viewport: Viewport;
}

export const FrameMarkerLayer = memo(function FrameMarkerLayer({
  frame,
  markerStroke,
  color,
  viewport,
}: FrameMarkerLayerProps): ReactElement[] {
  return getFrameRects(frame, markerStroke, viewport).map(
    ({ x, y, width, height }, index) => (
      <View
        key={index}
        testID="frame-guide"
        className="absolute"
        style={{ left: x, top: y, width, height, backgroundColor: color }}
      />
    ),
  );
});
