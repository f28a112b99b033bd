import { getDropIndex, getScrollStep } from './list-drag';

/** The second row is expanded. */
const ROW_HEIGHTS = [80, 200, 80, 80];

test.each([
  [0, 0, 0],
  [1, 0, 1],
  [0, 90, 0],
  [0, 100, 1],
  [3, -35, 3],
  [3, -45, 2],
  [3, -5000, 0],
  [0, 5000, 3],
])(
  'drops row %d, moved by %d, at index %d',
  (sourceIndex, distance, expectedIndex) => {
    expect(getDropIndex(ROW_HEIGHTS, sourceIndex, distance)).toBe(
      expectedIndex,
    );
  },
);

test.each([
  [-100, -14],
  [24, -7],
  [200, 0],
  [376, 7],
  [500, 14],
])(
  'scrolls a 400 pt list with the pointer at %d by %d',
  (pointerY, expectedStep) => {
    expect(getScrollStep(pointerY, 400)).toBe(expectedStep);
  },
);
