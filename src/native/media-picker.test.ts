import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickRequest } from '@/services/media-picker';

import { createNativeMediaPicker } from './media-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const openLibrary = jest.mocked(launchImageLibraryAsync);
const openFiles = jest.mocked(getDocumentAsync);
const { pickFiles } = createNativeMediaPicker();

function createPickedFile(): File {
  const file = new File(Paths.cache, '1F3A.mov');
  file.write('abc');
  return file;
}

async function pickAndRelease(request: PickRequest): Promise<void> {
  const result = await pickFiles(request);
  if (result.status === 'picked') {
    await result.files[0].release();
  }
}

beforeEach(() => {
  openLibrary.mockReset().mockResolvedValue({ canceled: true, assets: null });
  openFiles.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

test.each(['library', 'files'] as const)(
  'reports a dismissed %s picker as cancelled',
  async source => {
    expect(await pickFiles({ source, content: 'image' })).toEqual({
      status: 'cancelled',
    });
  },
);

test('asks the library for original bytes, from iCloud if need be', async () => {
  await pickFiles({ source: 'library', content: 'video' });

  expect(openLibrary).toHaveBeenCalledWith({
    mediaTypes: 'videos',
    allowsMultipleSelection: false,
    orderedSelection: false,
    shouldDownloadFromNetwork: true,
  });
});

test('offers files of any extension and has the picker copy none', async () => {
  await pickFiles({ source: 'files', content: 'image', allowsMultiple: true });

  expect(openFiles).toHaveBeenCalledWith({
    type: '*/*',
    multiple: true,
    copyToCacheDirectory: false,
  });
});

test('names each library file, by its URI when it has no name', async () => {
  const size = { width: 1, height: 1 };
  openLibrary.mockResolvedValue({
    canceled: false,
    assets: [
      { uri: 'file:///mock/cache/1.png', fileName: 'IMG_0042.PNG', ...size },
      { uri: 'file:///mock/cache/2.png', fileName: null, ...size },
    ],
  });

  expect(
    await pickFiles({ source: 'library', content: 'image' }),
  ).toMatchObject({
    files: [{ name: 'IMG_0042.PNG' }, { name: '2.png' }],
  });
});

test('deletes the library picker’s copy on release', async () => {
  const file = createPickedFile();
  openLibrary.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, width: 1, height: 1 }],
  });

  await pickAndRelease({ source: 'library', content: 'video' });

  expect(file.exists).toBe(false);
});

test('deletes the file picker’s copy on iOS and keeps the original on Android', async () => {
  const file = createPickedFile();
  openFiles.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'a.mov', lastModified: 0 }],
  });

  await pickAndRelease({ source: 'files', content: 'video' });

  expect(file.exists).toBe(Platform.OS === 'android');
});

test('reports a refused permission', async () => {
  openLibrary.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await pickFiles({ source: 'library', content: 'image' })).toEqual({
    status: 'permission_denied',
  });
});

test('passes any other failure on', async () => {
  openLibrary.mockRejectedValue(new Error('Failed to read picked video'));

  await expect(
    pickFiles({ source: 'library', content: 'video' }),
  ).rejects.toThrow('Failed to read picked video');
});
