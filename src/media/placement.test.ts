import {
  CLIP_VIDEO,
  MESSAGE_OVERLAY,
  THREE_OVERLAYS,
} from '../../test/fixtures/media/setups';
import { createOverlay, createVideoOverlay } from './placement';

const STAGE_SIZE = { width: 1000, height: 2000 };

test.each([
  [250, 250, 0.25],
  [1000, 2000, 1],
  [4000, 1000, 1],
  [2000, 8000, 0.5],
  [1, 1, 0.05],
])('gives a %d by %d PNG the scale %d', (width, height, expectedScale) => {
  const file = { ...MESSAGE_OVERLAY, width, height };

  expect(createOverlay(file, [], STAGE_SIZE).scale).toBe(expectedScale);
});

test('puts a new overlay above the others', () => {
  expect(createOverlay(MESSAGE_OVERLAY, THREE_OVERLAYS, STAGE_SIZE).z).toBe(3);
});

test.each([
  [1920, 1080, 56],
  [1080, 1920, 100],
  [320, 180, 56],
  [8000, 100, 10],
])('fits a %d by %d video at %d percent', (width, height, expectedSizePct) => {
  const file = { ...CLIP_VIDEO, width, height };

  expect(createVideoOverlay(file, STAGE_SIZE).sizePct).toBe(expectedSizePct);
});
