import type {
  ExternalFile,
  FileReader,
  FileStorage,
} from '@/services/file-storage';
import type { MediaDecoder } from '@/services/media-decoder';
import type { MediaFile, VideoOverlay } from '@/setup/schema';

import { withReader } from './file-io';
import {
  CancelledError,
  StorageFullError,
  throwIfCancelled,
  TruncatedFileError,
} from './errors';
import {
  createMediaPath,
  createTemporaryDirectoryPath,
  joinPath,
} from './directories';
import { isFileComplete } from './file-integrity';
import {
  detectMediaType,
  getPngSize,
  HEADER_BYTE_COUNT,
  IMAGE_TYPES,
  MAX_IMAGE_PIXEL_COUNT,
  VIDEO_TYPES,
  type MediaType,
} from './media-type';
import { transferExternalFile } from './transfer-external-file';
import { type Size } from '@/setup/stage-geometry';

type RefusalReason =
  | 'empty'
  | 'not_png'
  | 'not_image'
  | 'not_video'
  | 'truncated'
  | 'too_many_pixels'
  | 'unsupported_image'
  | 'unsupported_codec';

export type ImportFailure =
  | { reason: RefusalReason | 'unreadable' }
  | { reason: 'storage_full'; shortfallByteCount: number };

export type ImportResult<Media> =
  | { status: 'imported'; media: Media }
  | { status: 'failed'; failure: ImportFailure }
  | { status: 'cancelled' };

export interface ImportContext {
  fileStorage: FileStorage;
  mediaDecoder: MediaDecoder;
  signal?: AbortSignal;
  onProgress?: (copiedByteCount: number, totalByteCount: number) => void;
}

export type VideoFile = MediaFile &
  Pick<VideoOverlay, 'format' | 'byteCount' | 'durationMs' | 'isHdr'>;

interface CopiedFile<Type> {
  uri: string;
  type: Type;
  byteCount: number;
}

/** What an import accepts, and how it learns the copy's properties. */
interface ImportRules<Type extends MediaType, Details> {
  acceptedTypes: readonly Type[];
  wrongTypeReason: RefusalReason;
  inspectCopy(decoder: MediaDecoder, copy: CopiedFile<Type>): Promise<Details>;
}

class RefusalError extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`media file refused: ${reason}`);
  }
}

function refuseFile(reason: RefusalReason): never {
  throw new RefusalError(reason);
}

function assertPixelCount(size: Size | null): void {
  if (size && size.width * size.height > MAX_IMAGE_PIXEL_COUNT) {
    refuseFile('too_many_pixels');
  }
}

async function inspectImage(
  decoder: MediaDecoder,
  { uri }: CopiedFile<MediaType>,
): Promise<Size> {
  const { width, height } = await decoder
    .getImageSize(uri)
    .catch(() => refuseFile('unsupported_image'));
  assertPixelCount({ width, height });
  return { width, height };
}

/** Refuses a wrong or damaged file before any of it is copied. */
async function validateSource<Type extends MediaType>(
  reader: FileReader,
  rules: ImportRules<Type, unknown>,
): Promise<Type> {
  if (reader.byteCount === 0) {
    refuseFile('empty');
  }
  const header = await reader.read(0, HEADER_BYTE_COUNT);
  const detectedType = detectMediaType(header);
  const type =
    rules.acceptedTypes.find(accepted => accepted === detectedType) ??
    refuseFile(rules.wrongTypeReason);
  assertPixelCount(getPngSize(header));
  if (!(await isFileComplete(reader, type))) {
    refuseFile('truncated');
  }
  return type;
}

function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof StorageFullError) {
    const { shortfallByteCount } = error;
    return { reason: 'storage_full', shortfallByteCount };
  }
  if (error instanceof TruncatedFileError) {
    return { reason: 'truncated' };
  }
  return {
    reason: error instanceof RefusalError ? error.reason : 'unreadable',
  };
}

/**
 * The one path by which media enters the app. The copy stays under `tmp/` until
 * it has decoded, so a failure or a kill leaves nothing in `media/`.
 */
async function importFile<Type extends MediaType, Details extends Size>(
  { fileStorage, mediaDecoder, signal, onProgress }: ImportContext,
  file: ExternalFile,
  rules: ImportRules<Type, Details>,
): Promise<ImportResult<MediaFile & Details>> {
  const temporaryDirectory = createTemporaryDirectoryPath();
  try {
    const media = await withReader(file.openReader(), async reader => {
      const { byteCount } = reader;
      const type = await validateSource(reader, rules);
      // The iOS player chooses its parser by the extension.
      const copyPath = joinPath(temporaryDirectory, `import.${type}`);
      await transferExternalFile(file, reader, fileStorage, copyPath, {
        signal,
        onProgress: copiedByteCount => onProgress?.(copiedByteCount, byteCount),
      });
      const uri = fileStorage.getUri(copyPath);
      const details = await rules.inspectCopy(mediaDecoder, {
        uri,
        type,
        byteCount,
      });
      throwIfCancelled(signal);
      const fileUri = createMediaPath(type);
      await fileStorage.moveFile(copyPath, fileUri);
      return { ...details, fileUri, fileName: file.name };
    });
    return { status: 'imported', media };
  } catch (error) {
    return error instanceof CancelledError
      ? { status: 'cancelled' }
      : { status: 'failed', failure: getImportFailure(error) };
  } finally {
    // Whatever survives is removed at the next launch or by the system.
    await Promise.allSettled([
      fileStorage.removePath(temporaryDirectory),
      file.release(),
    ]);
  }
}

export function importBackgroundFile(
  context: ImportContext,
  file: ExternalFile,
): Promise<ImportResult<MediaFile>> {
  return importFile(context, file, {
    acceptedTypes: IMAGE_TYPES,
    wrongTypeReason: 'not_image',
    inspectCopy: inspectImage,
  });
}

export function importOverlayFile(
  context: ImportContext,
  file: ExternalFile,
): Promise<ImportResult<MediaFile>> {
  return importFile(context, file, {
    acceptedTypes: ['png'],
    wrongTypeReason: 'not_png',
    inspectCopy: inspectImage,
  });
}

export function importVideoFile(
  context: ImportContext,
  file: ExternalFile,
): Promise<ImportResult<VideoFile>> {
  return importFile(context, file, {
    acceptedTypes: VIDEO_TYPES,
    wrongTypeReason: 'not_video',
    inspectCopy: async (decoder, { uri, type, byteCount }) => ({
      ...(await decoder
        .probeVideo(uri)
        .catch(() => refuseFile('unsupported_codec'))),
      format: type,
      byteCount,
    }),
  });
}
