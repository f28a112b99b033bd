import { createAppInstance, type AppInstance } from '@/commands/app-instance';
import { startExport } from '@/commands/export-startup';
import { startHardwareInput } from '@/commands/hardware-input';
import { startMedia } from '@/commands/media-startup';
import { startPresets } from '@/commands/presets-startup';
import { startBrightnessHold } from '@/commands/screen-brightness';
import { startSecondDisplay } from '@/commands/second-display';
import { startStorage } from '@/commands/storage';
import { startOscListener } from '@/osc/listener';
import type { Services } from '@/services';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';

export interface RunningApp {
  app: AppInstance;
  stop: Unsubscribe;
}

/** Loads the stored state and starts everything that runs without a screen. */
export async function startApp(services: Services): Promise<RunningApp> {
  const app = await createAppInstance(services);
  const stop = combineSubscriptions([
    services.screenControl.keepAwake(),
    startStorage(app),
    startHardwareInput(app),
    startBrightnessHold(app),
    startMedia(app),
    startPresets(app),
    startExport(app),
    startSecondDisplay(app),
    startOscListener(app),
  ]);
  return { app, stop };
}
