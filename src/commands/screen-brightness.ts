import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';

import type { AppInstance } from './app-instance';

/** Holds the backlight at the chosen level, or else at its level on locking. */
export function startBrightnessHold(app: AppInstance): Unsubscribe {
  const { screenControl } = app.services;
  const { preferences, ui } = app.stores;
  let levelAtLock: number | null = null;

  function applyLevel(): void {
    const { isBrightnessHeld, heldBrightness } = preferences.getState();
    const lockedLevel = ui.getState().isLocked ? levelAtLock : null;
    screenControl.holdBrightness(
      isBrightnessHeld ? heldBrightness / 100 : lockedLevel,
    );
  }

  async function handleLockChange(isLocked: boolean): Promise<void> {
    levelAtLock = isLocked ? await screenControl.getBrightness() : null;
    applyLevel();
  }

  applyLevel();
  return combineSubscriptions([
    preferences.subscribe(applyLevel),
    ui.subscribe(({ isLocked }, previous) => {
      if (isLocked !== previous.isLocked) {
        handleLockChange(isLocked);
      }
    }),
    () => screenControl.holdBrightness(null),
  ]);
}
