import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';

import type { AppInstance } from './app-instance';
import { cleanUpAtLaunch } from './cleanup';
import { openMenu, selectTab } from './menu';

/** Opens the Presets tab on its offer, as soon as the Stage is not locked. */
function subscribeToIncomingFiles(app: AppInstance): Unsubscribe {
  const { ui, incomingFiles } = app.stores;
  let hasUnseenFile = false;

  function showOfferIfUnlocked(): void {
    if (hasUnseenFile && !ui.getState().isLocked) {
      hasUnseenFile = false;
      selectTab(app, 'presets');
      openMenu(app);
    }
  }

  return combineSubscriptions([
    ui.subscribe(showOfferIfUnlocked),
    app.services.incomingFiles.subscribeToFiles(file => {
      incomingFiles.setState(({ files }) => ({ files: [...files, file] }));
      hasUnseenFile = true;
      showOfferIfUnlocked();
    }),
  ]);
}

export function startPresets(app: AppInstance): Unsubscribe {
  void cleanUpAtLaunch(app);
  return subscribeToIncomingFiles(app);
}
