import { presetNameSchema } from '@/presets/names';
import { commitPresetName, removeManifests } from '@/presets/repository';
import type { Preset } from '@/presets/schema';

import type { AppInstance } from './app-instance';
import { removeUnreferencedFiles } from './cleanup';
import { checkPresetName } from './commit-preset';
import {
  addIndexedPreset,
  findPreset,
  listPresets,
  setIndexedPresets,
} from './preset-index';
import { getPresetFailure, type PresetResult } from './preset-result';

/** Runs `change` in the file queue, then collects the files it freed. */
async function changePreset(
  app: AppInstance,
  presetId: string,
  change: (preset: Preset) => Promise<PresetResult>,
): Promise<PresetResult> {
  const result = await app.fileQueue.run(async (): Promise<PresetResult> => {
    const preset = findPreset(app, presetId);
    return preset
      ? change(preset).catch(getPresetFailure)
      : { status: 'not_found' };
  });
  void removeUnreferencedFiles(app);
  return result;
}

export function renamePreset(
  app: AppInstance,
  presetId: string,
  name: string,
): Promise<PresetResult> {
  return changePreset(app, presetId, async current => {
    const status = checkPresetName(app, name, presetId);
    if (status !== 'ok') {
      return { status };
    }
    const preset = await commitPresetName(
      app.services.fileStorage,
      current,
      presetNameSchema.parse(name),
    );
    addIndexedPreset(app, preset);
    return { status, preset };
  });
}

/** Files that the live or previous setup uses stay until it no longer does. */
export function deletePreset(
  app: AppInstance,
  presetId: string,
): Promise<PresetResult> {
  return changePreset(app, presetId, async preset => {
    await removeManifests(app.services.fileStorage, presetId);
    setIndexedPresets(
      app,
      listPresets(app).filter(({ id }) => id !== presetId),
    );
    return { status: 'ok', preset };
  });
}
