import { orientSize, type ExportOrientation } from '@/export/export-size';
import { formatFileTimestamp } from '@/export/file-timestamp';
import { joinPath, TEMPORARY_DIRECTORY } from '@/media/directories';
import type { Size } from '@/setup/stage-geometry';

import type { AppInstance } from './app-instance';
import { captureStage } from './capture';
import { showActionsDialog } from './dialogs';
import { reportExportFailure } from './export-failure';
import { showToast } from './toasts';

/** Holds at most one PNG: each export starts by removing the previous one. */
const EXPORT_DIRECTORY = joinPath(TEMPORARY_DIRECTORY, 'export');

export interface ExportFormat {
  pixelSize: Size;
  hasSafeArea: boolean;
}

export function setExportOrientation(
  app: AppInstance,
  orientation: ExportOrientation,
): void {
  app.stores.exportOptions.setState(({ resolution, customSize }) =>
    resolution === 'custom'
      ? { customSize: orientSize(customSize, orientation) }
      : { orientation },
  );
}

export function setCustomExportEdge(
  app: AppInstance,
  edge: keyof Size,
  length: number,
): void {
  app.stores.exportOptions.setState(({ customSize }) => ({
    customSize: { ...customSize, [edge]: length },
  }));
}

/** iOS kills an app that runs out of memory, so this is stored at once. */
async function storeRunningExport(
  app: AppInstance,
  pixelSize: Size | null,
): Promise<void> {
  app.stores.runningExport.setState({ pixelSize });
  await app.persistence.flush();
}

/** Resolves to the PNG's path. */
async function renderPng(
  app: AppInstance,
  format: ExportFormat,
): Promise<string> {
  const { width, height } = format.pixelSize;
  const setup = app.stores.setup.getState();
  const targetPath = joinPath(
    EXPORT_DIRECTORY,
    `keyplate-${width}x${height}_${formatFileTimestamp(new Date())}.png`,
  );
  await storeRunningExport(app, format.pixelSize);
  try {
    await app.services.fileStorage.removePath(EXPORT_DIRECTORY);
    await captureStage(app, { ...format, setup, targetPath });
    return targetPath;
  } finally {
    await storeRunningExport(app, null);
  }
}

/** Runs one export at a time and reports its failure. */
async function runExport(
  app: AppInstance,
  format: ExportFormat,
  task: () => Promise<void>,
): Promise<void> {
  const { exportStatus } = app.stores;
  if (exportStatus.getState().isBusy) {
    return;
  }
  exportStatus.setState({ isBusy: true });
  try {
    await task();
  } catch (error) {
    void reportExportFailure(app, error, format.pixelSize);
  } finally {
    exportStatus.setState({ isBusy: false });
  }
}

export function sharePng(
  app: AppInstance,
  format: ExportFormat,
): Promise<void> {
  const { fileSharing, fileStorage } = app.services;
  return runExport(app, format, async () => {
    const path = await renderPng(app, format);
    // With the Menu closed, the Stage may be on camera again.
    if (app.stores.ui.getState().isMenuOpen) {
      // Not awaited: on iOS a sheet that fails to open never settles.
      fileSharing
        .shareFile(path, 'image/png')
        .catch(error => reportExportFailure(app, error, format.pixelSize));
    } else {
      await fileStorage.removePath(EXPORT_DIRECTORY);
    }
  });
}

async function offerPhotosAlternatives(
  app: AppInstance,
  format: ExportFormat,
): Promise<void> {
  const { t } = app.i18n;
  const answer = await showActionsDialog(app, {
    icon: 'images-outline',
    title: t('export.photosDenied.title'),
    message: t('export.photosDenied.message'),
    actions: [
      {
        id: 'share',
        label: t('export.photosDenied.share'),
        variant: 'primary',
      },
      {
        id: 'settings',
        label: t('export.photosDenied.settings'),
        variant: 'secondary',
      },
    ],
  });
  if (answer === 'share') {
    await sharePng(app, format);
  } else if (answer === 'settings') {
    await app.services.photoLibrary.openPermissionSettings();
  }
}

export function savePngToPhotos(
  app: AppInstance,
  format: ExportFormat,
): Promise<void> {
  const { fileStorage, photoLibrary } = app.services;
  return runExport(app, format, async () => {
    if (!(await photoLibrary.requestAddPermission())) {
      void offerPhotosAlternatives(app, format);
      return;
    }
    try {
      await photoLibrary.addImage(await renderPng(app, format));
    } finally {
      await fileStorage.removePath(EXPORT_DIRECTORY);
    }
    showToast(app, { tone: 'success', text: app.i18n.t('export.saved') });
  });
}
