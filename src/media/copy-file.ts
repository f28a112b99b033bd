import type { FileReader, FileStorage } from '@/services/file-storage';

export const CHUNK_BYTE_COUNT = 2 ** 20;

/** Left free, so that a copy never stops the settings from being saved. */
const RESERVED_BYTE_COUNT = 16 * 2 ** 20;

const TIME_SLICE_MS = 16;

export class CancelledError extends Error {
  constructor() {
    super('operation was cancelled through its AbortSignal');
  }
}

export class StorageFullError extends Error {
  constructor(
    readonly requiredByteCount: number,
    readonly freeByteCount: number,
  ) {
    super(`required ${requiredByteCount} bytes, ${freeByteCount} are free`);
  }
}

export class TruncatedFileError extends Error {
  constructor(expectedByteCount: number, actualByteCount: number | null) {
    super(`expected ${expectedByteCount} bytes, received ${actualByteCount}`);
  }
}

export interface CopyOptions {
  signal?: AbortSignal;
  /** Called after each chunk with the total copied from this file so far. */
  onProgress?: (copiedByteCount: number) => void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}

export function assertByteCountFits(
  byteCount: number,
  freeByteCount: number,
): void {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  if (freeByteCount < requiredByteCount) {
    throw new StorageFullError(requiredByteCount, freeByteCount);
  }
}

/** Rejects with StorageFullError unless `byteCount` more bytes fit. */
export async function assertFreeSpace(
  storage: FileStorage,
  byteCount: number,
): Promise<void> {
  assertByteCountFits(byteCount, await storage.getFreeByteCount());
}

/**
 * Reads and writes block the JavaScript thread on a phone. The returned
 * function yields to the event loop once a time slice is used up: a timer can
 * take a whole frame, so yielding after every chunk would cap the throughput.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
  };
}

/**
 * Writes the chunks that `produceChunks` passes to `writeChunk`, yielding
 * between them, and verifies the stored size. On any failure the file is
 * removed; a full volume rejects with StorageFullError.
 */
export async function writeFileInChunks(
  storage: FileStorage,
  targetPath: string,
  produceChunks: (
    writeChunk: (chunk: Uint8Array) => Promise<void>,
  ) => Promise<void>,
  { signal, onProgress }: CopyOptions = {},
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  let writtenByteCount = 0;
  try {
    const writer = await storage.openWriter(targetPath);
    try {
      await produceChunks(async chunk => {
        throwIfCancelled(signal);
        await writer.write(chunk).catch(async (error: unknown) => {
          // The platforms word this error differently, so measure instead.
          await assertFreeSpace(storage, chunk.length);
          throw error;
        });
        writtenByteCount += chunk.length;
        onProgress?.(writtenByteCount);
        await yieldIfDue();
      });
    } finally {
      await writer.close();
    }
    throwIfCancelled(signal);
    const storedByteCount = await storage.getByteCount(targetPath);
    if (storedByteCount !== writtenByteCount) {
      throw new TruncatedFileError(writtenByteCount, storedByteCount);
    }
  } catch (error) {
    await storage.removePath(targetPath);
    throw error;
  }
}

/** Copies all of `reader`, which the caller closes, in constant memory. */
export async function copyFile(
  reader: FileReader,
  storage: FileStorage,
  targetPath: string,
  options?: CopyOptions,
): Promise<void> {
  const { byteCount } = reader;
  await assertFreeSpace(storage, byteCount);
  await writeFileInChunks(
    storage,
    targetPath,
    async writeChunk => {
      for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
        const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
        const chunk = await reader.read(offset, length);
        if (chunk.length < length) {
          throw new TruncatedFileError(byteCount, offset + chunk.length);
        }
        await writeChunk(chunk);
      }
    },
    options,
  );
}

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
