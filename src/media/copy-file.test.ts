import {
  createBytesReader,
  MemoryFileStorage,
} from '../../test/fakes/memory-file-storage';
import { copyFile } from './copy-file';
import { readTextFile, writeTextFile } from './file-io';
import { StorageFullError, TruncatedFileError } from './errors';

const MIB = 2 ** 20;
const SOURCE = new Uint8Array(Buffer.alloc(2.5 * MIB, 'abcdefg'));

let storage: MemoryFileStorage;

beforeEach(() => {
  storage = new MemoryFileStorage();
});

test('copies every byte across chunk boundaries', async () => {
  await copyFile(createBytesReader(SOURCE), storage, 'copy');

  expect(Buffer.compare(storage.getBytes('copy'), SOURCE)).toBe(0);
});

test('reports progress after each mebibyte', async () => {
  const onProgress = jest.fn();

  await copyFile(createBytesReader(SOURCE), storage, 'copy', { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [1_048_576],
    [2_097_152],
    [2_621_440],
  ]);
});

test('lets a timer run during a slow copy', async () => {
  const events: string[] = [];
  let nowMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  setTimeout(() => events.push('timer'), 0);

  await copyFile(createBytesReader(SOURCE), storage, 'copy', {
    onProgress: () => {
      nowMs += 10;
      events.push('chunk');
    },
  });
  clock.mockRestore();

  expect(events).toEqual(['chunk', 'chunk', 'timer', 'chunk']);
});

test('reads nothing when the file would not fit', async () => {
  storage.capacityByteCount = 2 * MIB;
  const reader = { ...createBytesReader(SOURCE), read: jest.fn() };

  await expect(copyFile(reader, storage, 'copy')).rejects.toThrow(
    StorageFullError,
  );
  expect(reader.read).not.toHaveBeenCalled();
});

test('removes the partial copy when storage fills up', async () => {
  const onProgress = () => {
    storage.capacityByteCount = 1.5 * MIB;
  };

  await expect(
    copyFile(createBytesReader(SOURCE), storage, 'copy', { onProgress }),
  ).rejects.toThrow(StorageFullError);
  expect(storage.files.size).toBe(0);
});

test('rejects a source that is shorter than it declared', async () => {
  const reader = { ...createBytesReader(SOURCE), byteCount: 3 * MIB };

  await expect(copyFile(reader, storage, 'copy')).rejects.toThrow(
    TruncatedFileError,
  );
});

test('rejects a copy whose stored size differs from the source', async () => {
  storage.getByteCount = async () => MIB;

  await expect(
    copyFile(createBytesReader(SOURCE), storage, 'copy'),
  ).rejects.toThrow('expected 2621440 bytes, received 1048576');
});

test('reads back text as it was written', async () => {
  await writeTextFile(storage, 'note.txt', 'Szene 3 🎬 撮影');

  expect(await readTextFile(storage, 'note.txt')).toBe('Szene 3 🎬 撮影');
});
