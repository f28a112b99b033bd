import { selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/device';

export const haptics: Haptics = {
  playTick() {
    selectionAsync();
  },
};
