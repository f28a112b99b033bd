import { render, screen } from '@testing-library/react-native';

import { getLatestPlayer } from '../../test/fakes/fake-expo-video';
import { createNativeVideoPlayer } from './video-player';

jest.mock('expo-video', () =>
  jest.requireActual('../../test/fakes/fake-expo-video'),
);

const waitForLoad = () => new Promise(resolve => setTimeout(resolve, 0));

async function createLoadedPlayer() {
  const player = createNativeVideoPlayer();
  const listener = jest.fn();
  player.subscribeToPlayback(listener);
  player.load('file:///sdr.mov', 1500);
  await waitForLoad();
  return { player, listener, expoPlayer: getLatestPlayer() };
}

test('draws no controls and no system buttons', () => {
  const { Surface } = createNativeVideoPlayer();

  render(<Surface />);

  expect(screen.root.props).toMatchObject({
    nativeControls: false,
    allowsVideoFrameAnalysis: false,
    surfaceType: 'textureView',
  });
});

test('stays on this screen and leaves other audio playing', () => {
  createNativeVideoPlayer();

  expect(getLatestPlayer()).toMatchObject({
    allowsExternalPlayback: false,
    audioMixingMode: 'mixWithOthers',
  });
});

test('loads a file paused at its position', async () => {
  const { expoPlayer } = await createLoadedPlayer();

  expect(expoPlayer).toMatchObject({ currentTime: 1.5, playing: false });
});

test('loads a file requested in the tick that created the player', async () => {
  const { expoPlayer } = await createLoadedPlayer();

  expect(expoPlayer.uri).toBe('file:///sdr.mov');
});

test('removes the old file before the new one has loaded', async () => {
  const { player, expoPlayer } = await createLoadedPlayer();

  player.load('file:///hlg.mov', 0);

  expect(expoPlayer.uri).toBeNull();
});

test('never loads a file that was unloaded in the same tick', async () => {
  const { player, expoPlayer } = await createLoadedPlayer();

  player.load('file:///hlg.mov', 0);
  player.load(null, 0);
  await waitForLoad();

  expect(expoPlayer.uri).toBeNull();
});

test('repeats a seek that the player dropped during a load', async () => {
  const { expoPlayer } = await createLoadedPlayer();

  expoPlayer.currentTime = 0;
  expoPlayer.emit('sourceLoad');

  expect(expoPlayer.currentTime).toBe(1.5);
});

test('applies a seek and a play that arrive during a load', async () => {
  const { player, expoPlayer } = await createLoadedPlayer();

  player.load('file:///hlg.mov', 0);
  player.seekTo(700);
  player.play();
  await waitForLoad();

  expect(expoPlayer).toMatchObject({ currentTime: 0.7, playing: true });
});

test('drops the play of a load that another replaced', async () => {
  const { player, expoPlayer } = await createLoadedPlayer();

  player.load('file:///hlg.mov', 0);
  player.play();
  player.load('file:///sdr.mov', 200);
  await waitForLoad();

  expect(expoPlayer).toMatchObject({ currentTime: 0.2, playing: false });
});

test('reports the new file’s position while it loads', async () => {
  const { player } = await createLoadedPlayer();

  player.load('file:///hlg.mov', 300);

  expect(player.getPositionMs()).toBe(300);
});

test('pauses and reports the end of the video', async () => {
  const { player, listener, expoPlayer } = await createLoadedPlayer();
  player.play();

  expoPlayer.emit('playToEnd');

  expect(listener.mock.calls).toEqual([['ended']]);
  expect(expoPlayer.playing).toBe(false);
});

test('reports no end when a loop turns over', async () => {
  const { player, listener, expoPlayer } = await createLoadedPlayer();
  player.setLoop(true);

  expoPlayer.emit('playToEnd');

  expect(listener).not.toHaveBeenCalled();
});

test('reports no end when the file is unloaded', async () => {
  const { player, listener } = await createLoadedPlayer();

  player.load(null, 0);
  await waitForLoad();

  expect(listener).not.toHaveBeenCalled();
});

test('reports a file that fails to load', async () => {
  const { player, listener } = await createLoadedPlayer();

  player.load('file:///absent.mov', 0);
  await waitForLoad();

  expect(listener.mock.calls).toEqual([['failed']]);
});

describe('when playback stops', () => {
  async function createPlayingPlayer() {
    const loaded = await createLoadedPlayer();
    jest.useFakeTimers();
    loaded.player.play();
    return loaded;
  }

  afterEach(() => jest.useRealTimers());

  test('reports a pause by the system', async () => {
    const { listener, expoPlayer } = await createPlayingPlayer();

    expoPlayer.setPlaying(false);
    jest.advanceTimersByTime(500);

    expect(listener.mock.calls).toEqual([['interrupted']]);
  });

  test('reports nothing for a short gap, as at a seek or a loop turn', async () => {
    const { listener, expoPlayer } = await createPlayingPlayer();

    expoPlayer.setPlaying(false);
    jest.advanceTimersByTime(400);
    expoPlayer.setPlaying(true);
    jest.runAllTimers();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing for a long stall', async () => {
    const { listener, expoPlayer } = await createPlayingPlayer();

    expoPlayer.setStatus('loading');
    expoPlayer.setPlaying(false);
    jest.runAllTimers();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports only the end at the end of the video', async () => {
    const { listener, expoPlayer } = await createPlayingPlayer();

    expoPlayer.setPlaying(false);
    expoPlayer.emit('playToEnd');
    jest.runAllTimers();

    expect(listener.mock.calls).toEqual([['ended']]);
  });

  test('reports nothing for a load', async () => {
    const { player, listener } = await createPlayingPlayer();

    player.load('file:///hlg.mov', 0);
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });

  test('starts no timer for a requested pause', async () => {
    const { player } = await createPlayingPlayer();

    player.pause();

    expect(jest.getTimerCount()).toBe(0);
  });
});
