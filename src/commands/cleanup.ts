import {
  joinPath,
  MEDIA_DIRECTORY,
  PRESETS_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '@/media/directories';
import { getManifestPath } from '@/presets/repository';
import { listManifestPaths } from '@/presets/schema';
import type { FileStorage } from '@/services/file-storage';
import { listMediaFiles } from '@/setup/media-files';

import type { AppInstance } from './app-instance';
import { listPresets, refreshPresetIndex } from './preset-index';

/** The files that the live setup, the previous setup and the presets use. */
export function listReferencedPaths(app: AppInstance): string[] {
  const setups = [
    app.stores.setup.getState(),
    app.stores.previousSetup.getState().setup,
  ].filter(setup => setup !== null);
  return [
    ...setups.flatMap(listMediaFiles).map(file => file.fileUri),
    ...listPresets(app).flatMap(preset => [
      getManifestPath(preset.id, preset.revision),
      ...listManifestPaths(preset),
    ]),
  ];
}

/** Finds the files that an unreadable stored value names; it may not be JSON. */
function extractMediaPaths(text: string): string[] {
  return text.match(/(media|presets)\/[\w/-]+\.\w+/g) ?? [];
}

async function removeAllExcept(
  storage: FileStorage,
  directory: string,
  keptPaths: string[],
): Promise<void> {
  for (const { name } of await storage.listDirectory(directory)) {
    const path = joinPath(directory, name);
    const keptDescendants = keptPaths.filter(kept =>
      kept.startsWith(`${path}/`),
    );
    if (keptPaths.includes(path)) {
      continue;
    }
    await (keptDescendants.length > 0
      ? removeAllExcept(storage, path, keptDescendants)
      : storage.removePath(path));
  }
}

/**
 * Runs in the file queue, so no new file can come into use meanwhile. The
 * references are listed before the flush, so they cover what it stores.
 */
async function deleteUnreferencedPaths(app: AppInstance): Promise<void> {
  const { persistence, services } = app;
  const unreadableDirectories = await refreshPresetIndex(app);
  const referencedPaths = listReferencedPaths(app);
  if (persistence.unreadableNames.length > 0 || !(await persistence.flush())) {
    return;
  }
  // The preset index needs no backup: it is rebuilt from the directories.
  const backupTexts = await persistence.readBackupTexts([
    'setup',
    'previousSetup',
  ]);
  const keptPaths = [
    ...referencedPaths,
    ...unreadableDirectories,
    ...backupTexts.flatMap(extractMediaPaths),
  ];
  for (const directory of [MEDIA_DIRECTORY, PRESETS_DIRECTORY]) {
    await removeAllExcept(services.fileStorage, directory, keptPaths);
  }
}

/**
 * Removes what nothing refers to from media/ and presets/. It never rejects:
 * the next run takes what this one left. Do not await it inside a file task.
 */
export function removeUnreferencedFiles(app: AppInstance): Promise<void> {
  return app.fileQueue.run(() => deleteUnreferencedPaths(app).catch(() => {}));
}

/** Empties tmp/, rebuilds a lost or stale preset index and collects files. */
export async function cleanUpAtLaunch(app: AppInstance): Promise<void> {
  await Promise.allSettled([
    app.fileQueue.run(() =>
      app.services.fileStorage.removePath(TEMPORARY_DIRECTORY),
    ),
    removeUnreferencedFiles(app),
  ]);
}
