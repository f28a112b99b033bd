import type { ComponentType } from 'react';

import type { Unsubscribe } from './subscription';

/**
 * `ended` is never sent while looping. `interrupted` is a pause by the system,
 * as for a call or unplugged headphones. After each, the player is paused.
 */
export type PlaybackEvent = 'ended' | 'interrupted' | 'failed';

/** The app's one player. Calls made while a file loads apply once it has. */
export interface VideoPlayer {
  /** The bare picture, filling its parent. Mount at most one. */
  Surface: ComponentType;
  /** Shows `uri` paused at `positionMs`. Null frees the current file. */
  load(uri: string | null, positionMs: number): void;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  setLoop(isLooping: boolean): void;
  setMuted(isMuted: boolean): void;
  getPositionMs(): number;
  subscribeToPlayback(listener: (event: PlaybackEvent) => void): Unsubscribe;
}
