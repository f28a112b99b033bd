import type { PhotoLibrary } from '@/services/photo-library';

import type { MemoryFileStorage } from './memory-file-storage';

export class FakePhotoLibrary implements PhotoLibrary {
  readonly images: Uint8Array[] = [];
  isPermissionGranted = true;
  settingsOpenCount = 0;

  constructor(private readonly fileStorage: MemoryFileStorage) {}

  async requestAddPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async addImage(path: string): Promise<void> {
    if (!this.isPermissionGranted) {
      throw new Error('Unable to grant permissions');
    }
    this.images.push(this.fileStorage.getBytes(path));
  }

  async openPermissionSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
