import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import type { FileStorage } from '@/services/file-storage';
import type { PhotoLibrary } from '@/services/photo-library';

const IS_WRITE_ONLY = true;

export function createNativePhotoLibrary(
  fileStorage: FileStorage,
): PhotoLibrary {
  return {
    async requestAddPermission() {
      const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
      return granted;
    },
    async addImage(path) {
      await Asset.create(fileStorage.getUri(path));
    },
    openPermissionSettings: () => Linking.openSettings(),
  };
}
