import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Unsubscribe } from '@/services/subscription';
import type { PlaybackEvent, VideoPlayer } from '@/services/video-player';

/** Time passes only through `advanceBy`. */
export class FakeVideoPlayer implements VideoPlayer {
  uri: string | null = null;
  positionMs = 0;
  /** The length of the `clip.mp4` fixture. */
  durationMs = 6000;
  isPlaying = false;
  isLooping = false;
  isMuted = false;
  private readonly listeners = new Set<(event: PlaybackEvent) => void>();

  Surface(): ReactElement {
    return <View testID="video-surface" />;
  }

  load(uri: string | null, positionMs: number): void {
    this.uri = uri;
    this.positionMs = positionMs;
    this.isPlaying = false;
  }

  /** Like the phones' players, it does not restart by itself at the end. */
  play(): void {
    this.isPlaying = this.uri !== null && this.positionMs < this.durationMs;
  }

  pause(): void {
    this.isPlaying = false;
  }

  seekTo(positionMs: number): void {
    this.positionMs = positionMs;
  }

  setLoop(isLooping: boolean): void {
    this.isLooping = isLooping;
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
  }

  getPositionMs(): number {
    return this.positionMs;
  }

  subscribeToPlayback(listener: (event: PlaybackEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  advanceBy(elapsedMs: number): void {
    if (!this.isPlaying) {
      return;
    }
    this.positionMs += elapsedMs;
    if (this.isLooping) {
      this.positionMs %= this.durationMs;
    } else if (this.positionMs >= this.durationMs) {
      this.positionMs = this.durationMs;
      this.stopWithEvent('ended');
    }
  }

  stopWithEvent(event: PlaybackEvent): void {
    this.isPlaying = false;
    this.listeners.forEach(listener => listener(event));
  }
}
