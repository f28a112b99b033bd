import type { Unsubscribe } from './subscription';

export interface KeyCombination {
  /** `Tab`, `Space`, `Backspace`, `Escape` or a lowercase letter. */
  key: string;
  /** Whether Command or Control is held. */
  hasCommandModifier: boolean;
}

export interface KeyPress extends KeyCombination {
  isRepeat: boolean;
}

export interface HardwareInput {
  /**
   * Captured keys are consumed and reported, also while a text input has
   * focus. Every other key takes its usual path.
   */
  setCapturedKeys(combinations: KeyCombination[]): void;
  subscribeToKeys(listener: (press: KeyPress) => void): Unsubscribe;
  subscribeToShiftClick(listener: () => void): Unsubscribe;
  /** Whether a mouse or trackpad is connected. */
  hasPointer(): boolean;
}
