import { getOrientation, LANDSCAPE_SIZES } from '@/export/export-size';
import { StorageFullError } from '@/media/copy-file';
import type { PixelSize } from '@/media/media-type';
import { OutOfMemoryError } from '@/services/view-capture';

import type { AppInstance } from './app-instance';
import { VideoFrameError } from './capture';
import { showActionsDialog } from './dialogs';

function isLargerThan4k({ width, height }: PixelSize): boolean {
  const uhdSize = LANDSCAPE_SIZES['4k'];
  return width * height > uhdSize.width * uhdSize.height;
}

/** Offers the next smaller standard size. */
export async function reportTooLarge(
  app: AppInstance,
  pixelSize: PixelSize,
  cause: 'outOfMemory' | 'interrupted',
): Promise<void> {
  const { t } = app.i18n;
  const resolution = isLargerThan4k(pixelSize) ? '4k' : 'hd';
  const answer = await showActionsDialog(app, {
    icon: 'warning-outline',
    title: t(`export.tooLarge.${resolution}.title`),
    message: t(`export.tooLarge.${cause}`, { ...pixelSize }),
    actions: [
      {
        id: 'switch',
        label: t(`export.tooLarge.${resolution}.action`),
        variant: 'primary',
      },
    ],
  });
  if (answer !== null) {
    app.stores.exportOptions.setState({
      resolution,
      orientation: getOrientation(pixelSize),
    });
  }
}

function getFailureKey(
  error: unknown,
): 'storageFull' | 'videoFrame' | 'unknown' {
  if (error instanceof StorageFullError) {
    return 'storageFull';
  }
  return error instanceof VideoFrameError ? 'videoFrame' : 'unknown';
}

export async function reportExportFailure(
  app: AppInstance,
  error: unknown,
  pixelSize: PixelSize,
): Promise<void> {
  if (error instanceof OutOfMemoryError) {
    return reportTooLarge(app, pixelSize, 'outOfMemory');
  }
  await showActionsDialog(app, {
    icon: 'warning-outline',
    title: app.i18n.t('export.failed.title'),
    message: app.i18n.t(`export.failed.${getFailureKey(error)}`),
    actions: [],
  });
}
