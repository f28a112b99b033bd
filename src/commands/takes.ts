import { PixelRatio } from 'react-native';

import { createBufferedTextWriter } from '@/export/buffered-text-writer';
import { getPixelSize } from '@/export/export-viewport';
import {
  createTakePath,
  listTakes,
  removeOldTakes,
  type Take,
} from '@/export/take-files';
import {
  formatTouchRow,
  TOUCH_LOG_HEADER,
  type TouchSample,
} from '@/export/touch-log';

import type { AppInstance } from './app-instance';
import { showActionsDialog } from './dialogs';
import { showToast } from './toasts';

type WarningKey = 'writeFailed' | 'readFailed' | 'shareFailed' | 'deleteFailed';

function showWarning(app: AppInstance, key: WarningKey): void {
  showToast(app, { tone: 'warning', text: app.i18n.t(`takes.${key}`) });
}

function isRecordingTake(app: AppInstance): boolean {
  return app.stores.takes.getState().recording !== null;
}

/** Lists the stored takes, after `pendingClose` has completed the newest. */
export function loadTakes(
  app: AppInstance,
  pendingClose?: Promise<void>,
): Promise<void> {
  const { fileStorage } = app.services;
  return app.takeQueue
    .run(async () => {
      await pendingClose;
      await removeOldTakes(fileStorage);
      app.stores.takes.setState({ takes: await listTakes(fileStorage) });
    })
    .catch(() => showWarning(app, 'readFailed'));
}

/** Touches count from this call on. Does nothing while a take is recording. */
export function startTake(app: AppInstance): void {
  if (isRecordingTake(app)) {
    return;
  }
  const { fileStorage } = app.services;
  const startedAt = new Date();
  const startTimeMs = performance.now();
  const pendingFile = app.takeQueue.run(async () =>
    fileStorage.openWriter(await createTakePath(fileStorage, startedAt)),
  );
  const writer = createBufferedTextWriter(pendingFile, () => {
    if (app.stores.takes.getState().recording?.writer === writer) {
      stopTake(app);
    }
    showWarning(app, 'writeFailed');
  });
  writer.append(TOUCH_LOG_HEADER);
  app.stores.takes.setState({ recording: { startedAt, startTimeMs, writer } });
}

/** Does nothing unless a take is recording. */
export function stopTake(app: AppInstance): void {
  const { recording } = app.stores.takes.getState();
  if (recording) {
    app.stores.takes.setState({ recording: null });
    void loadTakes(app, recording.writer.close());
  }
}

/** Changes no store, so a recording renders nothing. */
export function recordTouch(app: AppInstance, sample: TouchSample): void {
  const { recording } = app.stores.takes.getState();
  const { stageViewport } = app.stores.capture.getState();
  if (!recording || !stageViewport) {
    return;
  }
  const pixelRatio = PixelRatio.get();
  const screen = {
    pixelSize: getPixelSize(stageViewport, pixelRatio),
    pixelRatio,
  };
  const timeMs = performance.now() - recording.startTimeMs;
  recording.writer.append(formatTouchRow(timeMs, sample, screen));
}

export function shareTake(app: AppInstance, take: Take): Promise<void> {
  return app.services.fileSharing
    .shareFile(take.path, 'text/csv')
    .catch(() => showWarning(app, 'shareFailed'));
}

export async function confirmDeleteTake(
  app: AppInstance,
  take: Take,
): Promise<void> {
  const { t } = app.i18n;
  const answer = await showActionsDialog(app, {
    icon: 'trash-outline',
    title: t('takes.deleteTitle', { number: take.takeNumber }),
    message: t('takes.deleteMessage'),
    actions: [
      { id: 'delete', label: t('takes.deleteConfirm'), variant: 'danger' },
    ],
  });
  if (answer === null) {
    return;
  }
  await app.takeQueue
    .run(async () => {
      await app.services.fileStorage.removePath(take.path);
      app.stores.takes.setState(({ takes }) => ({
        takes: takes.filter(({ path }) => path !== take.path),
      }));
    })
    .catch(() => showWarning(app, 'deleteFailed'));
}
