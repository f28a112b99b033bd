import { MAX_MARKER_COUNT } from '@/setup/limits';
import type { ToastContent } from '@/stores/ui';

import type { AppInstance } from './app-instance';

/** With the Menu closed, a warning waits for it and a success is dropped. */
export function showToast(app: AppInstance, toast: ToastContent): void {
  const { ui } = app.stores;
  const { isMenuOpen, deferredToasts } = ui.getState();
  if (isMenuOpen) {
    ui.setState({ toast });
  } else if (
    toast.tone === 'warning' &&
    !deferredToasts.some(({ text }) => text === toast.text)
  ) {
    ui.setState({ deferredToasts: [...deferredToasts, toast] });
  }
}

/** The only toast that can appear with the Menu closed. */
export function showMarkerLimitToast(app: AppInstance): void {
  const { isMenuOpen, isLocked } = app.stores.ui.getState();
  const { blackout } = app.stores.setup.getState();
  if (isMenuOpen || !(isLocked || blackout)) {
    const text = app.i18n.t('markers.limitReached', { max: MAX_MARKER_COUNT });
    app.stores.ui.setState({ toast: { tone: 'warning', text } });
  }
}

/** Replaces the current toast with the next deferred one, or with none. */
export function showNextToast(app: AppInstance): void {
  app.stores.ui.setState(({ isMenuOpen, deferredToasts }) =>
    isMenuOpen
      ? {
          toast: deferredToasts[0] ?? null,
          deferredToasts: deferredToasts.slice(1),
        }
      : { toast: null },
  );
}
