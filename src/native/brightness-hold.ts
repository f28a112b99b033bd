import {
  addBrightnessListener,
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import type { ScreenControl } from '@/services/device';

type HoldBrightness = ScreenControl['holdBrightness'];

/** iOS reports a level slightly off the one that was set. */
const LEVEL_TOLERANCE = 0.01;

/** Android overrides the level for our window only, and undoes that itself. */
function holdWindowBrightness(level: number | null): void {
  const change =
    level === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(level);
  // Rejects only when the activity is gone, and its window with it.
  change.catch(() => {});
}

/**
 * iOS has one level for the whole system. It is restored as soon as the app is
 * inactive, because an app in the background may no longer change it.
 */
function createSystemBrightnessHold(): HoldBrightness {
  let heldLevel: number | null = null;
  let userLevel: number | null = null;
  let lastChange = Promise.resolve();

  async function applyLevel(): Promise<void> {
    const level = AppState.currentState === 'active' ? heldLevel : null;
    if (level !== null) {
      userLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(level);
    } else if (userLevel !== null) {
      await setBrightnessAsync(userLevel);
      userLevel = null;
    }
  }

  function scheduleChange(): void {
    lastChange = lastChange.then(applyLevel, applyLevel);
  }

  AppState.addEventListener('change', scheduleChange);
  // Auto-brightness keeps working after a level is set.
  addBrightnessListener(({ brightness }) => {
    if (
      heldLevel !== null &&
      Math.abs(brightness - heldLevel) > LEVEL_TOLERANCE
    ) {
      scheduleChange();
    }
  });

  return level => {
    heldLevel = level;
    scheduleChange();
  };
}

export function createBrightnessHold(): HoldBrightness {
  return Platform.OS === 'ios'
    ? createSystemBrightnessHold()
    : holdWindowBrightness;
}
