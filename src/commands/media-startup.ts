import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';
import { listMediaFiles } from '@/setup/media-files';
import type { MediaFile, Setup, VideoOverlay } from '@/setup/schema';

import type { AppInstance } from './app-instance';
import { showToast } from './toasts';
import { handlePlaybackEvent, loadVideo, pauseVideo } from './video';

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

function syncPlayer(
  app: AppInstance,
  video: VideoOverlay | null,
  previous: VideoOverlay | null,
): void {
  const { videoPlayer } = app.services;
  if (video && video.loop !== previous?.loop) {
    videoPlayer.setLoop(video.loop);
  }
  if (video && video.muted !== previous?.muted) {
    videoPlayer.setMuted(video.muted);
  }
  if (video?.fileUri !== previous?.fileUri) {
    loadVideo(app);
  } else if (
    video &&
    !video.playing &&
    (previous?.playing || video.positionMs !== previous?.positionMs)
  ) {
    // A replaced setup can hold the file that is already loaded.
    videoPlayer.pause();
    if (videoPlayer.getPositionMs() !== video.positionMs) {
      videoPlayer.seekTo(video.positionMs);
    }
  }
}

/** Keeps the player and the list of missing files in step with the setup. */
export function startMedia(app: AppInstance): Unsubscribe {
  const { lifecycle, videoPlayer } = app.services;
  const initialSetup = app.stores.setup.getState();
  syncPlayer(app, initialSetup.video, null);
  void checkForMissingFiles(app, listMediaFiles(initialSetup));

  return combineSubscriptions([
    app.stores.setup.subscribe((setup, previous) => {
      syncPlayer(app, setup.video, previous.video);
      const addedFiles = listAddedFiles(setup, previous);
      if (addedFiles.length > 0) {
        void checkForMissingFiles(app, addedFiles);
      }
    }),
    videoPlayer.subscribeToPlayback(event => handlePlaybackEvent(app, event)),
    lifecycle.subscribeToForeground(isInForeground => {
      if (!isInForeground && app.stores.setup.getState().video?.playing) {
        pauseVideo(app);
        void app.persistence.flush();
      }
    }),
  ]);
}
