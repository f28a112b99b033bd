import { CALL_BUTTON_OVERLAY, CLIP_VIDEO } from '../test/fixtures/media/setups';
import { editOverlay, editVideo } from './support/edit-mode';
import { getCenter } from './support/preview';
import { expect, test } from './support/test';

/** 78 pt wide, centered at (195, 211). */
const OVERLAY = { ...CALL_BUTTON_OVERLAY, y: 0.25 };
const EMPTY_POINT = { x: 195, y: 500 };
const FINGERS = [155, 235].map(x => ({ x, y: 500 }));
const SPREAD_FINGERS = [35, 355].map(x => ({ x, y: 500 }));

test('drags an overlay from anywhere on the Stage', async ({
  preview,
  page,
}) => {
  await editOverlay(preview, { overlays: [OVERLAY] });

  await preview.drag([EMPTY_POINT], [{ x: 273, y: 600 }]);
  await preview.relaunch();

  const center = await getCenter(page.getByTestId('overlay'));
  expect(center.x).toBeCloseTo(273, 0);
  expect(center.y).toBeCloseTo(311, 0);
});

test('keeps a dragged overlay on the Stage', async ({ preview, page }) => {
  await editOverlay(preview, { overlays: [OVERLAY] });

  await preview.drag([EMPTY_POINT], [{ x: 195, y: 20 }]);

  await expect
    .poll(() => getCenter(page.getByTestId('overlay')))
    .toEqual({ x: 195, y: 0 });
});

test('undoes an overlay drag', async ({ preview, page }) => {
  await editOverlay(preview, { overlays: [OVERLAY] });
  await preview.drag([EMPTY_POINT], [{ x: 273, y: 600 }]);

  await preview.tap('Undo');

  await expect
    .poll(() => getCenter(page.getByTestId('overlay')))
    .toEqual({ x: 195, y: 211 });
});

test('pinches an overlay larger', async ({ preview }) => {
  await editOverlay(preview, { overlays: [OVERLAY] });

  await preview.drag(FINGERS, SPREAD_FINGERS);

  const { overlays } = await preview.readStoredSetup();
  expect(overlays[0]?.scale).toBeGreaterThan(0.4);
});

test('rotates an overlay', async ({ preview }) => {
  await editOverlay(preview, { overlays: [OVERLAY] });

  await preview.drag(
    SPREAD_FINGERS,
    [340, 660].map(y => ({ x: 195, y })),
  );

  const { overlays } = await preview.readStoredSetup();
  expect(overlays[0]?.rotation).toBeGreaterThan(60);
});

test('drags the video', async ({ preview }) => {
  await editVideo(preview, { video: { ...CLIP_VIDEO, y: 0.25 } });

  await preview.drag([EMPTY_POINT], [{ x: 195, y: 708 }]);

  expect((await preview.readStoredSetup()).video).toMatchObject({
    x: 0.5,
    y: 0.5,
  });
});

test('pinches the video no larger than the short edge', async ({ preview }) => {
  await editVideo(preview, { video: { ...CLIP_VIDEO, sizePct: 70 } });

  await preview.drag(FINGERS, SPREAD_FINGERS);

  expect((await preview.readStoredSetup()).video?.sizePct).toBe(100);
});

test('a tap selects another layer', async ({ preview }) => {
  await editVideo(preview, {
    video: CLIP_VIDEO,
    overlays: [{ ...OVERLAY, y: 0.75 }],
  });

  await preview.hold([{ x: 195, y: 633 }], 30);
  await preview.waitUntilSettled();
  await preview.drag([EMPTY_POINT], [{ x: 195, y: 291 }]);

  expect((await preview.readStoredSetup()).overlays[0]?.y).toBe(0.5);
});
