import {
  CORNERS_AND_CENTER,
  TWELVE_MARKERS,
} from '../test/support/marker-fixtures';
import { DEVICES } from './support/devices';
import { getCenter, type Preview } from './support/preview';
import { expect, test } from './support/test';

const CENTER = { x: 195, y: 428.5 };

async function startEditMode(preview: Preview): Promise<void> {
  await preview.launch({ markers: CORNERS_AND_CENTER });
  await preview.openTab('markers');
  await preview.tap('Edit on stage');
  await preview.waitUntilSettled();
}

test('the 13th marker is refused with the limit toast', async ({
  preview,
  page,
}) => {
  await preview.launch({ markers: TWELVE_MARKERS });
  await preview.openTab('markers');

  await preview.tap('Add marker');

  await expect(page.getByText('Marker limit reached (12)')).toBeVisible();
  await expect(page.getByText('12/12')).toBeVisible();
});

test('a dragged marker keeps its relative position after rotation', async ({
  preview,
  page,
}) => {
  await startEditMode(preview);
  await preview.drag([CENTER], [{ x: 97.5, y: 237.75 }]);
  await preview.tap('Done');
  await preview.closeMenu();

  await preview.setDevice(DEVICES.landscapePhone);

  await preview.expectPixel({ x: 234, y: 92 }, '#FFFFFF');
  expect(await getCenter(page.getByTestId('cornerMarker').last())).toEqual({
    x: 753,
    y: 325,
  });
});

for (const { target, release, expectedCenter } of [
  {
    target: 'the center line',
    release: { x: 199, y: 250 },
    expectedCenter: { x: 195, y: 250 },
  },
  {
    target: 'another marker',
    release: { x: 120, y: 95 },
    expectedCenter: { x: 120, y: 91 },
  },
]) {
  test(`a marker snaps to ${target}`, async ({ preview, page }) => {
    await startEditMode(preview);

    await preview.drag([CENTER], [release]);

    await expect
      .poll(() => getCenter(page.getByTestId('marker')))
      .toEqual(expectedCenter);
  });
}

test('the position shows while a marker is dragged', async ({
  preview,
  page,
}) => {
  await startEditMode(preview);

  await preview.touch('touchStart', [CENTER]);
  await preview.moveFingers([CENTER], [{ x: 97.5, y: 237.75 }]);

  await expect(page.getByTestId('position-readout')).toHaveValue('25.0 · 25.0');
});

test('a long press offers to delete a marker', async ({ preview, page }) => {
  await startEditMode(preview);

  await preview.hold([CENTER], 900);
  await preview.tap('Delete');

  await expect(page.getByTestId('marker')).toHaveCount(0);
});

test('holding both top corners leaves edit mode for the Menu', async ({
  preview,
  page,
}) => {
  await startEditMode(preview);

  await preview.hold(
    [
      { x: 10, y: 20 },
      { x: 380, y: 20 },
    ],
    2500,
  );

  await expect(page.getByRole('tab', { name: 'Markers' })).toBeInViewport();
});

test('a darker marker follows the backdrop', async ({ preview }) => {
  await preview.launch({ markers: CORNERS_AND_CENTER, markerTone: 'darker' });
  await preview.openTab('color');

  await preview.tap('Pure blue');

  await preview.expectPixel({ x: 44, y: 91 }, '#0000B3');
});

test.describe('move with swipe', () => {
  const FROM = { x: 100, y: 600 };
  const TO = { x: 140, y: 400 };

  test.beforeEach(({ preview }) =>
    preview.launch({
      markers: CORNERS_AND_CENTER,
      markerSwipeAxis: 'vertical',
    }),
  );

  test('a marker follows the finger along the chosen axis', async ({
    preview,
    page,
  }) => {
    await preview.touch('touchStart', [FROM]);
    await preview.moveFingers([FROM], [TO]);
    await preview.waitUntilSettled();

    const center = await getCenter(page.getByTestId('marker'));

    expect(center.x).toBe(195);
    expect(center.y).toBeLessThan(270);
  });

  test('corner markers stay put', async ({ preview, page }) => {
    await preview.fling([FROM], [TO]);

    expect(await getCenter(page.getByTestId('cornerMarker').first())).toEqual({
      x: 44,
      y: 91,
    });
  });

  test('R returns the markers to their stored positions', async ({
    preview,
    page,
  }) => {
    await preview.fling([FROM], [TO]);

    await page.keyboard.press('r');

    await expect
      .poll(() => getCenter(page.getByTestId('marker')))
      .toEqual(CENTER);
  });
});
