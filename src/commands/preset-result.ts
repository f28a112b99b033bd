import { CancelledError, StorageFullError } from '@/media/errors';
import {
  MissingMediaError,
  NewerPresetVersionError,
  UnreadablePresetError,
} from '@/presets/errors';
import type { Preset } from '@/presets/schema';

/** Nothing has changed after any of these. */
export type PresetFailure =
  | {
      status:
        | 'cancelled'
        | 'limit_reached'
        | 'invalid_name'
        | 'name_taken'
        | 'not_found'
        | 'unreadable'
        | 'newer_version'
        | 'failed';
    }
  | { status: 'storage_full'; shortfallByteCount: number }
  | { status: 'missing_media'; fileName: string };

export type PresetResult = { status: 'ok'; preset: Preset } | PresetFailure;

export function getPresetFailure(error: unknown): PresetFailure {
  if (error instanceof StorageFullError) {
    const { shortfallByteCount } = error;
    return { status: 'storage_full', shortfallByteCount };
  }
  if (error instanceof MissingMediaError) {
    return { status: 'missing_media', fileName: error.fileName };
  }
  if (error instanceof UnreadablePresetError) {
    return { status: 'unreadable' };
  }
  if (error instanceof NewerPresetVersionError) {
    return { status: 'newer_version' };
  }
  return { status: error instanceof CancelledError ? 'cancelled' : 'failed' };
}
