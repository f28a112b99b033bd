import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ExternalFile } from '@/services/file-storage';
import type {
  MediaPicker,
  PickRequest,
  PickResult,
} from '@/services/media-picker';

import { createExternalFile } from './external-file';

function createPickResult([firstFile, ...rest]: ExternalFile[]): PickResult {
  return firstFile
    ? { status: 'picked', files: [firstFile, ...rest] }
    : { status: 'cancelled' };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

/** The system photo picker normally needs no permission, so none is asked for. */
async function pickFromLibrary(request: PickRequest): Promise<PickResult> {
  try {
    // Any `quality` below the default would re-encode and drop the alpha.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: request.content === 'video' ? 'videos' : 'images',
      allowsMultipleSelection: request.allowsMultiple ?? false,
      orderedSelection: request.allowsMultiple ?? false,
      shouldDownloadFromNetwork: true,
    });
    return createPickResult(
      (assets ?? []).map(({ uri, fileName }) =>
        createExternalFile(uri, {
          name: fileName,
          isTemporaryCopy: uri.startsWith('file:'),
        }),
      ),
    );
  } catch (error) {
    if (isPermissionError(error)) {
      return { status: 'permission_denied' };
    }
    throw error;
  }
}

async function pickFromFiles(request: PickRequest): Promise<PickResult> {
  const { assets } = await getDocumentAsync({
    // A filter goes by extension and would hide a valid file that has none.
    type: '*/*',
    multiple: request.allowsMultiple ?? false,
    // Android would copy on the main thread.
    copyToCacheDirectory: false,
  });
  // iOS hands over a copy in the app's inbox; Android, the original's URI.
  return createPickResult(
    (assets ?? []).map(({ uri, name }) =>
      createExternalFile(uri, {
        name,
        isTemporaryCopy: Platform.OS === 'ios',
      }),
    ),
  );
}

export function createNativeMediaPicker(): MediaPicker {
  return {
    pickFiles: request =>
      request.source === 'library'
        ? pickFromLibrary(request)
        : pickFromFiles(request),
  };
}
