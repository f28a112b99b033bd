import type { AppInstance } from './app-instance';
import { showActionsDialog } from './dialogs';
import { closeMenu } from './menu';

export function lockStage(app: AppInstance): void {
  closeMenu(app);
  app.stores.ui.setState({ isLocked: true });
}

export function unlockStage(app: AppInstance): void {
  app.stores.ui.setState({ isLocked: false });
}

/** Locks from the Menu. The first time, it says how to unlock beforehand. */
export async function explainAndLockStage(app: AppInstance): Promise<void> {
  const { t } = app.i18n;
  const { preferences } = app.stores;
  if (!preferences.getState().hasSeenLockExplanation) {
    const answer = await showActionsDialog(app, {
      icon: 'lock-closed-outline',
      title: t('menu.lock'),
      message: t('lock.explanation'),
      actions: [{ id: 'lock', label: t('lock.confirm'), variant: 'primary' }],
    });
    if (answer === null) {
      return;
    }
    preferences.setState({ hasSeenLockExplanation: true });
  }
  lockStage(app);
}
