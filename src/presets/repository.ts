/**
 * A preset is the highest revision in its directory that has a preset.json.
 * That file is renamed into place last, so an interruption at any step leaves
 * the old revision or the new one. Nothing here deletes committed media: the
 * live setup may be using it, and cleanup removes it once nothing does.
 */
import { readTextFile, writeTextFile } from '@/media/file-io';
import {
  getPresetDirectory,
  getRevisionDirectory,
  joinPath,
  PRESETS_DIRECTORY,
} from '@/media/directories';
import type { FileStorage } from '@/services/file-storage';

import {
  listManifestPaths,
  MANIFEST_FILE_NAME,
  mapManifestPaths,
  parseManifest,
  serializeManifest,
  type Preset,
  type PresetManifest,
} from './schema';

export interface PresetScan {
  presets: Preset[];
  /** Directories with a preset.json that does not parse. They must be kept. */
  unreadableDirectories: string[];
}

export function getManifestPath(presetId: string, revision: number): string {
  return joinPath(getRevisionDirectory(presetId, revision), MANIFEST_FILE_NAME);
}

function createPreset(
  manifest: PresetManifest,
  id: string,
  revision: number,
): Preset {
  return { ...manifest, id, revision, mediaDir: getPresetDirectory(id) };
}

/** Ascending, incomplete revisions included. */
async function listRevisions(
  storage: FileStorage,
  presetId: string,
): Promise<number[]> {
  const entries = await storage.listDirectory(getPresetDirectory(presetId));
  return entries
    .filter(entry => entry.isDirectory && /^[1-9]\d*$/.test(entry.name))
    .map(entry => Number(entry.name))
    .sort((first, second) => first - second);
}

async function writeRevision(
  storage: FileStorage,
  presetId: string,
  prepareManifest: (revisionDirectory: string) => Promise<PresetManifest>,
): Promise<Preset> {
  const revision = Math.max(0, ...(await listRevisions(storage, presetId))) + 1;
  const revisionDirectory = getRevisionDirectory(presetId, revision);
  const manifestPath = getManifestPath(presetId, revision);
  const partialPath = `${manifestPath}.partial`;
  try {
    const manifest = await prepareManifest(revisionDirectory);
    await writeTextFile(storage, partialPath, serializeManifest(manifest));
    await storage.moveFile(partialPath, manifestPath);
    return createPreset(manifest, presetId, revision);
  } catch (error) {
    await storage.removePath(revisionDirectory);
    throw error;
  }
}

/**
 * Creates or overwrites the preset `presetId` by moving in the files of
 * `manifest`, whose paths are relative to `stagingDirectory`.
 */
export function commitPreset(
  storage: FileStorage,
  presetId: string,
  manifest: PresetManifest,
  stagingDirectory: string,
): Promise<Preset> {
  return writeRevision(storage, presetId, async revisionDirectory => {
    for (const path of listManifestPaths(manifest)) {
      await storage.moveFile(
        joinPath(stagingDirectory, path),
        joinPath(revisionDirectory, path),
      );
    }
    return mapManifestPaths(manifest, path =>
      joinPath(revisionDirectory, path),
    );
  });
}

/** The new revision refers to the files of the old one, so none is copied. */
export function commitPresetName(
  storage: FileStorage,
  preset: Preset,
  name: string,
): Promise<Preset> {
  return writeRevision(storage, preset.id, async () => ({ ...preset, name }));
}

/** Goes from oldest to newest, so an interruption revives no old revision. */
export async function removeManifests(
  storage: FileStorage,
  presetId: string,
): Promise<void> {
  for (const revision of await listRevisions(storage, presetId)) {
    await storage.removePath(getManifestPath(presetId, revision));
  }
}

async function findLatestRevision(
  storage: FileStorage,
  presetId: string,
): Promise<number | null> {
  for (const revision of (await listRevisions(storage, presetId)).reverse()) {
    const manifestPath = getManifestPath(presetId, revision);
    if ((await storage.getByteCount(manifestPath)) !== null) {
      return revision;
    }
  }
  return null;
}

/** Resolves to null when the text is invalid, and rejects on an I/O error. */
async function readPreset(
  storage: FileStorage,
  presetId: string,
  revision: number,
): Promise<Preset | null> {
  const text = await readTextFile(storage, getManifestPath(presetId, revision));
  try {
    return createPreset(parseManifest(text), presetId, revision);
  } catch {
    return null;
  }
}

/** Lists the stored presets, reading only revisions that `index` lacks. */
export async function scanPresets(
  storage: FileStorage,
  index: Preset[] = [],
): Promise<PresetScan> {
  const scan: PresetScan = { presets: [], unreadableDirectories: [] };
  const entries = await storage.listDirectory(PRESETS_DIRECTORY);
  for (const { name: id } of entries.filter(entry => entry.isDirectory)) {
    const revision = await findLatestRevision(storage, id);
    if (revision === null) {
      continue;
    }
    const preset =
      index.find(item => item.id === id && item.revision === revision) ??
      (await readPreset(storage, id, revision));
    if (preset) {
      scan.presets.push(preset);
    } else {
      scan.unreadableDirectories.push(getPresetDirectory(id));
    }
  }
  return scan;
}
