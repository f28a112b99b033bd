import type { AppInstance } from '@/commands/app-instance';
import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup } from '@/setup/schema';

import { startApp } from '../../app/start-app';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';

export interface LaunchOptions {
  services?: FakeServices;
  /** Stored before the launch. Omit it for a fresh install. */
  setup?: Partial<Setup>;
}

export interface LaunchedApp {
  app: AppInstance;
  services: FakeServices;
  /** Kills the app without saving, and returns services on the same storage. */
  forceQuit: () => FakeServices;
}

const stopFunctions = new Set<() => void>();

afterEach(() => {
  stopFunctions.forEach(stop => stop());
  stopFunctions.clear();
});

export function seedStore(
  services: FakeServices,
  name: string,
  state: object,
): void {
  const text = JSON.stringify({ version: 1, state });
  services.keyValueStorage.values.set(`keyplate.${name}`, text);
}

/** The whole app without its screens, for tests of commands, keys and OSC. */
export async function launchApp({
  services = createFakeServices(),
  setup,
}: LaunchOptions = {}): Promise<LaunchedApp> {
  if (setup) {
    seedStore(services, 'setup', { ...DEFAULT_SETUP, ...setup });
    seedStore(services, 'preferences', { hasOpenedMenu: true });
  }
  const { app, stop } = await startApp(services);
  stopFunctions.add(stop);
  return {
    app,
    services,
    forceQuit() {
      stop();
      stopFunctions.delete(stop);
      return createFakeServices(services);
    },
  };
}
