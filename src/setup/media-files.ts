import type { MediaFile, Setup } from './schema';

export function listMediaFiles(setup: Setup): MediaFile[] {
  return [setup.background, ...setup.overlays, setup.video].filter(
    file => file !== null,
  );
}
