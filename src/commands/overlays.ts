import { importOverlayFile } from '@/media/import-media';
import { createOverlay } from '@/media/placement';
import type { PickSource } from '@/services/media-picker';
import { sortTopFirst } from '@/setup/media-files';
import type { Overlay } from '@/setup/schema';
import type { Size } from '@/setup/stage-geometry';

import type { AppInstance } from './app-instance';
import { removeUnreferencedFiles } from './cleanup';
import { pickAndImport, type ImportOutcome } from './media-import';

function updateOverlay(
  app: AppInstance,
  overlayId: string,
  changes: Partial<Overlay>,
): void {
  app.stores.setup.setState(({ overlays }) => ({
    overlays: overlays.map(overlay =>
      overlay.id === overlayId ? { ...overlay, ...changes } : overlay,
    ),
  }));
}

export function selectOverlay(
  app: AppInstance,
  selectedOverlayId: string | null,
): void {
  app.stores.media.setState({ selectedOverlayId });
}

/** `stageSize` is in physical pixels. */
export function addOverlays(
  app: AppInstance,
  source: PickSource,
  stageSize: Size,
): Promise<ImportOutcome> {
  const { setup } = app.stores;
  return pickAndImport(app, {
    request: { source, content: 'image', allowsMultiple: true },
    tab: 'overlays',
    importFile: importOverlayFile,
    applyMedia: file => {
      const { overlays } = setup.getState();
      const overlay = createOverlay(file, overlays, stageSize);
      setup.setState({ overlays: [...overlays, overlay] });
      selectOverlay(app, overlay.id);
    },
  });
}

/** Keeps the overlay's placement, opacity and layer. */
export function replaceOverlayFile(
  app: AppInstance,
  source: PickSource,
  overlayId: string,
): Promise<ImportOutcome> {
  return pickAndImport(app, {
    request: { source, content: 'image' },
    tab: 'overlays',
    importFile: importOverlayFile,
    applyMedia: file => updateOverlay(app, overlayId, file),
  });
}

export function setOverlayOpacity(
  app: AppInstance,
  overlayId: string,
  opacity: number,
): void {
  updateOverlay(app, overlayId, { opacity });
}

/** `targetIndex` counts from the top layer. */
export function moveOverlay(
  app: AppInstance,
  overlayId: string,
  targetIndex: number,
): void {
  const { overlays } = app.stores.setup.getState();
  const ids = sortTopFirst(overlays)
    .map(overlay => overlay.id)
    .filter(id => id !== overlayId);
  ids.splice(targetIndex, 0, overlayId);
  app.stores.setup.setState({
    overlays: overlays.map(overlay => {
      const z = ids.length - 1 - ids.indexOf(overlay.id);
      return z === overlay.z ? overlay : { ...overlay, z };
    }),
  });
}

export function deleteOverlay(
  app: AppInstance,
  overlayId: string,
): Promise<void> {
  app.stores.setup.setState(({ overlays }) => ({
    overlays: overlays.filter(overlay => overlay.id !== overlayId),
  }));
  return removeUnreferencedFiles(app);
}
