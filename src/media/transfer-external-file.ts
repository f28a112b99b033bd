import type {
  ExternalFile,
  FileReader,
  FileStorage,
} from '@/services/file-storage';

import { copyFile, type CopyOptions } from './copy-file';
import { StorageFullError } from './errors';
import { assertFreeSpace } from './free-space';

/**
 * Copies `file` through its open `reader`. A picker's temporary copy that does
 * not fit a second time is moved instead, provided that the reserve is free.
 */
export async function transferExternalFile(
  file: ExternalFile,
  reader: FileReader,
  storage: FileStorage,
  targetPath: string,
  options?: CopyOptions,
): Promise<void> {
  try {
    await copyFile(reader, storage, targetPath, options);
  } catch (error) {
    if (!(error instanceof StorageFullError) || !file.moveToUri) {
      throw error;
    }
    await assertFreeSpace(storage, 0);
    await file.moveToUri(storage.getUri(targetPath)).catch(() => {
      // Freeing storage is still the remedy, so that error is the one reported.
      throw error;
    });
  }
}
