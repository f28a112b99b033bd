import type { MediaFile, Overlay, Setup } from './schema';

export function listMediaFiles(setup: Setup): MediaFile[] {
  return [setup.background, ...setup.overlays, setup.video].filter(
    file => file !== null,
  );
}

/** The drawing order. */
export function sortBottomFirst(overlays: Overlay[]): Overlay[] {
  return [...overlays].sort((a, b) => a.z - b.z);
}

export function sortTopFirst(overlays: Overlay[]): Overlay[] {
  return sortBottomFirst(overlays).reverse();
}
