import { getPixelBudgetRatio, getViewScale } from './image-budget';

function createImage(fileEdge: number, drawnEdge: number) {
  return {
    fileSize: { width: fileEdge, height: fileEdge },
    drawnSize: { width: drawnEdge, height: drawnEdge },
  };
}

test('draws a 100 megapixel file at full quality while it is small on screen', () => {
  expect(getViewScale(createImage(10_000, 400), 1, 3)).toBe(1);
});

test('draws a small file at full quality however far it is enlarged', () => {
  expect(getViewScale(createImage(256, 4000), 1, 3)).toBe(1);
});

test('limits one bitmap to 24 megapixels', () => {
  const viewScale = getViewScale(createImage(10_000, 2000), 1, 3);

  expect((viewScale * 2000 * 3) ** 2).toBeCloseTo(24_000_000);
});

test('keeps every pixel of 100 small overlays', () => {
  expect(getPixelBudgetRatio(Array(100).fill(createImage(4000, 100)), 3)).toBe(
    1,
  );
});

test('shares 48 megapixels among 100 large overlays', () => {
  const image = createImage(4000, 400);

  const viewScale = getViewScale(
    image,
    getPixelBudgetRatio(Array(100).fill(image), 3),
    3,
  );

  expect(100 * (viewScale * 400 * 3) ** 2).toBeCloseTo(48_000_000);
});
