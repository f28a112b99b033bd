import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETUP } from '@/setup/defaults';
import { setupSchema, type Setup } from '@/setup/schema';

import { loadExportStores, type ExportStores } from './export';
import { createMediaStores, type MediaStores } from './media';
import { loadOscStores, type OscStores } from './osc';
import type { Persistence } from './persistence';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from './preferences';
import { loadPresetStores, type PresetStores } from './presets';
import {
  createSecondDisplayStores,
  type SecondDisplayStores,
} from './second-display';
import { INITIAL_UI_STATE, type UiState } from './ui';

interface CoreStores {
  setup: StoreApi<Setup>;
  preferences: StoreApi<Preferences>;
  ui: StoreApi<UiState>;
}

export type Stores = CoreStores &
  MediaStores &
  PresetStores &
  ExportStores &
  OscStores &
  SecondDisplayStores;

export async function loadStores(persistence: Persistence): Promise<Stores> {
  const [setup, preferences, presetStores, exportStores, oscStores] =
    await Promise.all([
      persistence.loadStore('setup', setupSchema, DEFAULT_SETUP),
      persistence.loadStore(
        'preferences',
        preferencesSchema,
        DEFAULT_PREFERENCES,
      ),
      loadPresetStores(persistence),
      loadExportStores(persistence),
      loadOscStores(persistence),
    ]);
  return {
    setup,
    preferences,
    ui: createStore(() => INITIAL_UI_STATE),
    ...createMediaStores(),
    ...createSecondDisplayStores(),
    ...presetStores,
    ...exportStores,
    ...oscStores,
  };
}
