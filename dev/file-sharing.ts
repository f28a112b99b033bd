import { getBaseName } from '@/media/directories';
import type { FileSharing } from '@/services/file-sharing';
import type { FileStorage } from '@/services/file-storage';

export async function downloadFile(
  fileStorage: FileStorage,
  path: string,
): Promise<void> {
  if ((await fileStorage.getByteCount(path)) === null) {
    throw new Error(`file does not exist: ${path}`);
  }
  const link = document.createElement('a');
  link.href = fileStorage.getUri(path);
  link.download = getBaseName(path);
  link.click();
}

/** A download stands in for the share sheet. */
export function createBrowserFileSharing(
  fileStorage: FileStorage,
): FileSharing {
  return { shareFile: path => downloadFile(fileStorage, path) };
}
