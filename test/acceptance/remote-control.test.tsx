import { render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createUdpOscTransport } from '@/osc/udp-transport';
import type { Setup } from '@/setup/schema';

import { AppView } from '../../app/app-view';
import { createRemoteServices, FRAME_MS } from '../osc/launch-remote';
import { openLoopbackUdpSocket } from '../osc/loopback-udp-socket';
import { packMessage } from '../osc/packets';
import { createMarkers } from '../osc/setups';
import { findFreeUdpPort, openUdpController } from '../osc/udp-controller';
import { launchApp } from '../support/launch-app';
import {
  advanceTime,
  openTab,
  PORTRAIT_DISPLAY,
  renderApp,
  setDisplay,
} from '../support/render-app';

const SOCKET_TIMEOUT = { timeout: 20_000 };

async function renderListeningApp(setup: Partial<Setup> = {}) {
  const services = createRemoteServices();
  const launched = await renderApp({ services, setup });
  async function receiveMessage(address: string) {
    services.oscTransport.receiveMessage(address);
    await advanceTime(FRAME_MS);
  }
  return { ...launched, receiveMessage };
}

test('goes black and answers when /screen/off arrives over real UDP', async () => {
  const controller = await openUdpController();
  const listenPort = await findFreeUdpPort();
  const services = Object.assign(
    createRemoteServices({
      listenPort,
      feedbackHost: '127.0.0.1',
      feedbackPort: controller.port,
    }),
    { oscTransport: createUdpOscTransport(openLoopbackUdpSocket) },
  );
  const { app } = await renderApp({ services, setup: {} });
  await waitFor(
    () => expect(app.stores.oscStatus.getState().isListening).toBe(true),
    SOCKET_TIMEOUT,
  );

  controller.send(packMessage('/screen/off'), listenPort);

  await waitFor(
    () =>
      expect(controller.receivedPackets).toEqual([
        packMessage('/ack', 's', '/screen/off'),
        packMessage('/screen/state', 'i', 0),
      ]),
    SOCKET_TIMEOUT,
  ).finally(controller.close);
  expect(screen.getByTestId('stage')).toHaveStyle({
    backgroundColor: '#000000',
  });
});

test('shows the limit toast for a 13th marker', async () => {
  const { receiveMessage } = await renderListeningApp({
    markers: createMarkers(12),
  });

  await receiveMessage('/marker/add');

  expect(screen.getByText('Marker limit reached (12)')).toBeOnTheScreen();
});

test('shows no toast for a 13th marker while locked', async () => {
  const { receiveMessage } = await renderListeningApp({
    markers: createMarkers(12),
  });
  await receiveMessage('/screen/lock');

  await receiveMessage('/marker/add');

  expect(screen.queryByText('Marker limit reached (12)')).toBeNull();
});

test('shows nothing on the Stage when the socket fails', async () => {
  const { services } = await renderListeningApp();

  services.oscTransport.failSocket();
  await advanceTime(FRAME_MS);

  expect(screen.queryByText(/./)).toBeNull();
});

test('renders nothing for a logged message while another tab is open', async () => {
  const onRender = jest.fn();
  const launched = await launchApp({ services: createRemoteServices() });
  render(
    <Profiler id="app" onRender={onRender}>
      <AppView app={launched.app} />
    </Profiler>,
  );
  setDisplay(PORTRAIT_DISPLAY);
  await openTab(launched, 'Remote');
  await openTab(launched, 'Color');
  await advanceTime(1000);
  onRender.mockClear();

  launched.services.oscTransport.receiveMessage('/fader/1');
  await advanceTime(FRAME_MS);

  expect(launched.app.stores.oscLog.getState().entries).toHaveLength(1);
  expect(onRender).not.toHaveBeenCalled();
});
