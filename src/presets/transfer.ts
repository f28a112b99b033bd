import { copyFile, type CopyOptions } from '@/media/copy-file';
import { withReader } from '@/media/file-io';
import { assertFreeSpace } from '@/media/free-space';
import { createMediaPath, joinPath } from '@/media/directories';
import type { FileStorage } from '@/services/file-storage';
import { listMediaFiles } from '@/setup/media-files';
import type { Setup } from '@/setup/schema';

import { MissingMediaError } from './errors';
import { mapMediaPaths } from './schema';

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (completedByteCount: number, totalByteCount: number) => void;
}

export interface SourceFile {
  path: string;
  byteCount: number;
}

export function sumByteCounts(files: SourceFile[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

export function createCopyOptions(
  { signal, onProgress }: TransferOptions,
  totalByteCount: number,
  precedingByteCount = 0,
): CopyOptions {
  return {
    signal,
    onProgress: byteCount =>
      onProgress?.(
        Math.min(precedingByteCount + byteCount, totalByteCount),
        totalByteCount,
      ),
  };
}

/**
 * Checks that all `files` fit, then calls `transferFile` on each in turn.
 * Resolves to a function from a source path to what `transferFile` returned.
 */
export async function transferFiles<File extends SourceFile>(
  storage: FileStorage,
  files: File[],
  options: TransferOptions,
  transferFile: (file: File, copyOptions: CopyOptions) => Promise<string>,
): Promise<(sourcePath: string) => string> {
  const totalByteCount = sumByteCounts(files);
  await assertFreeSpace(storage, totalByteCount);
  const targetPaths = new Map<string, string>();
  let precedingByteCount = 0;
  for (const file of files) {
    const copyOptions = createCopyOptions(
      options,
      totalByteCount,
      precedingByteCount,
    );
    targetPaths.set(file.path, await transferFile(file, copyOptions));
    precedingByteCount += file.byteCount;
  }
  return sourcePath => targetPaths.get(sourcePath) ?? sourcePath;
}

/** Lists each file of `setup` once. Rejects with MissingMediaError. */
export async function measureMediaFiles(
  storage: FileStorage,
  setup: Setup,
): Promise<SourceFile[]> {
  const files = new Map<string, SourceFile>();
  for (const { fileUri, fileName } of listMediaFiles(setup)) {
    const byteCount = await storage.getByteCount(fileUri);
    if (byteCount === null) {
      throw new MissingMediaError(fileName);
    }
    files.set(fileUri, { path: fileUri, byteCount });
  }
  return [...files.values()];
}

/** Resolves to `setup` with paths relative to `outputDirectory`. */
export async function copyMediaFiles(
  storage: FileStorage,
  setup: Setup,
  outputDirectory: string,
  options: TransferOptions = {},
): Promise<Setup> {
  const getTargetPath = await transferFiles(
    storage,
    await measureMediaFiles(storage, setup),
    options,
    async ({ path }, copyOptions) => {
      const extension = path.slice(path.lastIndexOf('.') + 1);
      const targetPath = createMediaPath(extension);
      await withReader(storage.openReader(path), reader =>
        copyFile(
          reader,
          storage,
          joinPath(outputDirectory, targetPath),
          copyOptions,
        ),
      );
      return targetPath;
    },
  );
  return mapMediaPaths(setup, getTargetPath);
}
