/**
 * The layout of app storage:
 *
 *   media/<id>.<ext>                  files imported for the live setup
 *   presets/<presetId>/<revision>/    preset.json, thumbnail.png and media/
 *   takes/                            touch logs
 *   tmp/<id>/                         in flight or being shared; emptied at launch
 */
import { createId } from '@/setup/id';

export const MEDIA_DIRECTORY = 'media';
export const PRESETS_DIRECTORY = 'presets';
export const TAKES_DIRECTORY = 'takes';
export const TEMPORARY_DIRECTORY = 'tmp';

export function joinPath(...segments: string[]): string {
  return segments.join('/');
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns a new `media/<id>.<extension>`. Media files are never rewritten. */
export function createMediaPath(extension: string): string {
  return joinPath(MEDIA_DIRECTORY, `${createId()}.${extension}`);
}

/** Returns a new `tmp/<id>`, which exists once a file is written into it. */
export function createTemporaryDirectoryPath(): string {
  return joinPath(TEMPORARY_DIRECTORY, createId());
}

export function getPresetDirectory(presetId: string): string {
  return joinPath(PRESETS_DIRECTORY, presetId);
}

export function getRevisionDirectory(
  presetId: string,
  revision: number,
): string {
  return joinPath(getPresetDirectory(presetId), String(revision));
}
