import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';

import type { AppInstance } from '@/commands/app-instance';
import { FONT_SOURCES } from '@/config/fonts';
import type { Services } from '@/services';

import { AppView } from './app-view';
import { startApp } from './start-app';

/** Draws nothing under the splash screen until the stored setup is loaded. */
export function AppRoot({
  services,
}: {
  services: Services;
}): ReactElement | null {
  const [app, setApp] = useState<AppInstance | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    const runningApp = startApp(services);
    runningApp.then(running => setApp(running.app));
    return () => {
      runningApp.then(running => running.stop());
    };
  }, [services]);

  return app && (areFontsLoaded || fontError) ? <AppView app={app} /> : null;
}
