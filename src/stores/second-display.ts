import { createStore, type StoreApi } from 'zustand';

import type { DisplayMetrics } from '@/services/second-display';

interface SecondDisplayState {
  /** Null while no second display is present. */
  metrics: DisplayMetrics | null;
}

export interface SecondDisplayStores {
  secondDisplay: StoreApi<SecondDisplayState>;
}

export function createSecondDisplayStores(): SecondDisplayStores {
  return {
    secondDisplay: createStore<SecondDisplayState>(() => ({ metrics: null })),
  };
}
