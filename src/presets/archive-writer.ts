import { writeFileInChunks } from '@/media/copy-file';
import { withReader } from '@/media/file-io';
import { assertFreeSpace } from '@/media/free-space';
import { getBaseName, joinPath, MEDIA_DIRECTORY } from '@/media/directories';
import type { FileStorage } from '@/services/file-storage';

import {
  MANIFEST_FILE_NAME,
  mapManifestPaths,
  serializeManifest,
  THUMBNAIL_FILE_NAME,
  type PresetManifest,
} from './schema';
import {
  createCopyOptions,
  measureMediaFiles,
  sumByteCounts,
  type SourceFile,
  type TransferOptions,
} from './transfer';
import { RandomAccessReader, Uint8ArrayReader, ZipWriter } from './zip';

/** Resolves to null without a thumbnail, which an archive does not need. */
async function measureThumbnail(
  storage: FileStorage,
  path: string | null,
): Promise<SourceFile | null> {
  const byteCount = path && (await storage.getByteCount(path));
  return path && byteCount ? { path, byteCount } : null;
}

/** Streams `preset` to the .gspreset `targetPath`; a failure leaves no file. */
export async function writeArchive(
  storage: FileStorage,
  preset: PresetManifest,
  targetPath: string,
  options: TransferOptions = {},
): Promise<void> {
  const thumbnail = await measureThumbnail(storage, preset.thumbnailUri);
  const mediaFiles = await measureMediaFiles(storage, preset.setup);
  const files = thumbnail ? [thumbnail, ...mediaFiles] : mediaFiles;
  const getEntryName = (path: string): string =>
    path === thumbnail?.path
      ? THUMBNAIL_FILE_NAME
      : joinPath(MEDIA_DIRECTORY, getBaseName(path));
  const manifest = mapManifestPaths(
    { ...preset, thumbnailUri: thumbnail?.path ?? null },
    getEntryName,
  );
  const manifestBytes = new TextEncoder().encode(serializeManifest(manifest));
  const totalByteCount = manifestBytes.length + sumByteCounts(files);
  await assertFreeSpace(storage, totalByteCount);

  await writeFileInChunks(
    storage,
    targetPath,
    async writeChunk => {
      // Level 0 stores the entries: media is compressed already.
      const archive = new ZipWriter(new WritableStream({ write: writeChunk }), {
        level: 0,
      });
      await archive.add(
        MANIFEST_FILE_NAME,
        new Uint8ArrayReader(manifestBytes),
      );
      for (const { path } of files) {
        await withReader(storage.openReader(path), reader =>
          archive.add(getEntryName(path), new RandomAccessReader(reader)),
        );
      }
      await archive.close();
    },
    createCopyOptions(options, totalByteCount),
  );
}
