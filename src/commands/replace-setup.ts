import type { Setup } from '@/setup/schema';

import type { AppInstance } from './app-instance';

/** Swaps the whole live setup in one update. */
export function replaceSetup(app: AppInstance, setup: Setup): void {
  app.stores.setup.setState(setup, true);
  app.stores.ui.setState(({ swipeResetCount }) => ({
    editTarget: null,
    undoHistory: [],
    swipeResetCount: swipeResetCount + 1,
  }));
}
