import { FakeExternalFile } from '../../test/fakes/fake-media-picker';
import { MemoryFileStorage } from '../../test/fakes/memory-file-storage';
import { StorageFullError } from './errors';
import { transferExternalFile } from './transfer-external-file';

const MIB = 2 ** 20;

/** Transfers a 2 MiB file, which is a temporary copy if it has `moveToUri`. */
async function transferFile(freeByteCount: number, moveToUri?: jest.Mock) {
  const storage = new MemoryFileStorage();
  storage.capacityByteCount = freeByteCount;
  const file = Object.assign(
    new FakeExternalFile('clip.mp4', new Uint8Array(2 * MIB)),
    { moveToUri },
  );
  await transferExternalFile(
    file,
    await file.openReader(),
    storage,
    'tmp/a.mp4',
  );
  return storage;
}

test('copies a temporary copy that fits a second time', async () => {
  const storage = await transferFile(18 * MIB, jest.fn());

  expect(await storage.getByteCount('tmp/a.mp4')).toBe(2 * MIB);
});

test('moves a temporary copy that does not fit a second time', async () => {
  const moveToUri = jest.fn(async () => {});

  await transferFile(17 * MIB, moveToUri);

  expect(moveToUri.mock.calls).toEqual([['file:///app/tmp/a.mp4']]);
});

test('refuses an original that does not fit', async () => {
  await expect(transferFile(17 * MIB)).rejects.toThrow(StorageFullError);
});

test('refuses a temporary copy that has used up the reserve', async () => {
  await expect(transferFile(15 * MIB, jest.fn())).rejects.toThrow(
    StorageFullError,
  );
});

test('reports full storage when the move fails', async () => {
  const moveToUri = jest.fn().mockRejectedValue(new Error('permission denied'));

  await expect(transferFile(17 * MIB, moveToUri)).rejects.toThrow(
    StorageFullError,
  );
});
