import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { ScreenOrientation } from '@/services/device';

import { useApp, usePreferences, useUi } from './app-context';

const STACK_ORIENTATIONS = {
  // On Android, 'all' would ignore the user's rotation lock.
  automatic: Platform.OS === 'android' ? 'default' : 'all',
  portrait: 'portrait',
  landscape: 'landscape',
} as const;

type StackOrientation =
  | ScreenOrientation
  | (typeof STACK_ORIENTATIONS)[keyof typeof STACK_ORIENTATIONS];

/** The native stack's `orientation`: the preference, or frozen while locked. */
export function useScreenOrientation(): StackOrientation {
  const { screenControl } = useApp().services;
  const preference = usePreferences(preferences => preferences.orientation);
  const isLocked = useUi(ui => ui.isLocked);
  const [frozen, setFrozen] = useState<ScreenOrientation | null>(null);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    let isCurrent = true;
    screenControl.getOrientation().then(orientation => {
      if (isCurrent) {
        setFrozen(orientation);
      }
    });
    return () => {
      isCurrent = false;
      setFrozen(null);
    };
  }, [screenControl, isLocked]);

  return frozen ?? STACK_ORIENTATIONS[preference];
}
