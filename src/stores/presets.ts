import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { presetSchema } from '@/presets/schema';
import type { ExternalFile } from '@/services/file-storage';
import { setupSchema } from '@/setup/schema';

import type { Persistence } from './persistence';

const presetIndexSchema = z.object({
  /** A cache of the preset directories, most recently saved first. */
  presets: z.array(presetSchema),
  /** The live setup as it was when last saved to or loaded from a preset. */
  baseline: z
    .object({ presetId: z.string(), setup: setupSchema })
    .nullable()
    .default(null),
});

const previousSetupSchema = z.object({
  /** The unsaved work that a load or Reset last replaced. */
  setup: setupSchema.nullable(),
});

export type PresetIndex = z.infer<typeof presetIndexSchema>;

export interface PresetStores {
  presetIndex: StoreApi<PresetIndex>;
  previousSetup: StoreApi<z.infer<typeof previousSetupSchema>>;
  /** Files opened with the app, until each is imported or discarded. */
  incomingFiles: StoreApi<{ files: ExternalFile[] }>;
}

export async function loadPresetStores(
  persistence: Persistence,
): Promise<PresetStores> {
  const [presetIndex, previousSetup] = await Promise.all([
    persistence.loadStore('presetIndex', presetIndexSchema, {
      presets: [],
      baseline: null,
    }),
    persistence.loadStore('previousSetup', previousSetupSchema, {
      setup: null,
    }),
  ]);
  return {
    presetIndex,
    previousSetup,
    incomingFiles: createStore(() => ({ files: [] as ExternalFile[] })),
  };
}
