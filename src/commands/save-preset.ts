import { throwIfCancelled } from '@/media/errors';
import { joinPath } from '@/media/directories';
import { THUMBNAIL_FILE_NAME } from '@/presets/schema';
import { isSameConfiguration } from '@/presets/setup-comparison';
import { copyMediaFiles } from '@/presets/transfer';
import type { Setup } from '@/setup/schema';

import type { AppInstance } from './app-instance';
import { captureStage } from './capture';
import {
  checkTarget,
  commitStagedPreset,
  withStagingDirectory,
  type PresetTarget,
  type StagedContent,
} from './commit-preset';
import { runFileTask, type FileTaskControls } from './file-task';
import type { PresetResult } from './preset-result';
import { getVideoPositionMs } from './video';

const THUMBNAIL_SIZE = { width: 180, height: 320 };

/** The live setup, with its video paused at the frame on the Stage. */
function getSetupSnapshot(app: AppInstance): Setup {
  const setup = app.stores.setup.getState();
  const positionMs = getVideoPositionMs(app);
  return {
    ...setup,
    video: setup.video && { ...setup.video, playing: false, positionMs },
  };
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

async function writeContent(
  app: AppInstance,
  liveSetup: Setup,
  outputDirectory: string,
  { signal, reportProgress }: FileTaskControls,
): Promise<StagedContent> {
  const { fileStorage } = app.services;
  const setup = await copyMediaFiles(fileStorage, liveSetup, outputDirectory, {
    signal,
    onProgress: reportProgress,
  });
  const thumbnailUri = await writeThumbnail(app, liveSetup, outputDirectory);
  throwIfCancelled(signal);
  return { setup, thumbnailUri, createdAt: new Date().toISOString() };
}

/** Saves the live setup, with a copy of all its media. Never rejects. */
export async function savePreset(
  app: AppInstance,
  target: PresetTarget,
): Promise<PresetResult> {
  const { stores, i18n } = app;
  const setup = getSetupSnapshot(app);
  const title = i18n.t('presets.saving', { name: target.name.trim() });
  const result = await withStagingDirectory(app, directory =>
    runFileTask(app, { tab: 'presets', title }, async controls => {
      const failure = checkTarget(app, target);
      if (failure) {
        return failure;
      }
      const content = await writeContent(app, setup, directory, controls);
      return commitStagedPreset(app, target, content, directory);
    }),
  );
  // A cue may have loaded another preset during a long copy.
  const isStillLive = isSameConfiguration(stores.setup.getState(), setup);
  if (result.status === 'ok' && isStillLive) {
    stores.presetIndex.setState({
      baseline: { presetId: result.preset.id, setup },
    });
  }
  return result;
}
