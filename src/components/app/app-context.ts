import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppInstance } from '@/commands/app-instance';
import type { Setup } from '@/setup/schema';
import type { Preferences } from '@/stores/preferences';
import type { UiState } from '@/stores/ui';

export const AppContext = createContext<AppInstance | null>(null);

export function useApp(): AppInstance {
  const app = use(AppContext);
  if (!app) {
    throw new Error('useApp requires an AppContext ancestor');
  }
  return app;
}

export function useSetup<Value>(selector: (setup: Setup) => Value): Value {
  return useStore(useApp().stores.setup, selector);
}

export function useUi<Value>(selector: (ui: UiState) => Value): Value {
  return useStore(useApp().stores.ui, selector);
}

export function usePreferences<Value>(
  selector: (preferences: Preferences) => Value,
): Value {
  return useStore(useApp().stores.preferences, selector);
}
