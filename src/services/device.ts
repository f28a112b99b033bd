import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToForeground(
    listener: (isInForeground: boolean) => void,
  ): Unsubscribe;
}

export interface ScreenControl {
  hideSplash(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Resolves to the current backlight level, 0-1. */
  getBrightness(): Promise<number>;
  /** Holds the backlight at `level`, 0-1. Null restores the user's level. */
  holdBrightness(level: number | null): void;
}

export interface Haptics {
  playTick(): void;
}

export interface Localization {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}
