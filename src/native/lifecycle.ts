import { AppState, BackHandler } from 'react-native';

import type { AppLifecycle } from '@/services/device';

export const lifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  subscribeToForeground(listener) {
    let wasInForeground = lifecycle.isInForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isInForeground = state !== 'background';
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
