import type { FileStorage } from '@/services/file-storage';
import type { PhotoLibrary } from '@/services/photo-library';

import { downloadFile } from './file-sharing';

/** A download stands in for Photos. `?photos=denied` refuses the permission. */
export function createBrowserPhotoLibrary(
  fileStorage: FileStorage,
): PhotoLibrary {
  let isGranted =
    new URLSearchParams(location.search).get('photos') !== 'denied';
  return {
    requestAddPermission: async () => isGranted,
    addImage: path => downloadFile(fileStorage, path),
    async openPermissionSettings() {
      isGranted = true;
    },
  };
}
