import {
  getShortEdge,
  NO_INSETS,
  type Size,
  type Viewport,
} from '@/setup/stage-geometry';

export function getPixelSize(size: Size, pixelRatio: number): Size {
  return {
    width: Math.round(size.width * pixelRatio),
    height: Math.round(size.height * pixelRatio),
  };
}

/** The Stage as a display of `size` would show it: lengths follow the short edge. */
export function scaleViewport(
  stageViewport: Viewport,
  size: Size,
  hasSafeArea: boolean,
): Viewport {
  const pointScale = getShortEdge(size) / getShortEdge(stageViewport);
  const { top, right, bottom, left } = hasSafeArea
    ? stageViewport.insets
    : NO_INSETS;
  return {
    ...size,
    pointScale,
    insets: {
      top: top * pointScale,
      right: right * pointScale,
      bottom: bottom * pointScale,
      left: left * pointScale,
    },
  };
}
