import { isSameConfiguration } from '@/presets/setup-comparison';
import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup } from '@/setup/schema';

import type { AppInstance } from './app-instance';
import { listReferencedPaths, removeUnreferencedFiles } from './cleanup';
import { findMatchingPreset } from './preset-index';

function getPausedSetup(setup: Setup): Setup {
  return { ...setup, video: setup.video && { ...setup.video, playing: false } };
}

function isUnsavedWork(app: AppInstance, setup: Setup): boolean {
  return (
    !isSameConfiguration(setup, DEFAULT_SETUP) &&
    !findMatchingPreset(app.stores.presetIndex.getState(), setup)
  );
}

/**
 * Swaps the whole live setup in one update, and keeps unsaved work as the
 * previous setup. `presetId` names the preset that `setup` comes from.
 */
export function replaceSetup(
  app: AppInstance,
  setup: Setup,
  presetId?: string,
): void {
  const { stores } = app;
  const pathsBefore = listReferencedPaths(app);
  const replacedSetup = stores.setup.getState();
  const keepsReplacedSetup = isUnsavedWork(app, replacedSetup);

  // Stores are written in the order in which they change, and a kill can come
  // between two writes: each setup gets its new key before it loses its old one.
  if (keepsReplacedSetup) {
    stores.previousSetup.setState({ setup: replacedSetup });
  }
  stores.setup.setState(getPausedSetup(setup), true);
  if (stores.previousSetup.getState().setup === setup) {
    stores.previousSetup.setState({ setup: null });
  }
  stores.presetIndex.setState({
    baseline: presetId ? { presetId, setup } : null,
  });
  stores.ui.setState(({ swipeResetCount }) => ({
    editTarget: null,
    undoHistory: [],
    swipeResetCount: swipeResetCount + 1,
  }));

  const pathsAfter = new Set(listReferencedPaths(app));
  if (pathsBefore.some(path => !pathsAfter.has(path))) {
    void removeUnreferencedFiles(app);
  }
}
