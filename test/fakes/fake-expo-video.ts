/** A double of the expo-video module, for the adapters in `src/native/`. */
import { EventEmitter } from 'node:events';

import type { VideoRange } from 'expo-video';

interface FakeClip {
  isSupported: boolean;
  videoRange: VideoRange;
}

/** Each is 2.5 s long and coded as 1920x1080 with a quarter turn. */
const CLIPS: Record<string, FakeClip> = {
  'file:///sdr.mov': { isSupported: true, videoRange: 'sdr' },
  'file:///hlg.mov': { isSupported: true, videoRange: 'hlg' },
  'file:///prores.mov': { isSupported: false, videoRange: 'sdr' },
};

class FakeExpoPlayer extends EventEmitter {
  uri: string | null = null;
  currentTime = 0;
  playing = false;
  loop = false;
  isReleased = false;

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  /** A bad file does not reject: it changes the status afterward. */
  async replaceAsync(uri: string | null): Promise<void> {
    await Promise.resolve();
    this.uri = uri;
    this.currentTime = 0;
    void Promise.resolve().then(() => this.emitLoadEvent(uri));
  }

  async generateThumbnailsAsync(times: number[]): Promise<object[]> {
    return times.map(requestedTime => ({
      requestedTime,
      width: 1080,
      height: 1920,
      release: () => {},
    }));
  }

  release(): void {
    this.isReleased = true;
  }

  private emitLoadEvent(uri: string | null): void {
    if (uri === null) {
      // ExoPlayer enters its ended state when its playlist is emptied.
      this.emit('playToEnd');
    } else if (CLIPS[uri]) {
      this.emit('sourceLoad', {
        videoSource: { uri },
        duration: 2.5,
        availableVideoTracks: [
          { ...CLIPS[uri], size: { width: 1920, height: 1080 } },
        ],
      });
    } else {
      this.emit('statusChange', {
        status: 'error',
        error: { message: 'Source error' },
      });
    }
  }
}

let latestPlayer = new FakeExpoPlayer();

export function getLatestPlayer(): FakeExpoPlayer {
  return latestPlayer;
}

export function createVideoPlayer(): FakeExpoPlayer {
  latestPlayer = new FakeExpoPlayer();
  return latestPlayer;
}

export const VideoView = 'VideoView';
