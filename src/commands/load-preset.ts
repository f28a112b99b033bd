import type { Setup } from '@/setup/schema';

import type { AppInstance } from './app-instance';
import { findPreset } from './preset-index';
import { replaceSetup } from './replace-setup';

/** `getSetup` runs again after decoding, when its source may have changed. */
async function swapInSetup(
  app: AppInstance,
  getSetup: () => Setup | null | undefined,
  presetId?: string,
): Promise<'ok' | 'not_found'> {
  const { fileStorage, mediaDecoder } = app.services;
  const { background, overlays = [] } = getSetup() ?? {};
  await mediaDecoder.preloadImages(
    [...(background ? [background] : []), ...overlays].map(image =>
      fileStorage.getUri(image.fileUri),
    ),
  );
  const setup = getSetup();
  if (!setup) {
    return 'not_found';
  }
  replaceSetup(app, setup, presetId);
  return 'ok';
}

/** Copies no media: the live setup uses the preset's files. Run it as a cue. */
export function loadPreset(
  app: AppInstance,
  presetId: string,
): Promise<'ok' | 'not_found'> {
  return swapInSetup(app, () => findPreset(app, presetId)?.setup, presetId);
}

/** Unsaved work on the Stage becomes the previous setup in turn. */
export function restorePreviousSetup(
  app: AppInstance,
): Promise<'ok' | 'not_found'> {
  return swapInSetup(app, () => app.stores.previousSetup.getState().setup);
}
