import fc from 'fast-check';

import { DEFAULT_SETUP } from './defaults';
import { CORNER_POSITIONS } from './marker-layouts';
import {
  getFrameRects,
  getMarkerBox,
  NO_INSETS,
  wrapCoordinate,
} from './stage-geometry';

const TOLERANCE = 1e-9;

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const inset = createNumber(0, 60);
const viewportArbitrary = fc.record({
  width: createNumber(121, 8000),
  height: createNumber(121, 8000),
  insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
  pointScale: createNumber(0.04, 24),
});

test('keeps a corner marker wholly inside the safe area of any display', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      createNumber(8, 400),
      fc.constantFrom(...CORNER_POSITIONS),
      (viewport, size, corner) => {
        const box = getMarkerBox({ id: 'a', ...corner }, size, viewport);
        const { width, height, insets } = viewport;
        const clearances = [
          box.centerX - box.width / 2 - insets.left,
          box.centerY - box.height / 2 - insets.top,
          width - insets.right - box.centerX - box.width / 2,
          height - insets.bottom - box.centerY - box.height / 2,
        ];
        expect(Math.min(...clearances)).toBeGreaterThan(-TOLERANCE);
      },
    ),
    { numRuns: 1000 },
  );
});

test('slides each frame guide inward by its own inset', () => {
  const frame = {
    ...DEFAULT_SETUP.frame,
    insetTop: 0.1,
    insetRight: 0.25,
    insetBottom: 0,
    insetLeft: 0.25,
  };
  const viewport = {
    width: 400,
    height: 800,
    insets: NO_INSETS,
    pointScale: 1,
  };

  expect(getFrameRects(frame, 4, viewport).slice(0, 4)).toEqual([
    { x: 100, y: 80, width: 200, height: 4 },
    { x: 100, y: 796, width: 200, height: 4 },
    { x: 100, y: 80, width: 4, height: 720 },
    { x: 296, y: 80, width: 4, height: 720 },
  ]);
});

test.each([
  [400, 400],
  [819, 819],
  [821, -19],
  [-21, 819],
  [400 + 840 * 50, 400],
])(
  'wraps a 40 pt marker at %d to %d on an 800 pt Stage',
  (center, expectedCenter) => {
    expect(wrapCoordinate(center, 40, 800)).toBe(expectedCenter);
  },
);
