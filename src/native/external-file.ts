import { File, Paths } from 'expo-file-system';

import { assertByteCountFits } from '@/media/free-space';
import { TruncatedFileError } from '@/media/errors';
import type { ExternalFile, FileReader } from '@/services/file-storage';
import { createId } from '@/setup/id';

import { openFileReader } from './file-reader';

export interface ExternalFileOptions {
  /** Defaults to the last segment of the URI. */
  name?: string | null;
  /** Whether the URI is a copy made for this app, which `release` deletes. */
  isTemporaryCopy: boolean;
}

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Only a document URI backed by a regular file can be read at an offset. */
function openSeekableReader(file: File): FileReader | null {
  try {
    const reader = openFileReader(file);
    if (reader.byteCount > 0) {
      return reader;
    }
    void reader.close();
    return null;
  } catch {
    return null;
  }
}

async function copyToCache(source: File, cacheFile: File): Promise<void> {
  const expectedByteCount = source.size;
  assertByteCountFits(expectedByteCount, Paths.availableDiskSpace);
  await source.copy(cacheFile, { overwrite: true });
  // A provider that streams through a pipe can end early without an error.
  if (cacheFile.size < expectedByteCount) {
    throw new TruncatedFileError(expectedByteCount, cacheFile.size);
  }
}

/** Takes a URI, because `move` retargets the File object that it is called on. */
async function moveFileToUri(
  sourceUri: string,
  targetUri: string,
): Promise<void> {
  const target = new File(targetUri);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(target);
}

/** Wraps a `file://` or `content://` URI. */
export function createExternalFile(
  uri: string,
  { name, isTemporaryCopy }: ExternalFileOptions,
): ExternalFile {
  const file = new File(uri);
  const cacheFile = new File(Paths.cache, `external-${createId()}`);
  return {
    name: name ?? file.name,
    async openReader() {
      if (!uri.startsWith('content:')) {
        return openFileReader(file);
      }
      const reader = openSeekableReader(file);
      if (reader) {
        return reader;
      }
      await copyToCache(file, cacheFile);
      return openFileReader(cacheFile);
    },
    moveToUri: isTemporaryCopy
      ? targetUri => moveFileToUri(uri, targetUri)
      : undefined,
    async release() {
      deleteIfPresent(cacheFile);
      if (isTemporaryCopy) {
        deleteIfPresent(file);
      }
    },
  };
}
