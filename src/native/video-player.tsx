import { createVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PlaybackEvent, VideoPlayer } from '@/services/video-player';

interface PendingLoad {
  positionMs: number;
  shouldPlay: boolean;
}

/** Longer than the gap in playback at a seek or at the turn of a loop. */
const INTERRUPTION_DELAY_MS = 500;

export function createNativeVideoPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  player.allowsExternalPlayback = false;
  player.audioMixingMode = 'mixWithOthers';

  const listeners = new Set<(event: PlaybackEvent) => void>();
  let hasSource = false;
  let isLooping = false;
  let seekTargetSeconds = 0;
  let isPlayRequested = false;
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;
  /** Until `replaceAsync` resolves, a seek or play would reach the old file. */
  let pendingLoad: PendingLoad | null = null;

  function startPlayback(): void {
    isPlayRequested = true;
    clearTimeout(interruptionTimer);
    player.play();
  }

  function pausePlayback(): void {
    isPlayRequested = false;
    clearTimeout(interruptionTimer);
    player.pause();
  }

  function stopWithEvent(event: PlaybackEvent): void {
    // Android would otherwise resume by itself at the next seek.
    pausePlayback();
    listeners.forEach(listener => listener(event));
  }

  /** A stalled player has the status `loading`, and resumes by itself. */
  function checkForInterruption(): void {
    if (!player.playing && player.status === 'readyToPlay') {
      stopWithEvent('interrupted');
    }
  }

  /**
   * Empties the player first, because iOS shows the old file until the new one
   * has loaded. The wait also lets a new iOS player finish its own initial
   * clearing, which cancels any load in progress.
   */
  async function replaceSource(
    uri: string | null,
    currentLoad: PendingLoad,
  ): Promise<void> {
    await player.replaceAsync(null);
    if (uri !== null && pendingLoad === currentLoad) {
      await player.replaceAsync(uri);
    }
  }

  function seekPlayer(positionMs: number): void {
    seekTargetSeconds = positionMs / 1000;
    player.currentTime = seekTargetSeconds;
  }

  async function load(uri: string | null, positionMs: number): Promise<void> {
    const currentLoad = { positionMs, shouldPlay: false };
    pendingLoad = currentLoad;
    hasSource = uri !== null;
    pausePlayback();
    const isLoaded = await replaceSource(uri, currentLoad).then(
      () => true,
      () => false,
    );
    if (pendingLoad !== currentLoad) {
      return;
    }
    pendingLoad = null;
    if (!isLoaded) {
      stopWithEvent('failed');
      return;
    }
    seekPlayer(currentLoad.positionMs);
    if (currentLoad.shouldPlay) {
      startPlayback();
    }
  }

  // iOS can resolve `replaceAsync` before it has the file, and drop the seek.
  player.addListener('sourceLoad', () => {
    if (!pendingLoad && player.currentTime < seekTargetSeconds) {
      player.currentTime = seekTargetSeconds;
    }
  });
  // It also fires at each turn of a loop, and on Android for an empty player.
  player.addListener('playToEnd', () => {
    if (hasSource && !pendingLoad && !isLooping) {
      stopWithEvent('ended');
    }
  });
  player.addListener('playingChange', ({ isPlaying }) => {
    clearTimeout(interruptionTimer);
    if (isPlayRequested && !isPlaying) {
      interruptionTimer = setTimeout(
        checkForInterruption,
        INTERRUPTION_DELAY_MS,
      );
    }
  });
  player.addListener('statusChange', ({ status }) => {
    clearTimeout(interruptionTimer);
    if (status === 'error') {
      stopWithEvent('failed');
    }
  });

  function Surface(): ReactElement {
    return (
      <VideoView
        player={player}
        style={StyleSheet.absoluteFill}
        contentFit="fill"
        nativeControls={false}
        // iOS would add a Live Text button to a paused frame.
        allowsVideoFrameAnalysis={false}
        // A SurfaceView ignores the order and opacity of the other layers.
        surfaceType="textureView"
      />
    );
  }

  return {
    Surface,
    load: (uri, positionMs) => void load(uri, positionMs),
    play() {
      if (pendingLoad) {
        pendingLoad.shouldPlay = true;
      } else {
        startPlayback();
      }
    },
    pause() {
      if (pendingLoad) {
        pendingLoad.shouldPlay = false;
      } else {
        pausePlayback();
      }
    },
    seekTo(positionMs) {
      if (pendingLoad) {
        pendingLoad.positionMs = positionMs;
      } else {
        seekPlayer(positionMs);
      }
    },
    setLoop(value) {
      isLooping = value;
      player.loop = value;
    },
    setMuted(isMuted) {
      player.muted = isMuted;
    },
    getPositionMs: () =>
      pendingLoad?.positionMs ?? Math.round(player.currentTime * 1000),
    subscribeToPlayback(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
