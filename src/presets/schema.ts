import { z } from 'zod';

import { listMediaFiles } from '@/setup/media-files';
import {
  relativePathSchema,
  setupSchema,
  type MediaFile,
  type Setup,
} from '@/setup/schema';

import { NewerPresetVersionError, UnreadablePresetError } from './errors';
import { presetNameSchema } from './names';

export const MAX_PRESET_COUNT = 20;

export const MANIFEST_FILE_NAME = 'preset.json';
export const THUMBNAIL_FILE_NAME = 'thumbnail.png';

const MANIFEST_TYPE = 'keyplate-preset';
const MANIFEST_VERSION = 1;

const headerSchema = z.object({
  type: z.literal(MANIFEST_TYPE),
  version: z.int().positive(),
});

const timestampSchema = z.iso.datetime({ offset: true });

const manifestSchema = z.object({
  name: presetNameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  thumbnailUri: relativePathSchema.nullable().default(null),
  setup: setupSchema,
});

export const presetSchema = manifestSchema.extend({
  id: z.string(),
  revision: z.int().positive(),
  /** The preset's own directory, which holds all of its revisions. */
  mediaDir: relativePathSchema,
});

/** The content of preset.json. */
export type PresetManifest = z.infer<typeof manifestSchema>;
export type Preset = z.infer<typeof presetSchema>;

export function serializeManifest(manifest: PresetManifest): string {
  return JSON.stringify(
    {
      type: MANIFEST_TYPE,
      version: MANIFEST_VERSION,
      ...manifestSchema.parse(manifest),
    },
    null,
    2,
  );
}

/** Throws NewerPresetVersionError or UnreadablePresetError. */
export function parseManifest(text: string): PresetManifest {
  let version: number;
  try {
    const json: unknown = JSON.parse(text);
    ({ version } = headerSchema.parse(json));
    if (version === MANIFEST_VERSION) {
      return manifestSchema.parse(json);
    }
  } catch (cause) {
    throw new UnreadablePresetError('preset.json is invalid', { cause });
  }
  throw new NewerPresetVersionError(version, MANIFEST_VERSION);
}

/** Returns the path of each media file and of the thumbnail, once each. */
export function listManifestPaths(manifest: PresetManifest): string[] {
  const paths = new Set(
    listMediaFiles(manifest.setup).map(file => file.fileUri),
  );
  if (manifest.thumbnailUri) {
    paths.add(manifest.thumbnailUri);
  }
  return [...paths];
}

export function mapMediaPaths(
  setup: Setup,
  mapPath: (path: string) => string,
): Setup {
  const mapFile = <File extends MediaFile>(file: File): File => ({
    ...file,
    fileUri: mapPath(file.fileUri),
  });
  return {
    ...setup,
    background: setup.background && mapFile(setup.background),
    overlays: setup.overlays.map(mapFile),
    video: setup.video && mapFile(setup.video),
  };
}

export function mapManifestPaths(
  manifest: PresetManifest,
  mapPath: (path: string) => string,
): PresetManifest {
  return {
    ...manifest,
    thumbnailUri: manifest.thumbnailUri && mapPath(manifest.thumbnailUri),
    setup: mapMediaPaths(manifest.setup, mapPath),
  };
}
