/** The archive modules load on first use, to keep zip.js out of the launch. */
import { withReader } from '@/media/file-io';
import { joinPath, TEMPORARY_DIRECTORY } from '@/media/directories';
import { getArchiveFileName } from '@/presets/names';
import type { ExternalFile } from '@/services/file-storage';

import type { AppInstance } from './app-instance';
import { runFileTask } from './file-task';
import { findPreset, isPresetLimitReached } from './preset-index';
import {
  getPresetFailure,
  type PresetFailure,
  type PresetResult,
} from './preset-result';
import {
  commitStagedPreset,
  withStagingDirectory,
  type PresetTarget,
} from './commit-preset';

/** A recipient may read an archive late, so it stays until the next export. */
const EXPORT_DIRECTORY = joinPath(TEMPORARY_DIRECTORY, 'preset-export');

type ExportResult = { status: 'ok'; path: string } | PresetFailure;

/** Writes the preset's .gspreset file into temporary storage. */
export function exportPreset(
  app: AppInstance,
  presetId: string,
): Promise<ExportResult> {
  const { fileStorage } = app.services;
  const name = findPreset(app, presetId)?.name;
  const title = app.i18n.t('presets.exporting', { name });
  return runFileTask(
    app,
    { tab: 'presets', title },
    async ({ signal, reportProgress }): Promise<ExportResult> => {
      const preset = findPreset(app, presetId);
      if (!preset) {
        return { status: 'not_found' };
      }
      const { writeArchive } = await import('@/presets/archive-writer');
      const path = joinPath(EXPORT_DIRECTORY, getArchiveFileName(preset.name));
      await fileStorage.removePath(EXPORT_DIRECTORY);
      await writeArchive(fileStorage, preset, path, {
        signal,
        onProgress: reportProgress,
      });
      return { status: 'ok', path };
    },
  ).catch(getPresetFailure);
}

/**
 * Adds the preset in `file`, which the caller releases. Once the whole file has
 * proved valid, `chooseTarget` gets its name, and resolves to null to cancel.
 */
export async function importPreset(
  app: AppInstance,
  file: ExternalFile,
  chooseTarget: (name: string) => Promise<PresetTarget | null>,
): Promise<PresetResult> {
  if (isPresetLimitReached(app)) {
    return { status: 'limit_reached' };
  }
  const title = app.i18n.t('presets.importing');
  return withStagingDirectory(app, async stagingDirectory => {
    const manifest = await runFileTask(
      app,
      { tab: 'presets', title },
      async ({ signal, reportProgress }) => {
        const { extractArchive } = await import('@/presets/archive-reader');
        return withReader(file.openReader(), reader =>
          extractArchive(reader, app.services.fileStorage, stagingDirectory, {
            signal,
            onProgress: reportProgress,
          }),
        );
      },
    );
    const target = await chooseTarget(manifest.name);
    return target
      ? app.fileQueue.run(() =>
          commitStagedPreset(app, target, manifest, stagingDirectory),
        )
      : { status: 'cancelled' };
  });
}
