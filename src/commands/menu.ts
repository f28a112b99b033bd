import type { MenuTab, UiState } from '@/stores/ui';

import type { AppInstance } from './app-instance';
import { answerDialog, dismissDialogs } from './dialogs';
import { stopEditing } from './edit-mode';
import { showNextToast } from './toasts';

export function isMenuVisible({ isMenuOpen, editTarget }: UiState): boolean {
  return isMenuOpen && editTarget === null;
}

/** Also unlocks the Stage and ends edit mode. */
export function openMenu(app: AppInstance): void {
  const { ui, preferences } = app.stores;
  const wasOpen = ui.getState().isMenuOpen;
  ui.setState({ isMenuOpen: true, isLocked: false, editTarget: null });
  if (!wasOpen) {
    showNextToast(app);
  }
  if (!preferences.getState().hasOpenedMenu) {
    preferences.setState({ hasOpenedMenu: true });
  }
}

/** Leaves a clean Stage: no edit mode, dialog or toast. */
export function closeMenu(app: AppInstance): void {
  const { ui } = app.stores;
  if (ui.getState().isMenuOpen) {
    dismissDialogs(app);
  }
  ui.setState({
    isMenuOpen: false,
    editTarget: null,
    undoHistory: [],
    toast: null,
  });
}

export function toggleMenu(app: AppInstance): void {
  if (isMenuVisible(app.stores.ui.getState())) {
    closeMenu(app);
  } else {
    openMenu(app);
  }
}

export function selectTab(app: AppInstance, tab: MenuTab): void {
  app.stores.ui.setState({ activeTab: tab });
}

/** Escape and Android Back: closes the top dialog, edit mode or the Menu. */
export function goBack(app: AppInstance): void {
  const { isMenuOpen, dialogs, editTarget } = app.stores.ui.getState();
  if (isMenuOpen && dialogs.length > 0) {
    answerDialog(app, null);
  } else if (editTarget) {
    stopEditing(app);
  } else {
    closeMenu(app);
  }
}
