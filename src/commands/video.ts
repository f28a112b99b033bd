/**
 * The setup holds the position of a paused video. While it plays, only the
 * player knows the position, so playback causes no store update.
 */
import type { PlaybackEvent } from '@/services/video-player';
import { clampToRange } from '@/setup/limits';
import type { VideoOverlay } from '@/setup/schema';

import type { AppInstance } from './app-instance';

export type VideoResult = 'ok' | 'no_video';

export function updateVideo(
  app: AppInstance,
  changes: Partial<VideoOverlay>,
): void {
  app.stores.setup.setState(({ video }) => ({
    video: video && { ...video, ...changes },
  }));
}

/** A video whose file is missing counts as no video. */
function runWithVideo(
  app: AppInstance,
  command: (video: VideoOverlay) => void,
): VideoResult {
  const { video } = app.stores.setup.getState();
  const { missingPaths } = app.stores.media.getState();
  if (!video || missingPaths.includes(video.fileUri)) {
    return 'no_video';
  }
  command(video);
  return 'ok';
}

export function getVideoPositionMs(app: AppInstance): number {
  const { video } = app.stores.setup.getState();
  return video?.playing
    ? clampPosition(app.services.videoPlayer.getPositionMs(), video)
    : (video?.positionMs ?? 0);
}

function clampPosition(positionMs: number, video: VideoOverlay): number {
  return clampToRange(positionMs, { min: 0, max: video.durationMs });
}

/** Hands the setup's video to the player, paused at its stored position. */
export function loadVideo(app: AppInstance): void {
  const { fileStorage, videoPlayer } = app.services;
  const { video } = app.stores.setup.getState();
  app.stores.media.setState({ hasPlaybackFailed: false });
  videoPlayer.load(
    video && fileStorage.getUri(video.fileUri),
    video?.positionMs ?? 0,
  );
  if (video?.playing) {
    updateVideo(app, { playing: false });
  }
}

/** Keeps the play state. */
export function seekVideo(app: AppInstance, positionMs: number): VideoResult {
  return runWithVideo(app, () => {
    app.services.videoPlayer.seekTo(positionMs);
    updateVideo(app, { positionMs });
  });
}

export function rewindVideo(app: AppInstance): VideoResult {
  return seekVideo(app, 0);
}

export function playVideo(app: AppInstance): VideoResult {
  return runWithVideo(app, video => {
    if (app.stores.media.getState().hasPlaybackFailed) {
      loadVideo(app);
    }
    if (!video.playing && video.positionMs >= video.durationMs) {
      rewindVideo(app);
    }
    app.services.videoPlayer.play();
    updateVideo(app, { playing: true });
  });
}

export function pauseVideo(app: AppInstance): VideoResult {
  return runWithVideo(app, video => {
    if (video.playing) {
      app.services.videoPlayer.pause();
      updateVideo(app, { playing: false, positionMs: getVideoPositionMs(app) });
    }
  });
}

export function toggleVideo(app: AppInstance): VideoResult {
  const { video } = app.stores.setup.getState();
  return video?.playing ? pauseVideo(app) : playVideo(app);
}

export function handlePlaybackEvent(
  app: AppInstance,
  event: PlaybackEvent,
): void {
  const { video } = app.stores.setup.getState();
  if (!video) {
    return;
  }
  if (event === 'ended') {
    updateVideo(app, { playing: false, positionMs: video.durationMs });
  } else if (event === 'interrupted') {
    pauseVideo(app);
  } else {
    updateVideo(app, { playing: false });
    app.stores.media.setState({ hasPlaybackFailed: true });
  }
}
