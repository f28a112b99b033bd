import type { Rgb } from '@/setup/schema';

import type { AppInstance } from './app-instance';

export function setBackdropColor(app: AppInstance, { r, g, b }: Rgb): void {
  app.stores.setup.setState({ bgColor: { r, g, b } });
}

export function setBrightness(app: AppInstance, brightness: number): void {
  app.stores.setup.setState({ brightness });
}

export function setBlackout(app: AppInstance, blackout: boolean): void {
  const { setup, ui } = app.stores;
  setup.setState({ blackout });
  if (blackout && !ui.getState().isMenuOpen) {
    ui.setState({ toast: null });
  }
}

export function toggleBlackout(app: AppInstance): void {
  setBlackout(app, !app.stores.setup.getState().blackout);
}
