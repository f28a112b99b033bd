import { importBackgroundFile } from '@/media/import-media';
import type { PickSource } from '@/services/media-picker';

import type { AppInstance } from './app-instance';
import { removeUnreferencedFiles } from './cleanup';
import { pickAndImport, type ImportOutcome } from './media-import';

/** A replacement keeps the opacity. */
export function importBackground(
  app: AppInstance,
  source: PickSource,
): Promise<ImportOutcome> {
  return pickAndImport(app, {
    tab: 'overlays',
    request: { source, content: 'image' },
    importFile: importBackgroundFile,
    applyMedia: file =>
      app.stores.setup.setState(({ background }) => ({
        background: { ...file, opacity: background?.opacity ?? 1 },
      })),
  });
}

export function setBackgroundOpacity(app: AppInstance, opacity: number): void {
  app.stores.setup.setState(({ background }) => ({
    background: background && { ...background, opacity },
  }));
}

export function removeBackground(app: AppInstance): Promise<void> {
  app.stores.setup.setState({ background: null });
  return removeUnreferencedFiles(app);
}
