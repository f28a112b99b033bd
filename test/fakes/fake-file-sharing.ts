import type { FileSharing } from '@/services/file-sharing';

import type { MemoryFileStorage } from './memory-file-storage';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeFileSharing implements FileSharing {
  /** Each file as it was when its share sheet opened. */
  readonly sharedFiles: SharedFile[] = [];
  /** Set to make `shareFile` reject, as it does while another sheet is open. */
  error: Error | null = null;

  constructor(private readonly fileStorage: MemoryFileStorage) {}

  async shareFile(path: string, mimeType: string): Promise<void> {
    if (this.error) {
      throw this.error;
    }
    this.sharedFiles.push({
      name: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      bytes: this.fileStorage.getBytes(path),
    });
  }
}
