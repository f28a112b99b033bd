import { importVideoFile, type VideoFile } from '@/media/import-media';
import { createVideoOverlay } from '@/media/placement';
import type { PickSource } from '@/services/media-picker';
import type { Size } from '@/setup/stage-geometry';

import type { AppInstance } from './app-instance';
import { removeUnreferencedFiles } from './cleanup';
import { pickAndImport, type ImportOutcome } from './media-import';

/** The replacement for a missing file takes over its placement and settings. */
function applyVideoFile(
  app: AppInstance,
  file: VideoFile,
  stageSize: Size,
): void {
  const { missingPaths } = app.stores.media.getState();
  app.stores.setup.setState(({ video }) => ({
    video:
      video && missingPaths.includes(video.fileUri)
        ? { ...video, ...file, playing: false, positionMs: 0 }
        : createVideoOverlay(file, stageSize),
  }));
}

/** `stageSize` is in physical pixels. */
export function importVideo(
  app: AppInstance,
  source: PickSource,
  stageSize: Size,
): Promise<ImportOutcome> {
  return pickAndImport(app, {
    request: { source, content: 'video' },
    tab: 'video',
    importFile: importVideoFile,
    applyMedia: file => applyVideoFile(app, file, stageSize),
  });
}

export function removeVideo(app: AppInstance): Promise<void> {
  app.stores.setup.setState({ video: null });
  return removeUnreferencedFiles(app);
}
