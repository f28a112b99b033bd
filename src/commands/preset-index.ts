import { findByName } from '@/presets/names';
import { scanPresets } from '@/presets/repository';
import { MAX_PRESET_COUNT, type Preset } from '@/presets/schema';
import { isSameConfiguration } from '@/presets/setup-comparison';
import type { Setup } from '@/setup/schema';
import type { PresetIndex } from '@/stores/presets';

import type { AppInstance } from './app-instance';

export function listPresets(app: AppInstance): Preset[] {
  return app.stores.presetIndex.getState().presets;
}

export function findPreset(
  app: AppInstance,
  presetId: string,
): Preset | undefined {
  return listPresets(app).find(preset => preset.id === presetId);
}

/** Ignores case, spacing and Unicode form. */
export function findPresetByName(
  app: AppInstance,
  name: string,
): Preset | undefined {
  return findByName(listPresets(app), name);
}

export function isPresetLimitReached(app: AppInstance): boolean {
  return listPresets(app).length >= MAX_PRESET_COUNT;
}

/** Returns the preset that holds `setup`, or undefined for unsaved work. */
export function findMatchingPreset(
  { presets, baseline }: PresetIndex,
  setup: Setup,
): Preset | undefined {
  return baseline && isSameConfiguration(setup, baseline.setup)
    ? presets.find(preset => preset.id === baseline.presetId)
    : undefined;
}

export function setIndexedPresets(app: AppInstance, presets: Preset[]): void {
  app.stores.presetIndex.setState({
    presets: [...presets].sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt) ||
        first.id.localeCompare(second.id),
    ),
  });
}

/** Adds `preset`, in place of any earlier revision of it. */
export function addIndexedPreset(app: AppInstance, preset: Preset): void {
  const otherPresets = listPresets(app).filter(({ id }) => id !== preset.id);
  setIndexedPresets(app, [preset, ...otherPresets]);
}

/** Makes the index match the directories. Resolves to the unreadable ones. */
export async function refreshPresetIndex(app: AppInstance): Promise<string[]> {
  const index = listPresets(app);
  const scan = await scanPresets(app.services.fileStorage, index);
  if (
    scan.presets.length !== index.length ||
    scan.presets.some(preset => !index.includes(preset))
  ) {
    setIndexedPresets(app, scan.presets);
  }
  return scan.unreadableDirectories;
}
