import { constrainBox, containsPoint, findTouchedItem } from './edit-geometry';

const BOUNDS = {
  xRange: { min: 0, max: 400 },
  yRange: { min: 0, max: 800 },
  widthRange: { min: 20, max: 2000 },
  center: { x: 200, y: 400 },
};

function createBox(changes) {
  return {
    centerX: 100,
    centerY: 100,
    width: 100,
    height: 50,
    rotation: 0,
    ...changes,
  };
}

test('gives an 8 pt marker a 44 pt touch target', () => {
  const items = [{ id: 'a', box: createBox({ width: 8, height: 8 }) }];

  expect(findTouchedItem(items, { x: 122, y: 78 })?.id).toBe('a');
  expect(findTouchedItem(items, { x: 123, y: 100 })).toBeNull();
});

test('picks the nearer of two overlapping markers', () => {
  const items = [
    { id: 'near', box: createBox({ centerX: 100 }) },
    { id: 'far', box: createBox({ centerX: 130 }) },
  ];

  expect(findTouchedItem(items, { x: 110, y: 100 })?.id).toBe('near');
});

test('hit-tests a rotated overlay by its rotated outline', () => {
  const box = createBox({ rotation: 90 });

  expect(containsPoint(box, { x: 100, y: 145 })).toBe(true);
  expect(containsPoint(box, { x: 145, y: 100 })).toBe(false);
});

test.each([
  [
    'keeps the center on the Stage',
    { centerX: -500, centerY: 900 },
    { centerX: 0, centerY: 800 },
  ],
  ['snaps to a center line', { centerX: 195 }, { centerX: 200 }],
  ['snaps to a right angle', { rotation: 88 }, { rotation: 90 }],
  [
    'keeps the shape at the smallest size',
    { width: 2, height: 1 },
    { width: 20, height: 10 },
  ],
])('%s', (_name, changes, expectedBox) => {
  expect(constrainBox(createBox(changes), BOUNDS, []).box).toMatchObject(
    expectedBox,
  );
});
