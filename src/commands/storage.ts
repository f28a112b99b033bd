import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';

import type { AppInstance } from './app-instance';
import { showToast } from './toasts';

/** Reports a failed read, and saves at once when the app leaves the screen. */
export function startStorage(app: AppInstance): Unsubscribe {
  const { persistence } = app;
  if (persistence.unreadableNames.length > 0) {
    showToast(app, { tone: 'warning', text: app.i18n.t('storage.readFailed') });
  }
  return combineSubscriptions([
    app.services.lifecycle.subscribeToForeground(isInForeground => {
      if (!isInForeground) {
        persistence.flush();
      }
    }),
    () => persistence.cancelScheduledWrite(),
  ]);
}
