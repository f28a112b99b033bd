import type { VideoOverlay } from '@/setup/schema';

import { CLIP_VIDEO } from '../../test/fixtures/media/setups';
import { launchApp } from '../../test/support/launch-app';
import { createServicesWithMedia } from '../../test/support/media';
import { replaceSetup } from './replace-setup';
import {
  updateVideo,
  getVideoPositionMs,
  pauseVideo,
  playVideo,
  rewindVideo,
  seekVideo,
  toggleVideo,
} from './video';

async function launchWithVideo(video: Partial<VideoOverlay> = {}) {
  const launched = await launchApp({
    services: createServicesWithMedia('clip.mp4', 'hdr.mp4'),
    setup: { video: { ...CLIP_VIDEO, ...video } },
  });
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...launched,
    player: launched.services.videoPlayer,
    getStoredVideo: () => launched.app.stores.setup.getState().video,
  };
}

async function launchAndPlay(elapsedMs: number, video?: Partial<VideoOverlay>) {
  const launched = await launchWithVideo(video);
  playVideo(launched.app);
  launched.player.advanceBy(elapsedMs);
  return launched;
}

beforeEach(() => jest.useFakeTimers());

test.each([playVideo, pauseVideo, toggleVideo, rewindVideo])(
  '%p reports that there is no video',
  async command => {
    const { app } = await launchApp();

    expect(command(app)).toBe('no_video');
  },
);

test('treats a missing file as no video', async () => {
  const { app } = await launchWithVideo({ fileUri: 'media/absent.mp4' });

  expect(playVideo(app)).toBe('no_video');
});

test('launches paused at the stored position, even after a kill during playback', async () => {
  const { player, getStoredVideo } = await launchWithVideo({
    playing: true,
    positionMs: 2500,
    loop: true,
  });

  expect(player).toMatchObject({
    uri: 'file:///app/media/clip.mp4',
    positionMs: 2500,
    isPlaying: false,
    isLooping: true,
    isMuted: true,
  });
  expect(getStoredVideo()?.playing).toBe(false);
});

test('reads the position from the player during playback and stores none', async () => {
  const { app, getStoredVideo } = await launchAndPlay(1200);

  expect(getVideoPositionMs(app)).toBe(1200);
  expect(getStoredVideo()?.positionMs).toBe(0);
});

test('stores the position on pause', async () => {
  const { app, getStoredVideo } = await launchAndPlay(1200);

  toggleVideo(app);

  expect(getStoredVideo()).toMatchObject({ playing: false, positionMs: 1200 });
});

test('keeps playing through a rewind', async () => {
  const { app, player } = await launchAndPlay(1200);

  rewindVideo(app);

  expect(player).toMatchObject({ isPlaying: true, positionMs: 0 });
});

test('stays paused through a seek', async () => {
  const { app, player } = await launchWithVideo();

  seekVideo(app, 3000);

  expect(player).toMatchObject({ isPlaying: false, positionMs: 3000 });
});

test('holds the last frame at the end', async () => {
  const { player, getStoredVideo } = await launchAndPlay(7000);

  expect(player.positionMs).toBe(6000);
  expect(getStoredVideo()).toMatchObject({ playing: false, positionMs: 6000 });
});

test('plays from 0 after the end', async () => {
  const { app, player } = await launchAndPlay(7000);

  playVideo(app);

  expect(player).toMatchObject({ isPlaying: true, positionMs: 0 });
});

test('changes loop, mute and size without disturbing playback', async () => {
  const { app, player } = await launchAndPlay(1200);

  updateVideo(app, { loop: true, muted: false, sizePct: 80 });

  expect(player).toMatchObject({
    isPlaying: true,
    positionMs: 1200,
    isLooping: true,
    isMuted: false,
  });
});

test('stays paused after a stay in the background', async () => {
  const { services, player } = await launchAndPlay(1200);

  services.lifecycle.setForeground(false);
  services.lifecycle.setForeground(true);

  expect(player.isPlaying).toBe(false);
});

test('saves the position at once in the background', async () => {
  const { services, forceQuit } = await launchAndPlay(1200);

  services.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  const relaunched = await launchApp({ services: forceQuit() });
  expect(relaunched.services.videoPlayer.positionMs).toBe(1200);
});

test.each([
  ['media/clip.mp4', 0],
  ['media/clip.mp4', 500],
  ['media/hdr.mp4', 500],
])('pauses a replaced setup’s %s at %d ms', async (fileUri, positionMs) => {
  const { app, player } = await launchAndPlay(1200);

  replaceSetup(app, {
    ...app.stores.setup.getState(),
    video: { ...CLIP_VIDEO, fileUri, positionMs, playing: true },
  });

  expect(player).toMatchObject({
    uri: `file:///app/${fileUri}`,
    positionMs,
    isPlaying: false,
  });
});

test('frees the player when the new setup has no video', async () => {
  const { app, player } = await launchAndPlay(1200);

  replaceSetup(app, { ...app.stores.setup.getState(), video: null });

  expect(player).toMatchObject({ uri: null, isPlaying: false });
});

test('reloads the file on the first Play after a playback failure', async () => {
  const { app, player } = await launchAndPlay(1200);
  player.stopWithEvent('failed');
  player.uri = null;

  toggleVideo(app);

  expect(player).toMatchObject({
    uri: 'file:///app/media/clip.mp4',
    isPlaying: true,
  });
});

test('resumes on the first toggle after the system paused the video', async () => {
  const { app, player } = await launchAndPlay(1200);
  player.stopWithEvent('interrupted');

  toggleVideo(app);

  expect(player).toMatchObject({ isPlaying: true, positionMs: 1200 });
});
