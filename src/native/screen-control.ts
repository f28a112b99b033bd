import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { ScreenControl } from '@/services/device';
import type { Unsubscribe } from '@/services/subscription';

import { createBrightnessHold } from './brightness-hold';
import { getScreenBrightness, getScreenOrientation } from './screen-state';

const KEEP_AWAKE_TAG = 'stage';

/** Rejects only when the Android activity is gone, and its window flag with it. */
function releaseKeepAwake(): Promise<void> {
  return deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
}

function keepAwake(): Unsubscribe {
  // A tag left by a destroyed activity would stop Android from setting the flag.
  releaseKeepAwake().then(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  return releaseKeepAwake;
}

/** Call it before the first render: the splash stays until hideSplash. */
export function createNativeScreenControl(): ScreenControl {
  preventAutoHideAsync();
  return {
    hideSplash: hide,
    keepAwake,
    getOrientation: getScreenOrientation,
    getBrightness: getScreenBrightness,
    holdBrightness: createBrightnessHold(),
  };
}
