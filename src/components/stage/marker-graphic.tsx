import { memo, type ReactElement } from 'react';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';

import { getMarkerShapes, type Shape } from '@/setup/marker-shapes';
import type { MarkerStyle } from '@/setup/schema';

function renderShape(shape: Shape, color: string, key: number): ReactElement {
  switch (shape.kind) {
    case 'rect': {
      const { x, y, width, height } = shape;
      return <Rect key={key} {...{ x, y, width, height }} fill={color} />;
    }
    case 'disc':
    case 'ring':
      return (
        <Circle
          key={key}
          cx={shape.center.x}
          cy={shape.center.y}
          r={shape.radius}
          {...(shape.kind === 'ring'
            ? { fill: 'none', stroke: color, strokeWidth: shape.strokeWidth }
            : { fill: color })}
        />
      );
    case 'polygon':
      return (
        <Polygon
          key={key}
          points={shape.points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={shape.strokeWidth}
          strokeLinejoin="round"
        />
      );
  }
}

interface MarkerGraphicProps {
  markerStyle: MarkerStyle;
  size: number;
  stroke: number;
  color: string;
}

/** One small Svg a marker: Android allocates a bitmap of each Svg's size. */
export const MarkerGraphic = memo(function MarkerGraphic({
  markerStyle,
  size,
  stroke,
  color,
}: MarkerGraphicProps): ReactElement {
  return (
    // Fills its parent: react-native-svg truncates a numeric size to an integer.
    <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
      {getMarkerShapes(markerStyle, size, stroke).map((shape, index) =>
        renderShape(shape, color, index),
      )}
    </Svg>
  );
});
