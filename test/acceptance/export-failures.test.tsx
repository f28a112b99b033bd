import { screen } from '@testing-library/react-native';

import { SAMPLE_SETUP } from '../fixtures/presets';
import {
  pressExportButton,
  finishCapture,
  listSharedSizes,
  listTemporaryPaths,
  openExportTab,
  openExportTabWithMedia,
  pressButton,
} from '../support/export';
import { advanceTime, press, pressKey, renderApp } from '../support/render-app';

const TOO_LARGE_MESSAGE = 'Export too large for this device, try 4K';

describe('out of memory at 8K', () => {
  async function exportTooLarge() {
    const launched = await openExportTab();
    launched.services.viewCapture.maxPixelCount = 10_000_000;
    await press('8K');
    await pressExportButton('Export');
    return launched;
  }

  test('suggests 4K', async () => {
    await exportTooLarge();

    expect(screen.getByText(TOO_LARGE_MESSAGE)).toBeOnTheScreen();
  });

  test('exports once the suggestion is taken', async () => {
    const launched = await exportTooLarge();

    await press('Switch to 4K');
    await pressExportButton('Export');

    expect(listSharedSizes(launched)).toEqual([{ width: 3840, height: 2160 }]);
  });

  test('is not reported again at the next launch', async () => {
    const launched = await exportTooLarge();

    await openExportTab({ services: launched.forceQuit() });

    expect(screen.queryByText(TOO_LARGE_MESSAGE)).toBeNull();
  });
});

describe('an export that killed the app', () => {
  async function killDuringExport() {
    const launched = await openExportTab();
    launched.services.viewCapture.onCapture = () => new Promise(() => {});
    await press('8K');
    await pressExportButton('Export');
    return launched.forceQuit();
  }

  test('is reported when the menu next opens', async () => {
    const relaunched = await renderApp({ services: await killDuringExport() });

    await pressKey(relaunched, 'k', true);

    expect(screen.getByText(TOO_LARGE_MESSAGE)).toBeOnTheScreen();
  });

  test('shows nothing on the Stage', async () => {
    await renderApp({ services: await killDuringExport() });

    expect(screen.queryByText(TOO_LARGE_MESSAGE)).toBeNull();
  });
});

describe('with Photos access denied', () => {
  async function saveWithoutAccess() {
    const launched = await openExportTab();
    launched.services.photoLibrary.isPermissionGranted = false;
    await press('Save to Photos');
    return launched;
  }

  test('the PNG can still be shared', async () => {
    const launched = await saveWithoutAccess();

    await pressExportButton('Share instead');

    expect(listSharedSizes(launched)).toEqual([{ width: 3840, height: 2160 }]);
  });

  test('the system settings are one tap away', async () => {
    const { services } = await saveWithoutAccess();

    await press('Open Settings');

    expect(services.photoLibrary.settingsOpenCount).toBe(1);
  });
});

test.each([
  ['4K', 'Export too large for this device, try HD'],
  ['HD', "The PNG couldn't be exported"],
])('out of memory at %s says %j', async (resolution, expectedTitle) => {
  const { services } = await openExportTab();
  services.viewCapture.maxPixelCount = 0;

  await press(resolution);
  await pressExportButton('Export');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('reports a share sheet that does not open', async () => {
  const { services } = await openExportTab();
  services.fileSharing.error = new Error(
    'Another share request is being processed now.',
  );

  await pressExportButton('Export');

  expect(screen.getByText("The PNG couldn't be exported")).toBeOnTheScreen();
});

test('reports full storage and leaves no file', async () => {
  const launched = await openExportTab();
  launched.services.fileStorage.capacityByteCount = 1000;

  await pressExportButton('Export');

  expect(screen.getByText(/isn't enough free storage/)).toBeOnTheScreen();
  expect(listTemporaryPaths(launched)).toEqual([]);
});

test('gives up on an image that never loads', async () => {
  await openExportTabWithMedia();

  await pressButton('Export');
  await finishCapture([]);
  await advanceTime(20_000);

  expect(screen.getByText("The PNG couldn't be exported")).toBeOnTheScreen();
});

test('gives up on a capture that never returns', async () => {
  const { services } = await openExportTab();
  services.viewCapture.onCapture = () => new Promise(() => {});

  await pressExportButton('Export');
  await advanceTime(120_000);

  expect(screen.getByText("The PNG couldn't be exported")).toBeOnTheScreen();
});

test('names the video when its frame cannot be read', async () => {
  const { services } = await openExportTabWithMedia();
  services.mediaDecoder.getVideoFrame = () =>
    Promise.reject(new Error('unsupported codec'));

  await pressButton('Export');

  expect(screen.getByText(/current frame can't be read/)).toBeOnTheScreen();
});

describe('with missing media', () => {
  test('warns that the PNG will show a placeholder', async () => {
    await openExportTab({ setup: SAMPLE_SETUP });

    expect(screen.getByText(/will show its placeholder/)).toBeOnTheScreen();
  });

  test('does not wait for the video', async () => {
    const launched = await openExportTab({ setup: SAMPLE_SETUP });

    await pressExportButton('Export');

    expect(listSharedSizes(launched)).toHaveLength(1);
  });
});
