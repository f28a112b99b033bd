import type { ExternalFile } from '@/services/file-storage';
import type { Unsubscribe } from '@/services/subscription';

import type { AppInstance } from './app-instance';
import { cleanUpAtLaunch } from './cleanup';
import { openMenu, selectTab } from './menu';

/** On a locked Stage, the offer waits until the operator opens the Menu. */
function offerIncomingFile(app: AppInstance, file: ExternalFile): void {
  const { ui, incomingFiles } = app.stores;
  incomingFiles.setState(({ files }) => ({ files: [...files, file] }));
  selectTab(app, 'presets');
  if (!ui.getState().isLocked) {
    openMenu(app);
  }
}

export function startPresets(app: AppInstance): Unsubscribe {
  void cleanUpAtLaunch(app);
  return app.services.incomingFiles.subscribeToFiles(file =>
    offerIncomingFile(app, file),
  );
}
