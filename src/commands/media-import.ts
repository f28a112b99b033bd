import type {
  ImportContext,
  ImportFailure,
  ImportResult,
} from '@/media/import-media';
import type { ExternalFile } from '@/services/file-storage';
import type { PickRequest, PickResult } from '@/services/media-picker';
import type { MenuTab } from '@/stores/ui';

import type { AppInstance } from './app-instance';
import { removeUnreferencedFiles } from './cleanup';
import { runFileTask, type FileTaskControls } from './file-task';

export interface RefusedFile {
  name: string;
  failure: ImportFailure;
}

export type ImportOutcome =
  | { status: 'finished'; refusedFiles: RefusedFile[] }
  | { status: 'cancelled' }
  | { status: 'permission_denied' | 'pick_failed' };

interface MediaImport<Media> {
  request: PickRequest;
  /** The tab that shows the progress. */
  tab: MenuTab;
  importFile: (
    context: ImportContext,
    file: ExternalFile,
  ) => Promise<ImportResult<Media>>;
  /** Puts an imported file into the setup. */
  applyMedia: (media: Media) => void;
}

function releaseFiles(files: ExternalFile[]): Promise<unknown> {
  return Promise.allSettled(files.map(file => file.release()));
}

/** The system cannot be told to stop preparing a file, so a late one is released. */
function pickUntilCancelled(
  app: AppInstance,
  request: PickRequest,
  signal: AbortSignal,
): Promise<PickResult> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve({ status: 'cancelled' }));
    app.services.mediaPicker.pickFiles(request).then(result => {
      if (signal.aborted && result.status === 'picked') {
        void releaseFiles(result.files);
      }
      resolve(result);
    }, reject);
  });
}

/** A refused file does not stop the others; a cancellation does. */
async function importFiles<Media>(
  app: AppInstance,
  { importFile, applyMedia }: MediaImport<Media>,
  files: ExternalFile[],
  { signal, reportProgress, setTitle }: FileTaskControls,
): Promise<ImportOutcome> {
  const { fileStorage, mediaDecoder } = app.services;
  const context = {
    fileStorage,
    mediaDecoder,
    signal,
    onProgress: reportProgress,
  };
  const refusedFiles: RefusedFile[] = [];
  for (const [index, file] of files.entries()) {
    const { name } = file;
    setTitle(
      files.length === 1
        ? app.i18n.t('media.importing', { name })
        : app.i18n.t('media.importingSeveral', {
            position: index + 1,
            total: files.length,
          }),
    );
    const result = await importFile(context, file);
    if (result.status === 'imported') {
      applyMedia(result.media);
    } else if (result.status === 'failed') {
      refusedFiles.push({ name, failure: result.failure });
    }
    if (signal.aborted) {
      await releaseFiles(files.slice(index + 1));
      return { status: 'cancelled' };
    }
  }
  return { status: 'finished', refusedFiles };
}

/** Opens the picker and imports its files, then removes any that they replaced. */
export async function pickAndImport<Media>(
  app: AppInstance,
  mediaImport: MediaImport<Media>,
): Promise<ImportOutcome> {
  const { request, tab } = mediaImport;
  const title = app.i18n.t('media.waiting');
  const outcome = await runFileTask<ImportOutcome>(
    app,
    { tab, title },
    async controls => {
      const pick = await pickUntilCancelled(
        app,
        request,
        controls.signal,
      ).catch(() => ({ status: 'pick_failed' }) as const);
      return pick.status === 'picked'
        ? importFiles(app, mediaImport, pick.files, controls)
        : pick;
    },
  );
  if (outcome.status === 'finished') {
    await removeUnreferencedFiles(app);
  }
  return outcome;
}
