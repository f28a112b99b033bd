import { FileMode, type File } from 'expo-file-system';

import type { FileReader } from '@/services/file-storage';

const MAX_READ_ATTEMPT_COUNT = 3;

/**
 * For a content URI, expo-file-system keeps no reference to Android's
 * ParcelFileDescriptor, whose finalizer can close the handle in the middle of a
 * long copy. A failed read is therefore retried on a new handle.
 */
export function openFileReader(file: File): FileReader {
  let handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: handle.size ?? 0,
    async read(offset, length) {
      for (let attemptCount = 1; ; attemptCount += 1) {
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } catch (error) {
          if (attemptCount === MAX_READ_ATTEMPT_COUNT) {
            throw error;
          }
          handle.close();
          handle = file.open(FileMode.ReadOnly);
        }
      }
    },
    close: async () => handle.close(),
  };
}
