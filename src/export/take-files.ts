/** The takes directory is its own index: a file's name and last row describe it. */
import { withReader } from '@/media/file-io';
import { joinPath, TAKES_DIRECTORY } from '@/media/directories';
import { decodeLatin1 } from '@/media/media-type';
import type { FileStorage } from '@/services/file-storage';

import { formatFileTimestamp, parseFileTimestamp } from './file-timestamp';
import { getLastTimeMs } from './touch-log';

export const MAX_TAKE_COUNT = 50;

/** Holds at least two whole rows. */
const TAIL_BYTE_COUNT = 256;
const FILE_NAME_PATTERN = /^keyplate-take-(\d+)_.+\.csv$/;

export interface TakeFile {
  path: string;
  takeNumber: number;
  startedAt: Date;
}

export interface Take extends TakeFile {
  /** The time of the last row, or null when the take has none. */
  durationMs: number | null;
}

/** Newest first. */
async function listTakeFiles(storage: FileStorage): Promise<TakeFile[]> {
  const entries = await storage.listDirectory(TAKES_DIRECTORY);
  return entries
    .flatMap(({ name }) => {
      const match = FILE_NAME_PATTERN.exec(name);
      const startedAt = parseFileTimestamp(name);
      const path = joinPath(TAKES_DIRECTORY, name);
      return match && startedAt
        ? [{ path, takeNumber: Number(match[1]), startedAt }]
        : [];
    })
    .sort((first, second) => second.takeNumber - first.takeNumber);
}

function readDurationMs(
  storage: FileStorage,
  path: string,
): Promise<number | null> {
  return withReader(storage.openReader(path), async reader => {
    const offset = Math.max(0, reader.byteCount - TAIL_BYTE_COUNT);
    const tail = await reader.read(offset, TAIL_BYTE_COUNT);
    return getLastTimeMs(decodeLatin1(tail));
  });
}

/** Newest first. */
export async function listTakes(storage: FileStorage): Promise<Take[]> {
  const files = await listTakeFiles(storage);
  return Promise.all(
    files.map(async file => ({
      ...file,
      durationMs: await readDurationMs(storage, file.path),
    })),
  );
}

/** Returns the path for a new take, numbered after the newest one. */
export async function createTakePath(
  storage: FileStorage,
  startedAt: Date,
): Promise<string> {
  const [newestFile] = await listTakeFiles(storage);
  const takeNumber = String((newestFile?.takeNumber ?? 0) + 1).padStart(3, '0');
  return joinPath(
    TAKES_DIRECTORY,
    `keyplate-take-${takeNumber}_${formatFileTimestamp(startedAt)}.csv`,
  );
}

export async function removeOldTakes(storage: FileStorage): Promise<void> {
  const files = await listTakeFiles(storage);
  for (const { path } of files.slice(MAX_TAKE_COUNT)) {
    await storage.removePath(path);
  }
}
