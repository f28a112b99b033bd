import { screen, within } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { DEFAULT_SETUP } from '@/setup/defaults';

import {
  countInCapture,
  pressExportButton,
  finishCapture,
  getCaptureView,
  INCLUDE_HIDDEN,
  listCaptureImages,
  listSharedSizes,
  listTemporaryPaths,
  openExportTab,
  openExportTabWithMedia,
  pressButton,
} from '../support/export';
import { openTab, press, pressKey } from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

describe('the 4K export', () => {
  test('opens a 3840x2160 PNG in the share sheet', async () => {
    const launched = await openExportTabWithMedia();

    await press('4K');
    await pressExportButton('Export');

    expect(listSharedSizes(launched)).toEqual([{ width: 3840, height: 2160 }]);
  });

  test('names the file by its size and time', async () => {
    const { services } = await openExportTab();
    jest.setSystemTime(new Date(2027, 0, 11, 14, 2, 9));

    await pressExportButton('Export');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      {
        name: 'keyplate-3840x2160_2027-01-11_14-02-09.png',
        mimeType: 'image/png',
      },
    ]);
  });

  test('contains every layer and not the menu', async () => {
    await openExportTabWithMedia({
      frame: { ...DEFAULT_SETUP.frame, enabled: true },
      typedText: {
        ...DEFAULT_SETUP.typedText,
        enabled: true,
        content: 'On my way',
      },
    });

    await pressButton('Export');

    expect({
      imageCount: listCaptureImages().length,
      markerCount: countInCapture('marker') + countInCapture('cornerMarker'),
      frameGuideCount: countInCapture('frame-guide'),
      textCount: within(getCaptureView()).queryAllByText(
        'On my way',
        INCLUDE_HIDDEN,
      ).length,
      menuCount: countInCapture('menu'),
    }).toEqual({
      imageCount: 3,
      markerCount: 2,
      frameGuideCount: 6,
      textCount: 1,
      menuCount: 0,
    });
  });

  test('draws the video at the frame that the player shows', async () => {
    const { services } = await openExportTabWithMedia();
    services.videoPlayer.positionMs = 750;

    await pressButton('Export');

    expect(listCaptureImages().at(-1).props.source).toEqual([
      { uri: 'file:///app/media/rotated.mov#t=750' },
    ]);
  });

  test('waits for the last image', async () => {
    const launched = await openExportTabWithMedia();

    await pressButton('Export');
    await finishCapture(listCaptureImages().slice(1));

    expect(listSharedSizes(launched)).toEqual([]);
  });

  test('is laid out in whole pixels at a pixel ratio of 2.625', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(2.625);
    await openExportTab();

    await pressButton('Export');

    expect(getCaptureView()).toHaveStyle({
      width: 3840 / 2.625,
      height: 2160 / 2.625,
    });
  });

  test('says that it is rendering', async () => {
    await openExportTab();

    await pressButton('Export');

    expect(screen.getByText('Rendering 3840 × 2160…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Exporting…' })).toBeDisabled();
  });
});

describe('the preview', () => {
  test('follows the setup', async () => {
    await pressKey(await openExportTab(), 'Tab');

    expect(screen.getByTestId('export-preview')).toHaveStyle({
      backgroundColor: '#000000',
    });
  });

  test('is unmounted while another tab shows', async () => {
    await openTab(await openExportTab(), 'Color');

    expect(screen.queryByTestId('export-preview', INCLUDE_HIDDEN)).toBeNull();
  });
});

describe('cleanup', () => {
  test('keeps only the PNG that was shared last', async () => {
    const launched = await openExportTab();

    await pressExportButton('Export');
    await press('HD');
    await pressExportButton('Export');

    expect(listTemporaryPaths(launched)).toEqual([
      expect.stringContaining('1920x1080'),
    ]);
  });

  test('leaves no temporary file after saving to Photos', async () => {
    const launched = await openExportTab();

    await pressExportButton('Save to Photos');

    expect(listTemporaryPaths(launched)).toEqual([]);
    expect(launched.services.viewCapture.unreleasedFileCount).toBe(0);
  });

  test('releases every video frame', async () => {
    const { services } = await openExportTabWithMedia();

    await pressExportButton('Export');
    await press('Close menu');

    expect(services.mediaDecoder.openFrames.size).toBe(0);
  });
});

test('adds the PNG to Photos and says so', async () => {
  const { services } = await openExportTab();

  await pressExportButton('Save to Photos');

  expect(services.photoLibrary.images).toHaveLength(1);
  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

test('opens no share sheet over the Stage once the menu has closed', async () => {
  const launched = await openExportTab();

  await pressButton('Export');
  await press('Close menu');
  await finishCapture();

  expect(listSharedSizes(launched)).toEqual([]);
});
