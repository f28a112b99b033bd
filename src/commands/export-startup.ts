import type { Unsubscribe } from '@/services/subscription';

import type { AppInstance } from './app-instance';
import { reportTooLarge } from './export-failure';
import { loadTakes } from './takes';

function reportInterruptedExport(app: AppInstance): void {
  const { runningExport } = app.stores;
  const { pixelSize } = runningExport.getState();
  if (pixelSize) {
    runningExport.setState({ pixelSize: null });
    void reportTooLarge(app, pixelSize, 'interrupted');
  }
}

export function startExport(app: AppInstance): Unsubscribe {
  reportInterruptedExport(app);
  void loadTakes(app);
  // The system can kill a backgrounded app without running its timers again.
  return app.services.lifecycle.subscribeToForeground(isInForeground => {
    if (!isInForeground) {
      void app.stores.takes.getState().recording?.writer.flush();
    }
  });
}
