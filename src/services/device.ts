import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  /** Stays true under a system prompt or Control Center. */
  isInForeground(): boolean;
  subscribeToForeground(
    listener: (isInForeground: boolean) => void,
  ): Unsubscribe;
  /** While subscribed, Android's Back does not leave the app. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

export type ScreenOrientation =
  'portrait_up' | 'portrait_down' | 'landscape_left' | 'landscape_right';

export interface ScreenControl {
  hideSplash(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  getOrientation(): Promise<ScreenOrientation>;
  /** Resolves to the current backlight level, 0-1. */
  getBrightness(): Promise<number>;
  /**
   * Holds the backlight at `level`, 0-1, while the app is in front. Null
   * restores the user's level.
   */
  holdBrightness(level: number | null): void;
}

export interface Haptics {
  playTick(): void;
}

export interface Localization {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}
