/** The commands that change stored presets. None rejects. */
import { throwIfCancelled } from '@/media/copy-file';
import { createTemporaryDirectoryPath, joinPath } from '@/media/directories';
import { presetNameSchema } from '@/presets/names';
import {
  commitPreset,
  commitPresetName,
  removeManifests,
} from '@/presets/repository';
import {
  THUMBNAIL_FILE_NAME,
  type Preset,
  type PresetManifest,
} from '@/presets/schema';
import { copyMediaFiles } from '@/presets/transfer';
import { createId } from '@/setup/id';
import type { Setup } from '@/setup/schema';

import type { AppInstance } from './app-instance';
import { captureStage } from './capture';
import { removeUnreferencedFiles } from './cleanup';
import { runFileTask } from './file-task';
import {
  addIndexedPreset,
  findPreset,
  findPresetByName,
  isPresetLimitReached,
  listPresets,
  setIndexedPresets,
} from './preset-index';
import {
  getPresetFailure,
  type PresetFailure,
  type PresetResult,
} from './preset-result';
import { withPausedVideo } from './replace-setup';

const THUMBNAIL_SIZE = { width: 180, height: 320 };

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

function checkTarget(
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
  content: Pick<PresetManifest, 'setup' | 'thumbnailUri' | 'createdAt'>,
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

/** Resolves to null on any failure, which must not cost the preset. */
async function writeThumbnail(
  app: AppInstance,
  setup: Setup,
  outputDirectory: string,
): Promise<string | null> {
  try {
    await captureStage(app, {
      setup: { ...setup, blackout: false },
      pixelSize: THUMBNAIL_SIZE,
      targetPath: joinPath(outputDirectory, THUMBNAIL_FILE_NAME),
    });
    return THUMBNAIL_FILE_NAME;
  } catch {
    return null;
  }
}

/** Saves the live setup, with a copy of all its media. */
export function savePreset(
  app: AppInstance,
  target: PresetTarget,
): Promise<PresetResult> {
  const liveSetup = withPausedVideo(app.stores.setup.getState());
  const title = app.i18n.t('presets.saving', { name: target.name.trim() });
  return withStagingDirectory(app, stagingDirectory =>
    runFileTask(
      app,
      { tab: 'presets', title },
      async ({ signal, reportProgress }) => {
        const failure = checkTarget(app, target);
        if (failure) {
          return failure;
        }
        const setup = await copyMediaFiles(
          app.services.fileStorage,
          liveSetup,
          stagingDirectory,
          {
            signal,
            onProgress: reportProgress,
          },
        );
        const thumbnailUri = await writeThumbnail(
          app,
          liveSetup,
          stagingDirectory,
        );
        throwIfCancelled(signal);
        const content = {
          setup,
          thumbnailUri,
          createdAt: new Date().toISOString(),
        };
        const result = await commitStagedPreset(
          app,
          target,
          content,
          stagingDirectory,
        );
        if (result.status === 'ok') {
          app.stores.presetIndex.setState({
            baseline: { presetId: result.preset.id, setup: liveSetup },
          });
        }
        return result;
      },
    ),
  );
}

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
