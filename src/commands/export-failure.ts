import { getOrientation, LANDSCAPE_SIZES } from '@/export/export-size';
import { StorageFullError } from '@/media/errors';
import type { Size } from '@/setup/stage-geometry';
import { OutOfMemoryError } from '@/services/view-capture';

import type { AppInstance } from './app-instance';
import { VideoFrameError } from './capture';
import { showActionsDialog } from './dialogs';

type FailureKey = 'storageFull' | 'videoFrame' | 'unknown';

function findSmallerResolution({
  width,
  height,
}: Size): '4k' | 'hd' | undefined {
  return (['4k', 'hd'] as const).find(resolution => {
    const size = LANDSCAPE_SIZES[resolution];
    return size.width * size.height < width * height;
  });
}

async function showFailureDialog(
  app: AppInstance,
  key: FailureKey,
): Promise<void> {
  await showActionsDialog(app, {
    icon: 'warning-outline',
    title: app.i18n.t('export.failed.title'),
    message: app.i18n.t(`export.failed.${key}`),
    actions: [],
  });
}

/** Offers the next smaller standard size. */
export async function reportTooLarge(
  app: AppInstance,
  pixelSize: Size,
  cause: 'outOfMemory' | 'interrupted',
): Promise<void> {
  const { t } = app.i18n;
  const resolution = findSmallerResolution(pixelSize);
  if (!resolution) {
    return showFailureDialog(app, 'unknown');
  }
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

function getFailureKey(error: unknown): FailureKey {
  if (error instanceof StorageFullError) {
    return 'storageFull';
  }
  return error instanceof VideoFrameError ? 'videoFrame' : 'unknown';
}

export function reportExportFailure(
  app: AppInstance,
  error: unknown,
  pixelSize: Size,
): Promise<void> {
  return error instanceof OutOfMemoryError
    ? reportTooLarge(app, pixelSize, 'outOfMemory')
    : showFailureDialog(app, getFailureKey(error));
}
