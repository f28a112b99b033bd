import type { FileReader, FileStorage } from '@/services/file-storage';

import { throwIfCancelled, TruncatedFileError } from './errors';
import { assertFreeSpace } from './free-space';

export const CHUNK_BYTE_COUNT = 2 ** 20;

const TIME_SLICE_MS = 16;

export interface CopyOptions {
  signal?: AbortSignal;
  /** Called after each chunk with the total copied from this file so far. */
  onProgress?: (copiedByteCount: number) => void;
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
