import type { ExternalFile } from '@/services/file-storage';
import type { Unsubscribe } from '@/services/subscription';

import type { AppInstance } from './app-instance';
import { cleanUpAtLaunch } from './cleanup';
import { openMenu, selectTab } from './menu';

/** The offer waits in the Presets tab, so the launch shows a clean Stage. */
function offerPendingFile(app: AppInstance, file: ExternalFile): void {
  app.stores.incomingFiles.setState(({ files }) => ({
    files: [...files, file],
  }));
}

/** On a locked Stage, the offer waits until the operator opens the Menu. */
function offerOpenedFile(app: AppInstance, file: ExternalFile): void {
  const { ui, incomingFiles } = app.stores;
  incomingFiles.setState(({ files }) => ({
    files: [file, ...files.filter(otherFile => otherFile !== file)],
  }));
  selectTab(app, 'presets');
  if (!ui.getState().isLocked) {
    openMenu(app);
  }
}

export function startPresets(app: AppInstance): Unsubscribe {
  void cleanUpAtLaunch(app);
  return app.services.incomingFiles.subscribeToFiles((file, status) =>
    status === 'opened'
      ? offerOpenedFile(app, file)
      : offerPendingFile(app, file),
  );
}
