import fc from 'fast-check';

import { getPixelSize, scaleViewport } from './export-viewport';

const STAGE_VIEWPORT = {
  width: 400,
  height: 800,
  insets: { top: 40, right: 0, bottom: 20, left: 0 },
  pointScale: 1,
};

it('scales lengths with the short edge and drops the safe area', () => {
  expect(
    scaleViewport(STAGE_VIEWPORT, { width: 1920, height: 1000 }, false),
  ).toEqual({
    width: 1920,
    height: 1000,
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    pointScale: 2.5,
  });
});

it('scales the safe area when it is kept', () => {
  const { insets } = scaleViewport(
    STAGE_VIEWPORT,
    { width: 100, height: 200 },
    true,
  );

  expect(insets).toEqual({ top: 10, right: 0, bottom: 5, left: 0 });
});

it('recovers the pixel size from a layout in 32-bit points at any pixel ratio', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 16, max: 7680 }),
      fc.constantFrom(1, 1.5, 2, 2.625, 2.75, 3, 3.5),
      (edge, pixelRatio) => {
        const points = Math.fround(edge / pixelRatio);

        expect(
          getPixelSize({ width: points, height: points }, pixelRatio),
        ).toEqual({ width: edge, height: edge });
      },
    ),
  );
});
