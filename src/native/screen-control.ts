import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { ScreenControl } from '@/services/device';

import { createBrightnessHold } from './brightness-hold';
import { getScreenBrightness, getScreenOrientation } from './screen-state';

const KEEP_AWAKE_TAG = 'stage';

/** Call it before the first render: the splash stays until hideSplash. */
export function createNativeScreenControl(): ScreenControl {
  preventAutoHideAsync();
  return {
    hideSplash: hide,
    keepAwake() {
      activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      // Rejects only when the Android activity is gone, and its flag with it.
      return () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
    },
    getOrientation: getScreenOrientation,
    getBrightness: getScreenBrightness,
    holdBrightness: createBrightnessHold(),
  };
}
