import type { Setup } from '@/setup/schema';
import type { OscSettings } from '@/stores/osc';

import { CONTROLLER_HOST } from '../fakes/fake-osc-transport';
import { createFakeServices } from '../fakes/fake-services';
import { writeSampleFiles } from '../fixtures/presets';
import { launchApp, seedStore } from '../support/launch-app';

export const FRAME_MS = 17;

interface RemoteOptions {
  setup?: Partial<Setup>;
  settings?: Partial<OscSettings>;
}

/** Fake services whose stored settings have remote control and feedback on. */
export function createRemoteServices(settings?: Partial<OscSettings>) {
  const services = createFakeServices();
  seedStore(services, 'osc', {
    enabled: true,
    feedbackEnabled: true,
    feedbackHost: CONTROLLER_HOST,
    ...settings,
  });
  return services;
}

export function waitForFrame(): Promise<void> {
  return jest.advanceTimersByTimeAsync(FRAME_MS);
}

/** The listening app without its screens, under fake timers. */
export async function launchRemote({ setup, settings }: RemoteOptions = {}) {
  jest.useFakeTimers();
  const services = createRemoteServices(settings);
  // The media that SAMPLE_SETUP refers to.
  writeSampleFiles(services.fileStorage);
  const launched = await launchApp({ services, setup });
  const { stores } = launched.app;
  const { oscTransport } = services;
  await waitForFrame();
  return {
    ...launched,
    async receive(...packets: Uint8Array[]) {
      packets.forEach(packet => oscTransport.receivePacket(packet));
      await waitForFrame();
    },
    getSetup: stores.setup.getState,
    getLog: () => stores.oscLog.getState().entries,
    /** Each sent message as `[address, ...args]`. */
    listFeedback: () =>
      oscTransport.sentMessages.map(({ address, args }) => [address, ...args]),
  };
}
