import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { FileSharing } from '@/services/file-sharing';
import type { FileStorage } from '@/services/file-storage';

export function createNativeFileSharing(fileStorage: FileStorage): FileSharing {
  return {
    shareFile(path, mimeType) {
      const { width, height } = Dimensions.get('window');
      return shareAsync(fileStorage.getUri(path), {
        mimeType,
        // iPadOS shows the sheet as a popover that points at this rectangle.
        anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
      });
    },
  };
}
