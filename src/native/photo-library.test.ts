import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { MemoryFileStorage } from '../../test/fakes/memory-file-storage';
import { createNativePhotoLibrary } from './photo-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const photoLibrary = createNativePhotoLibrary(new MemoryFileStorage());

it('asks for write-only access and no read permission', async () => {
  await photoLibrary.requestAddPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('reports a denied permission', async () => {
  expect(await photoLibrary.requestAddPermission()).toBe(false);
});

it('adds an image by its absolute URI', async () => {
  await photoLibrary.addImage('tmp/1/plate.png');

  expect(Asset.create).toHaveBeenCalledWith('file:///app/tmp/1/plate.png');
});
