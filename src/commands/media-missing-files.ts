import type { Unsubscribe } from '@/services/subscription';
import { listMediaFiles } from '@/setup/media-files';
import type { MediaFile, Setup } from '@/setup/schema';

import type { AppInstance } from './app-instance';
import { showToast } from './toasts';

async function checkForMissingFiles(
  app: AppInstance,
  files: MediaFile[],
): Promise<void> {
  const missingFiles: MediaFile[] = [];
  for (const file of files) {
    const byteCount = await app.services.fileStorage
      .getByteCount(file.fileUri)
      .catch(() => null);
    if (!byteCount) {
      missingFiles.push(file);
    }
  }
  const checkedPaths = new Set(files.map(file => file.fileUri));
  app.stores.media.setState(({ missingPaths }) => ({
    missingPaths: [
      ...missingPaths.filter(path => !checkedPaths.has(path)),
      ...missingFiles.map(file => file.fileUri),
    ],
  }));
  const [firstFile] = missingFiles;
  if (firstFile) {
    const text =
      missingFiles.length === 1
        ? app.i18n.t('media.missingOne', { name: firstFile.fileName })
        : app.i18n.t('media.missingSeveral');
    showToast(app, { tone: 'warning', text });
  }
}

function listAddedFiles(setup: Setup, previous: Setup): MediaFile[] {
  if (
    setup.background === previous.background &&
    setup.overlays === previous.overlays &&
    setup.video === previous.video
  ) {
    return [];
  }
  const knownPaths = new Set(
    listMediaFiles(previous).map(file => file.fileUri),
  );
  return listMediaFiles(setup).filter(file => !knownPaths.has(file.fileUri));
}

/** Checks the setup's files at launch, and each file that enters it later. */
export function startMissingFileCheck(app: AppInstance): Unsubscribe {
  void checkForMissingFiles(app, listMediaFiles(app.stores.setup.getState()));
  return app.stores.setup.subscribe((setup, previous) => {
    const addedFiles = listAddedFiles(setup, previous);
    if (addedFiles.length > 0) {
      void checkForMissingFiles(app, addedFiles);
    }
  });
}
