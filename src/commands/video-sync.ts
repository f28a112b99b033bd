import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';
import type { VideoOverlay } from '@/setup/schema';

import type { AppInstance } from './app-instance';
import { handlePlaybackEvent, loadVideo, pauseVideo } from './video';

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

/** Keeps the player and the setup's video synchronized. */
export function startVideoSync(app: AppInstance): Unsubscribe {
  const { lifecycle, videoPlayer } = app.services;
  syncPlayer(app, app.stores.setup.getState().video, null);

  return combineSubscriptions([
    app.stores.setup.subscribe((setup, previous) =>
      syncPlayer(app, setup.video, previous.video),
    ),
    videoPlayer.subscribeToPlayback(event => handlePlaybackEvent(app, event)),
    lifecycle.subscribeToForeground(isInForeground => {
      if (!isInForeground && app.stores.setup.getState().video?.playing) {
        pauseVideo(app);
        void app.persistence.flush();
      }
    }),
  ]);
}
