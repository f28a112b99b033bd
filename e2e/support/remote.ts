import { expect } from '@playwright/test';

import type { OscSettings } from '@/stores/osc';

import { findFreeUdpPort } from '../../test/osc/udp-controller';
import type { Preview } from './preview';

/** Launches into the Remote tab, listening on a free port, which it returns. */
export async function launchListening(
  preview: Preview,
  settings: Partial<OscSettings> = {},
): Promise<number> {
  const listenPort = await findFreeUdpPort();
  await preview.seedStore('osc', { enabled: true, listenPort, ...settings });
  await preview.launch({});
  await preview.openTab('remote');
  await expect(
    preview.page.getByText(preview.t('remote.status.listening')),
  ).toBeVisible();
  return listenPort;
}
