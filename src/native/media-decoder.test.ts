import { Image } from 'expo-image';
import { Image as ReactNativeImage } from 'react-native';

import { getLatestPlayer } from '../../test/fakes/fake-expo-video';
import { createNativeMediaDecoder } from './media-decoder';

jest.mock('expo-video', () =>
  jest.requireActual('../../test/fakes/fake-expo-video'),
);
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));

const loadImage = Image.loadAsync as jest.Mock;
const decoder = createNativeMediaDecoder();

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(ReactNativeImage, 'getSize')
    .mockImplementation(async () => ({ width: 8064, height: 6048 }));
  loadImage.mockReset().mockImplementation(async (uri, { maxWidth }) => {
    if (uri.includes('damaged')) {
      throw new Error('Failed to load an image');
    }
    return { width: maxWidth, release: () => {} };
  });
});

afterEach(() => jest.useRealTimers());

test('measures a large image while decoding only a thumbnail', async () => {
  expect(await decoder.getImageSize('file:///a.heic')).toEqual({
    width: 8064,
    height: 6048,
  });
  expect(loadImage.mock.calls).toEqual([
    ['file:///a.heic', { maxWidth: 64, maxHeight: 64 }],
  ]);
});

test('rejects an image that has a header but does not decode', async () => {
  await expect(decoder.getImageSize('file:///damaged.png')).rejects.toThrow(
    'Failed to load',
  );
});

test('preloads 100 images at 400 pixels each', async () => {
  await decoder.preloadImages(
    Array.from({ length: 100 }, (_, index) => `file:///${index}.png`),
  );

  expect(decoder.getPreloadedImage('file:///99.png')).toMatchObject({
    width: 400,
  });
});

test('preloads the images that follow a damaged one', async () => {
  await decoder.preloadImages(['file:///damaged.png', 'file:///a.png']);

  expect(decoder.getPreloadedImage('file:///a.png')).toBeDefined();
});

test('drops preloaded images after five seconds', async () => {
  await decoder.preloadImages(['file:///a.png']);

  jest.advanceTimersByTime(5000);

  expect(decoder.getPreloadedImage('file:///a.png')).toBeUndefined();
});

test('gives a rotated clip its displayed size', async () => {
  expect(await decoder.probeVideo('file:///sdr.mov')).toEqual({
    width: 1080,
    height: 1920,
    durationMs: 2500,
    isHdr: false,
  });
});

test('recognizes an HDR clip', async () => {
  expect(await decoder.probeVideo('file:///hlg.mov')).toMatchObject({
    isHdr: true,
  });
});

test('rejects an unsupported codec that loads without an error', async () => {
  await expect(decoder.probeVideo('file:///prores.mov')).rejects.toThrow(
    'no supported video track',
  );
});

test('releases its player when a file fails to load', async () => {
  await expect(decoder.probeVideo('file:///absent.mov')).rejects.toThrow(
    'Source error',
  );

  expect(getLatestPlayer().isReleased).toBe(true);
});

test('rejects when the player never answers', async () => {
  const probe = decoder.probeVideo('file:///sdr.mov');

  jest.advanceTimersByTime(20_000);

  await expect(probe).rejects.toThrow('timed out');
});

test('asks for a frame in seconds', async () => {
  const frame = await decoder.getVideoFrame('file:///sdr.mov', 1250);

  expect(frame.source).toMatchObject({ requestedTime: 1.25 });
});
