import { writeTextFile } from '@/media/file-io';

import { MemoryFileStorage } from '../../test/fakes/memory-file-storage';
import { createTakePath, listTakes, removeOldTakes } from './take-files';
import { TOUCH_LOG_HEADER } from './touch-log';

const STARTED_AT = new Date(2027, 0, 11, 14, 2, 9);

async function createStorageWithTakes(takeCount: number, rows = '') {
  const storage = new MemoryFileStorage();
  for (let index = 0; index < takeCount; index += 1) {
    const path = await createTakePath(storage, STARTED_AT);
    await writeTextFile(storage, path, TOUCH_LOG_HEADER + rows);
  }
  return storage;
}

it('names a take by its number and local start time', async () => {
  const storage = await createStorageWithTakes(2);

  expect(await createTakePath(storage, STARTED_AT)).toBe(
    'takes/keyplate-take-003_2027-01-11_14-02-09.csv',
  );
});

it('describes a take from its file alone', async () => {
  const rows = `${'1,0,move,5,5,0,0,1170,2532\n'.repeat(100)}4200.5,0,up,5,5,0,0,1170,2532\n`;
  const storage = await createStorageWithTakes(1, rows);

  expect(await listTakes(storage)).toMatchObject([
    { takeNumber: 1, startedAt: STARTED_AT, durationMs: 4200.5 },
  ]);
});

it('does not list other files as takes', async () => {
  const storage = new MemoryFileStorage();
  await writeTextFile(storage, 'takes/.DS_Store', '');

  expect(await listTakes(storage)).toEqual([]);
});

it('keeps the newest 50 takes', async () => {
  const storage = await createStorageWithTakes(52);

  await removeOldTakes(storage);

  const takes = await listTakes(storage);
  expect([takes[0]?.takeNumber, takes.at(-1)?.takeNumber]).toEqual([52, 3]);
});
