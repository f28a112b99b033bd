import type { FileReader, FileStorage } from '@/services/file-storage';

import { writeFileInChunks } from './copy-file';

/** Runs `consumeReader` on the reader being opened, then closes it. */
export async function withReader<Result>(
  pendingReader: Promise<FileReader>,
  consumeReader: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await pendingReader;
  try {
    return await consumeReader(reader);
  } finally {
    await reader.close();
  }
}

/** For small files only: the whole content is held in memory. */
export function readBytesFile(
  storage: FileStorage,
  path: string,
): Promise<Uint8Array> {
  return withReader(storage.openReader(path), reader =>
    reader.read(0, reader.byteCount),
  );
}

export function writeBytesFile(
  storage: FileStorage,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  return writeFileInChunks(storage, path, writeChunk => writeChunk(bytes));
}

export async function readTextFile(
  storage: FileStorage,
  path: string,
): Promise<string> {
  return new TextDecoder().decode(await readBytesFile(storage, path));
}

export function writeTextFile(
  storage: FileStorage,
  path: string,
  text: string,
): Promise<void> {
  return writeBytesFile(storage, path, new TextEncoder().encode(text));
}
