import type { Locator } from '@playwright/test';

import {
  CALL_BUTTON_OVERLAY,
  CLIP_VIDEO,
  createManyOverlays,
  MESSAGE_OVERLAY,
  SUNSET_BACKGROUND,
  THREE_OVERLAYS,
} from '../test/fixtures/media/setups';
import { launchWithMedia, pickOverlays, pickVideo } from './support/media';
import { getCenter, type Preview } from './support/preview';
import { expect, test } from './support/test';

const CALL_BUTTON_RED = '#F04438';

function getVideo(preview: Preview): Locator {
  return preview.page.locator('video');
}

function getVideoSeconds(preview: Preview): Promise<number> {
  return getVideo(preview).evaluate(
    (video: HTMLVideoElement) => video.currentTime,
  );
}

function getRowNames(preview: Preview): Locator {
  return preview.page.getByText(/^[\w-]+\.png$/);
}

async function launchAndImportOverlay(preview: Preview): Promise<void> {
  await preview.launch({});
  await preview.openTab('overlays');
  await pickOverlays(preview, 'call-button.png');
  await expect(preview.page.getByTestId('overlay')).toBeVisible();
}

test('with a PNG and an MP4 loaded, Space plays and Backspace returns to 0 s', async ({
  preview,
  page,
}) => {
  await launchAndImportOverlay(preview);
  await preview.openTab('video');
  await pickVideo(preview, 'clip.mp4');
  await expect(getVideo(preview)).toHaveJSProperty('readyState', 4);
  await preview.closeMenu();
  await preview.waitUntilSettled();
  const firstFrame = await page.screenshot();

  await page.keyboard.press('Space');
  await expect.poll(() => getVideoSeconds(preview)).toBeGreaterThan(1);
  await page.keyboard.press('Space');
  expect((await page.screenshot()).equals(firstFrame)).toBe(false);

  await page.keyboard.press('Backspace');
  expect(await getVideoSeconds(preview)).toBe(0);
  await expect
    .poll(async () => (await page.screenshot()).equals(firstFrame))
    .toBe(true);
});

test('shows an imported overlay with its transparency after a relaunch', async ({
  preview,
}) => {
  await launchAndImportOverlay(preview);

  await preview.relaunch();

  // The 256 px square is centered at 195, 422.
  await preview.expectPixel({ x: 195, y: 340 }, CALL_BUTTON_RED);
  await preview.expectPixel({ x: 75, y: 302 }, '#00B140');
});

test('draws an overlay above the background and below the video', async ({
  preview,
}) => {
  await launchWithMedia(preview, {
    background: SUNSET_BACKGROUND,
    overlays: [{ ...CALL_BUTTON_OVERLAY, y: 0.5, scale: 1 }],
    video: { ...CLIP_VIDEO, y: 0.65, sizePct: 20 },
  });
  await expect(getVideo(preview)).toHaveJSProperty('readyState', 4);

  await preview.expectPixel({ x: 195, y: 300 }, CALL_BUTTON_RED);
  expect(await preview.readPixel({ x: 195, y: 549 })).not.toBe(CALL_BUTTON_RED);
});

test('draws the overlay with the higher layer on top', async ({ preview }) => {
  await launchWithMedia(preview, {
    overlays: [
      { ...CALL_BUTTON_OVERLAY, y: 0.18, scale: 0.5, z: 3 },
      MESSAGE_OVERLAY,
    ],
  });

  await preview.expectPixel({ x: 195, y: 120 }, CALL_BUTTON_RED);
});

test('gives a rotated phone clip its upright shape', async ({
  preview,
  page,
}) => {
  await preview.launch({});
  await preview.openTab('video');

  await pickVideo(preview, 'rotated.mov');

  await expect(page.getByText(/^180 × 320/)).toBeVisible();
  const box = await getVideo(preview).boundingBox();
  expect(box?.width).toBeCloseTo(390, 0);
  expect(box?.height).toBeCloseTo(693, 0);
});

test('scrubs to the middle of the video', async ({ preview, page }) => {
  await launchWithMedia(preview, { video: CLIP_VIDEO });
  await preview.openTab('video');
  const slider = page.getByRole('slider', { name: 'Position' });
  const center = await getCenter(slider);
  const thumb = { x: ((await slider.boundingBox())?.x ?? 0) + 22, y: center.y };

  await preview.drag([thumb], [center]);

  await expect.poll(() => getVideoSeconds(preview)).toBeCloseTo(3, 0);
});

test('reorders overlays by their drag handle', async ({ preview, page }) => {
  await launchWithMedia(preview, { overlays: THREE_OVERLAYS });
  await preview.openTab('overlays');
  const handles = page.getByTestId('drag-handle');

  await preview.drag(
    [await getCenter(handles.nth(0))],
    [await getCenter(handles.nth(1))],
  );

  await expect(getRowNames(preview)).toHaveText([
    'status-bar.png',
    'message.png',
    'call-button.png',
  ]);
});

test('scrolls the list while a row is held at its edge', async ({
  preview,
  page,
}) => {
  await launchWithMedia(preview, { overlays: createManyOverlays(12) });
  await preview.openTab('overlays');
  const start = await getCenter(page.getByTestId('drag-handle').first());

  await preview.touch('touchStart', [start]);
  await preview.moveFingers([start], [{ x: start.x, y: 780 }]);
  await expect(page.getByRole('button', { name: '12.png' })).toBeInViewport({
    ratio: 1,
  });
  await preview.touch('touchEnd');

  await expect(getRowNames(preview).last()).toHaveText('1.png');
});
