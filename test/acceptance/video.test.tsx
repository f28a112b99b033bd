import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PickResult } from '@/services/media-picker';
import type { VideoOverlay } from '@/setup/schema';

import { FakeExternalFile } from '../fakes/fake-media-picker';
import { readMediaFixture, type MediaFixtureName } from '../fixtures/media';
import { CLIP_VIDEO } from '../fixtures/media/setups';
import { createPickedFile, createServicesWithMedia } from '../support/media';
import {
  advanceTime,
  openTab,
  press,
  pressKey,
  renderApp,
  submitField,
} from '../support/render-app';

const MIB = 2 ** 20;

async function openVideoTab(video: VideoOverlay | null = null) {
  const services = createServicesWithMedia('clip.mp4');
  const launched = await renderApp({ services, setup: { video } });
  await openTab(launched, 'Video');
  return {
    ...services,
    ...launched,
    getVideo: () => launched.app.stores.setup.getState().video,
  };
}

async function replaceFromFiles(): Promise<void> {
  await press('Video actions');
  await press('Replace');
  await press('Files');
}

/** A 3 MiB clip whose last mebibyte arrives only after `resumeCopy`. */
function createStallingFile() {
  const bytes = new Uint8Array(3 * MIB);
  bytes.set(readMediaFixture('clip.mp4'));
  const file = new FakeExternalFile('large.mp4', bytes);
  let resume = () => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  file.openReader = async () => ({
    byteCount: bytes.length,
    read: async (offset, length) => {
      if (offset === 2 * MIB) {
        await resumed;
      }
      return bytes.slice(offset, offset + length);
    },
    close: async () => {},
  });
  return { file, resumeCopy: () => act(async () => resume()) };
}

test('with a PNG and an MP4 loaded, Space plays and Backspace returns to 0 s', async () => {
  const launched = await openVideoTab();
  const { mediaPicker, videoPlayer } = launched;
  mediaPicker.queueFiles(createPickedFile('clip.mp4'));
  mediaPicker.queueFiles(createPickedFile('message.png'));
  await press('Choose from library');
  await openTab(launched, 'Overlays');
  await press('Add PNG');
  await press('Files');
  await press('Close menu');
  expect(screen.getByTestId('overlay')).toBeOnTheScreen();

  await pressKey(launched, 'Space');
  videoPlayer.advanceBy(2000);
  expect(videoPlayer).toMatchObject({ isPlaying: true, positionMs: 2000 });

  await pressKey(launched, 'Backspace');
  expect(videoPlayer.positionMs).toBe(0);
});

test('starts a new video muted, paused and not looping', async () => {
  const { mediaPicker, videoPlayer } = await openVideoTab({
    ...CLIP_VIDEO,
    muted: false,
    loop: true,
  });
  await press('Play');
  mediaPicker.queueFiles(createPickedFile('rotated.mov'));

  await replaceFromFiles();

  expect(videoPlayer).toMatchObject({
    isMuted: true,
    isPlaying: false,
    isLooping: false,
  });
});

test('sizes the video by its short side', async () => {
  await openVideoTab({ ...CLIP_VIDEO, width: 100, height: 200 });

  await submitField('Size value', '50');

  expect(screen.getByTestId('video')).toHaveStyle({ width: 195, height: 390 });
});

test('shows the position while the video plays', async () => {
  const { videoPlayer } = await openVideoTab(CLIP_VIDEO);

  await press('Play');
  videoPlayer.advanceBy(3000);
  await advanceTime(100);

  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('scrubs with a screen reader', async () => {
  const { videoPlayer } = await openVideoTab(CLIP_VIDEO);

  fireEvent(
    screen.getByRole('adjustable', { name: 'Position' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'increment' },
    },
  );

  expect(videoPlayer.positionMs).toBe(120);
});

test('switches loop on', async () => {
  const { videoPlayer } = await openVideoTab(CLIP_VIDEO);

  await press('Loop');

  expect(videoPlayer.isLooping).toBe(true);
});

test('switches mute off', async () => {
  const { videoPlayer } = await openVideoTab(CLIP_VIDEO);

  await press('Mute');

  expect(videoPlayer.isMuted).toBe(false);
});

test.each<[MediaFixtureName, string]>([
  ['notes.txt', 'Videos must be MP4 or MOV'],
  ['prores.mov', "This video can't be played"],
  ['empty.png', 'The file is empty'],
  ['truncated.mp4', 'The file is incomplete'],
])(
  'keeps the current video and explains %s with "%s"',
  async (name, expectedTitle) => {
    const { mediaPicker, getVideo } = await openVideoTab(CLIP_VIDEO);
    mediaPicker.queueFiles(createPickedFile(name));

    await replaceFromFiles();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getVideo()).toEqual(CLIP_VIDEO);
  },
);

test('says so when the system cannot deliver the file', async () => {
  const { mediaPicker } = await openVideoTab();
  mediaPicker.queueResult(new Error('Failed to read picked video'));

  await press('Choose from library');

  expect(screen.getByText("The file couldn't be opened")).toBeOnTheScreen();
});

test('releases a file that the system delivers after Cancel', async () => {
  const { mediaPicker } = await openVideoTab();
  const file = createPickedFile('clip.mp4');
  let deliverResult = (_result: PickResult) => {};
  mediaPicker.queueResult(new Promise(resolve => (deliverResult = resolve)));
  await press('Choose from library');

  await press('Cancel');
  await act(async () => deliverResult({ status: 'picked', files: [file] }));

  expect(file.isReleased).toBe(true);
  expect(screen.getByText('No video yet')).toBeOnTheScreen();
});

describe('during a long copy', () => {
  async function startLongCopy() {
    const launched = await openVideoTab(CLIP_VIDEO);
    const { file, resumeCopy } = createStallingFile();
    launched.mediaPicker.queueFiles(file);
    await replaceFromFiles();
    return { ...launched, resumeCopy };
  }

  test('shows progress and keeps the previous video', async () => {
    const { getVideo } = await startLongCopy();

    expect(screen.getByText('1 MB of 3.1 MB')).toBeOnTheScreen();
    expect(getVideo()).toEqual(CLIP_VIDEO);
  });

  test('leaves nothing behind after Cancel', async () => {
    const { fileStorage, resumeCopy } = await startLongCopy();

    await press('Cancel');
    await resumeCopy();

    expect([...fileStorage.files.keys()]).toEqual(['media/clip.mp4']);
  });

  test('explains storage that fills up', async () => {
    const { fileStorage, resumeCopy } = await startLongCopy();

    fileStorage.capacityByteCount = 2.5 * MIB;
    await resumeCopy();

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });
});

test('warns about an HDR video', async () => {
  const { mediaPicker } = await openVideoTab();
  mediaPicker.queueFiles(createPickedFile('hdr.mp4'));

  await press('Choose from Files');

  expect(screen.getByText(/This video is HDR/)).toBeOnTheScreen();
});

test('removes the video, its file and its poster frame', async () => {
  const { fileStorage, mediaDecoder } = await openVideoTab(CLIP_VIDEO);

  await press('Video actions');
  await press('Remove');
  await press('Remove');

  expect(screen.queryByTestId('video')).toBeNull();
  expect(fileStorage.files.size).toBe(0);
  expect(mediaDecoder.openFrames.size).toBe(0);
});
