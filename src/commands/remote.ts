import { oscSettingsSchema, type OscSettings } from '@/stores/osc';

import type { AppInstance } from './app-instance';

export type OscSettingsResult = 'ok' | 'invalid_value' | 'own_address';

export type OscEndpoints = Pick<
  OscSettings,
  'listenPort' | 'feedbackHost' | 'feedbackPort'
>;

export function setRemoteEnabled(app: AppInstance, enabled: boolean): void {
  app.stores.oscStatus.setState({ error: null });
  app.stores.oscSettings.setState({ enabled });
}

export function setFeedbackEnabled(
  app: AppInstance,
  feedbackEnabled: boolean,
): void {
  app.stores.oscSettings.setState({ feedbackEnabled });
}

export function setSenderRestricted(
  app: AppInstance,
  isSenderRestricted: boolean,
): void {
  app.stores.oscSettings.setState({ isSenderRestricted });
}

/** Refuses a change that would send feedback to this app's own listener. */
export function updateOscEndpoints(
  app: AppInstance,
  changes: Partial<OscEndpoints>,
): OscSettingsResult {
  const { oscSettings, oscStatus } = app.stores;
  const { data: settings } = oscSettingsSchema.safeParse({
    ...oscSettings.getState(),
    ...changes,
  });
  if (!settings) {
    return 'invalid_value';
  }
  const { feedbackHost, feedbackPort, listenPort } = settings;
  const isOwnHost =
    feedbackHost === oscStatus.getState().ipAddress ||
    feedbackHost.startsWith('127.');
  if (isOwnHost && feedbackPort === listenPort) {
    return 'own_address';
  }
  oscSettings.setState(settings);
  return 'ok';
}

export async function refreshIpAddress(app: AppInstance): Promise<void> {
  const ipAddress = await app.services.localNetwork.getIpAddress();
  app.stores.oscStatus.setState({ ipAddress });
}

export function clearOscLog(app: AppInstance): void {
  app.stores.oscLog.setState({ entries: [] });
}
