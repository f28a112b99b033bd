import { DEFAULT_SETUP } from '@/setup/defaults';

import { CORNERS_AND_CENTER } from '../test/support/marker-fixtures';
import { getCenter } from './support/preview';
import { expect, test } from './support/test';

const ABOVE_SHEET = { x: 195, y: 120 };
const CENTER = { x: 195, y: 428 };

test('a fresh install is green to the last pixel once the hint fades', async ({
  preview,
}) => {
  await preview.launch();

  await expect
    .poll(() => preview.listColors(), { timeout: 20_000 })
    .toEqual(['#00B140']);
});

test('three fingers that land apart in time open the Menu', async ({
  preview,
  page,
}) => {
  await preview.launch();
  const fingers = [120, 195, 270].map(x => ({ x, y: 400 }));

  for (const fingerCount of [1, 2, 3]) {
    await preview.touch('touchStart', fingers.slice(0, fingerCount));
  }
  await preview.touch('touchEnd');
  await preview.waitUntilSettled();

  await expect(page.getByRole('tab', { name: 'Color' })).toBeVisible();
});

test('a long press opens the Menu', async ({ preview, page }) => {
  await preview.launch();

  await preview.hold([CENTER], 1200);

  await expect(page.getByRole('tab', { name: 'Color' })).toBeVisible();
});

test('a grip at the edge does not open the Menu', async ({ preview }) => {
  await preview.launch({});

  await preview.hold([{ x: 10, y: 500 }], 1200);

  expect(await preview.listColors()).toEqual(['#00B140']);
});

test('a double tap opens the Menu when chosen', async ({ preview, page }) => {
  await preview.launch({
    gesture: { ...DEFAULT_SETUP.gesture, multiTapCount: 2 },
  });

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect(page.getByRole('tab', { name: 'Color' })).toBeVisible();
});

test('Shift+click opens the Menu', async ({ preview, page }) => {
  await preview.launch();

  await page.keyboard.down('Shift');
  await page.mouse.click(CENTER.x, CENTER.y);
  await preview.waitUntilSettled();

  await expect(page.getByRole('tab', { name: 'Color' })).toBeVisible();
});

test('a tap on the Stage closes the Menu and leaves it clean', async ({
  preview,
  page,
}) => {
  await preview.launch({});
  await preview.openTab('color');

  await page.touchscreen.tap(ABOVE_SHEET.x, ABOVE_SHEET.y);

  await expect.poll(() => preview.listColors()).toEqual(['#00B140']);
});

test('dragging the header down closes the Menu', async ({ preview, page }) => {
  await preview.launch({});
  await preview.openTab('color');

  await preview.drag([{ x: 150, y: 260 }], [{ x: 150, y: 560 }]);

  await expect(page.getByTestId('menu')).toHaveCount(0);
});

test('dragging the header up expands the Menu', async ({ preview }) => {
  await preview.launch({});
  await preview.openTab('color');

  await preview.drag([{ x: 150, y: 260 }], [{ x: 150, y: 80 }]);

  await preview.expectPixel({ x: 150, y: 100 }, '#14141C');
});

test('pure blue at brightness 50 shows #000080', async ({ preview }) => {
  await preview.launch();
  await preview.openTab('color');

  await preview.submitField('Red value', '0');
  await preview.submitField('Green value', '0');
  await preview.submitField('Blue value', '255');
  await preview.submitField('Brightness value', '50');
  await preview.closeMenu();

  await expect.poll(() => preview.listColors()).toEqual(['#000080']);
});

test('dragging a slider changes the Stage before release', async ({
  preview,
  page,
}) => {
  await preview.launch({});
  await preview.openTab('color');
  const thumb = await getCenter(page.getByTestId('slider-thumb').first());

  await preview.touch('touchStart', [thumb]);
  await preview.moveFingers([thumb], [{ x: 380, y: thumb.y }]);

  // The faded Menu no longer covers the bottom of the Stage.
  await preview.expectPixel({ x: 195, y: 800 }, '#FFB140');
});

test('touching a slider without moving keeps the color', async ({
  preview,
  page,
}) => {
  await preview.launch({});
  await preview.openTab('color');
  const thumb = await getCenter(page.getByTestId('slider-thumb').nth(1));

  await preview.drag([thumb], [{ x: thumb.x, y: thumb.y + 4 }]);
  await preview.hold([{ x: thumb.x - 70, y: thumb.y }], 50);

  await expect(page.getByRole('textbox', { name: 'Green value' })).toHaveValue(
    '177',
  );
});

test('Tab hides every layer, and Tab again restores them', async ({
  preview,
  page,
}) => {
  await preview.launch({ markers: CORNERS_AND_CENTER });

  await page.keyboard.press('Tab');
  await expect.poll(() => preview.listColors()).toEqual(['#000000']);
  await page.keyboard.press('Tab');

  await preview.expectPixel(ABOVE_SHEET, '#00B140');
  await preview.expectPixel(CENTER, '#FFFFFF');
});

test('the setup is the same after a relaunch', async ({ preview }) => {
  await preview.launch();
  await preview.openTab('color');
  await preview.tap('Chroma blue');
  await preview.openTab('markers');
  await preview.tap('Add marker');

  await preview.relaunch();

  await preview.expectPixel(ABOVE_SHEET, '#0047BB');
  await preview.expectPixel(CENTER, '#FFFFFF');
});

test('Reset restores the default green', async ({ preview }) => {
  await preview.launch({ brightness: 20, markers: CORNERS_AND_CENTER });
  await preview.openTab('settings');

  await preview.tap('Reset to defaults');
  await preview.tap('Reset');
  await preview.closeMenu();

  await expect.poll(() => preview.listColors()).toEqual(['#00B140']);
});
