import type { FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';

import { writeFileInChunks } from '@/media/copy-file';
import { withReader } from '@/media/file-io';
import { createMediaPath, joinPath } from '@/media/directories';
import { isFileComplete } from '@/media/file-integrity';
import {
  detectMediaType,
  getPngSize,
  HEADER_BYTE_COUNT,
  isVideoType,
  MAX_IMAGE_PIXEL_COUNT,
  type MediaType,
} from '@/media/media-type';
import { type Size } from '@/setup/stage-geometry';
import type { FileReader, FileStorage } from '@/services/file-storage';

import { readArchiveEntries, readEntry } from './archive-entries';
import { UnreadablePresetError } from './errors';
import {
  listManifestPaths,
  mapManifestPaths,
  parseManifest,
  THUMBNAIL_FILE_NAME,
  type PresetManifest,
} from './schema';
import { transferFiles, type TransferOptions } from './transfer';

const MAX_MANIFEST_BYTE_COUNT = 5 * 2 ** 20;

async function readManifest(entry: FileEntry): Promise<PresetManifest> {
  if (entry.uncompressedSize > MAX_MANIFEST_BYTE_COUNT) {
    throw new UnreadablePresetError(
      `preset.json must be at most ${MAX_MANIFEST_BYTE_COUNT} bytes, received ${entry.uncompressedSize}`,
    );
  }
  const decoder = new TextDecoder();
  let text = '';
  await readEntry(entry, async chunk => {
    text += decoder.decode(chunk, { stream: true });
  });
  return parseManifest(text);
}

function isWithinPixelLimit({ width, height }: Size): boolean {
  return width * height <= MAX_IMAGE_PIXEL_COUNT;
}

/** Whether every use that `manifest` makes of `path` accepts this file. */
function isAcceptedHeader(
  { setup, thumbnailUri }: PresetManifest,
  path: string,
  header: Uint8Array,
): boolean {
  const { background, overlays, video } = setup;
  const isVideo = isVideoType(detectMediaType(header));
  const pngSize = getPngSize(header);
  const results: boolean[] = [];
  if (path === thumbnailUri || overlays.some(item => item.fileUri === path)) {
    results.push(pngSize !== null && isWithinPixelLimit(pngSize));
  }
  if (path === background?.fileUri) {
    results.push(!isVideo && isWithinPixelLimit(pngSize ?? background));
  }
  if (path === video?.fileUri) {
    results.push(isVideo);
  }
  return results.every(Boolean);
}

/** Resolves to the type of the file extracted for `path`, if it is valid. */
async function validateMedia(
  reader: FileReader,
  manifest: PresetManifest,
  path: string,
): Promise<MediaType> {
  const header = await reader.read(0, HEADER_BYTE_COUNT);
  const type = detectMediaType(header);
  if (
    type &&
    isAcceptedHeader(manifest, path, header) &&
    (await isFileComplete(reader, type))
  ) {
    return type;
  }
  throw new UnreadablePresetError(
    `${path} is truncated, too large or of the wrong type: ${type}`,
  );
}

/**
 * Streams the files that a .gspreset's preset.json refers to into
 * `outputDirectory`, under generated names, and resolves to the manifest with
 * paths relative to it. The caller removes `outputDirectory`, on failure too.
 */
export async function extractArchive(
  reader: FileReader,
  storage: FileStorage,
  outputDirectory: string,
  options: TransferOptions = {},
): Promise<PresetManifest> {
  const entries = await readArchiveEntries(reader);
  const manifest = await readManifest(entries.manifest);
  if (manifest.thumbnailUri && !entries.findEntry(manifest.thumbnailUri)) {
    manifest.thumbnailUri = null;
  }
  const files = listManifestPaths(manifest).map(path => {
    const entry = entries.findEntry(path);
    if (!entry) {
      throw new UnreadablePresetError(`archive has no entry for ${path}`);
    }
    return { path, entry, byteCount: entry.uncompressedSize };
  });

  const partialPath = joinPath(outputDirectory, 'entry.partial');
  const getTargetPath = await transferFiles(
    storage,
    files,
    options,
    async ({ path, entry }, copyOptions) => {
      await writeFileInChunks(
        storage,
        partialPath,
        writeChunk => readEntry(entry, writeChunk),
        copyOptions,
      );
      const type = await withReader(storage.openReader(partialPath), file =>
        validateMedia(file, manifest, path),
      );
      const targetPath =
        path === manifest.thumbnailUri
          ? THUMBNAIL_FILE_NAME
          : createMediaPath(type);
      await storage.moveFile(
        partialPath,
        joinPath(outputDirectory, targetPath),
      );
      return targetPath;
    },
  );
  return mapManifestPaths(manifest, getTargetPath);
}
