/** The steps that a save and an import share. */
import { createTemporaryDirectoryPath } from '@/media/directories';
import { presetNameSchema } from '@/presets/names';
import { commitPreset } from '@/presets/repository';
import type { PresetManifest } from '@/presets/schema';
import { createId } from '@/setup/id';

import type { AppInstance } from './app-instance';
import { removeUnreferencedFiles } from './cleanup';
import {
  addIndexedPreset,
  findPresetByName,
  isPresetLimitReached,
} from './preset-index';
import {
  getPresetFailure,
  type PresetFailure,
  type PresetResult,
} from './preset-result';

/** Its paths are relative to a staging directory. */
export type StagedContent = Pick<
  PresetManifest,
  'setup' | 'thumbnailUri' | 'createdAt'
>;

export interface PresetTarget {
  name: string;
  /** Whether a preset that already has this name is replaced. */
  canOverwrite?: boolean;
}

/** The preset `ownerId` may keep its own name, in any spelling. */
export function checkPresetName(
  app: AppInstance,
  name: string,
  ownerId?: string,
): 'ok' | 'invalid_name' | 'name_taken' {
  if (!presetNameSchema.safeParse(name).success) {
    return 'invalid_name';
  }
  const existingPreset = findPresetByName(app, name);
  return existingPreset && existingPreset.id !== ownerId ? 'name_taken' : 'ok';
}

export function checkTarget(
  app: AppInstance,
  target: PresetTarget,
): PresetFailure | null {
  const status = checkPresetName(app, target.name);
  if (status === 'ok') {
    return isPresetLimitReached(app) ? { status: 'limit_reached' } : null;
  }
  return status === 'name_taken' && target.canOverwrite ? null : { status };
}

/** Gives `task` a directory under tmp/, and turns its errors into results. */
export async function withStagingDirectory(
  app: AppInstance,
  task: (stagingDirectory: string) => Promise<PresetResult>,
): Promise<PresetResult> {
  const stagingDirectory = createTemporaryDirectoryPath();
  const result = await task(stagingDirectory).catch(getPresetFailure);
  // What this leaves is removed at the next launch.
  await app.services.fileStorage.removePath(stagingDirectory).catch(() => {});
  void removeUnreferencedFiles(app);
  return result;
}

/** Call it in the file queue. */
export async function commitStagedPreset(
  app: AppInstance,
  target: PresetTarget,
  content: StagedContent,
  stagingDirectory: string,
): Promise<PresetResult> {
  const failure = checkTarget(app, target);
  if (failure) {
    return failure;
  }
  const overwritten = findPresetByName(app, target.name);
  const preset = await commitPreset(
    app.services.fileStorage,
    overwritten?.id ?? createId(),
    {
      ...content,
      name: presetNameSchema.parse(target.name),
      createdAt: overwritten?.createdAt ?? content.createdAt,
      updatedAt: new Date().toISOString(),
    },
    stagingDirectory,
  );
  addIndexedPreset(app, preset);
  if (app.stores.presetIndex.getState().baseline?.presetId === preset.id) {
    app.stores.presetIndex.setState({ baseline: null });
  }
  return { status: 'ok', preset };
}
