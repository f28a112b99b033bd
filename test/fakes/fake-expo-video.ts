/** A double of the expo-video module, for the adapters in `src/native/`. */
import { EventEmitter } from 'node:events';

import type { PlayerError, VideoPlayerStatus, VideoRange } from 'expo-video';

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
  status: VideoPlayerStatus = 'idle';
  loop = false;
  isReleased = false;
  private loadCount = 0;

  /** Like iOS, it starts on its source later, which cancels an earlier load. */
  constructor(uri: string | null) {
    super();
    void Promise.resolve().then(() => this.replaceAsync(uri));
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  setPlaying(isPlaying: boolean): void {
    if (this.playing !== isPlaying) {
      this.playing = isPlaying;
      this.emit('playingChange', { isPlaying });
    }
  }

  setStatus(status: VideoPlayerStatus, error?: PlayerError): void {
    this.status = status;
    this.emit('statusChange', { status, error });
  }

  /**
   * The old file stays until the new one has loaded. Neither a cancelled load
   * nor a bad file rejects: the latter changes the status afterward.
   */
  async replaceAsync(uri: string | null): Promise<void> {
    const loadNumber = ++this.loadCount;
    if (uri !== null) {
      await Promise.resolve();
    }
    if (loadNumber === this.loadCount) {
      this.uri = uri;
      this.currentTime = 0;
      void Promise.resolve().then(() => this.emitLoadEvent(uri));
    }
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
      this.setStatus('readyToPlay');
      this.emit('sourceLoad', {
        videoSource: { uri },
        duration: 2.5,
        availableVideoTracks: [
          { ...CLIPS[uri], size: { width: 1920, height: 1080 } },
        ],
      });
    } else {
      this.setStatus('error', { message: 'Source error' });
    }
  }
}

let latestPlayer = new FakeExpoPlayer(null);

export function getLatestPlayer(): FakeExpoPlayer {
  return latestPlayer;
}

export function createVideoPlayer(uri: string | null): FakeExpoPlayer {
  latestPlayer = new FakeExpoPlayer(uri);
  return latestPlayer;
}

export const VideoView = 'VideoView';
