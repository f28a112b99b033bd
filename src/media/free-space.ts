import type { FileStorage } from '@/services/file-storage';

import { StorageFullError } from './errors';

/** Left free, so that a copy never stops the settings from being saved. */
const RESERVED_BYTE_COUNT = 16 * 2 ** 20;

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
