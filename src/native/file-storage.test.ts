/** These run the library's JavaScript over the in-memory native module it ships. */
import { File, Paths } from 'expo-file-system';

import { readTextFile, writeTextFile } from '@/media/file-io';
import type { FileStorage } from '@/services/file-storage';

import { createNativeFileStorage, getStorageRoot } from './file-storage';

let storage: FileStorage;

beforeEach(async () => {
  storage = createNativeFileStorage();
  await writeTextFile(storage, 'presets/a/1/preset.json', 'abcdef');
});

afterEach(() => getStorageRoot().delete());

test('keeps files in the document directory', () => {
  const file = new File(Paths.document, 'keyplate/presets/a/1/preset.json');

  expect(file.textSync()).toBe('abcdef');
});

test('builds an absolute URI from a relative path', () => {
  expect(storage.getUri('media/a.png')).toBe(
    'file:///mock/document/keyplate/media/a.png',
  );
});

test('reads from an offset and stops at the end of the file', async () => {
  const reader = await storage.openReader('presets/a/1/preset.json');

  expect([...(await reader.read(4, 10))]).toEqual([101, 102]);
});

test('truncates a file that is written again', async () => {
  await writeTextFile(storage, 'presets/a/1/preset.json', 'xy');

  expect(await readTextFile(storage, 'presets/a/1/preset.json')).toBe('xy');
});

test('has no size for an absent file', async () => {
  expect(await storage.getByteCount('media/absent.png')).toBeNull();
});

test('tells directories from files in a listing', async () => {
  await writeTextFile(storage, 'presets/index.txt', '');

  expect(await storage.listDirectory('presets')).toEqual([
    { name: 'a', isDirectory: true },
    { name: 'index.txt', isDirectory: false },
  ]);
});

test('lists an absent directory as empty', async () => {
  expect(await storage.listDirectory('takes')).toEqual([]);
});

test('moves a file into a directory that does not exist yet', async () => {
  await storage.moveFile('presets/a/1/preset.json', 'tmp/b/moved.json');

  expect(await readTextFile(storage, 'tmp/b/moved.json')).toBe('abcdef');
});

test.each(['presets/a', 'presets/a/1/preset.json'])(
  'removes %s',
  async path => {
    await storage.removePath(path);

    expect(await storage.getByteCount('presets/a/1/preset.json')).toBeNull();
  },
);

test('removes an absent path without an error', async () => {
  await expect(storage.removePath('media/absent.png')).resolves.toBeUndefined();
});
