import { act, screen } from '@testing-library/react-native';

import type { OscSettings } from '@/stores/osc';

import { createRemoteServices, FRAME_MS } from '../osc/launch-remote';
import { packMessage } from '../osc/packets';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  submitField,
} from '../support/render-app';

const OWN_ADDRESS_ERROR = /^Feedback would come back to this device/;

async function openRemoteTab(settings?: Partial<OscSettings>) {
  const services = createRemoteServices(settings);
  const launched = await renderApp({ services, setup: {} });
  await openTab(launched, 'Remote');
  return {
    ...launched,
    getSettings: launched.app.stores.oscSettings.getState,
    async receive(packet: Uint8Array, senderHost?: string) {
      services.oscTransport.receivePacket(packet, senderHost);
      await advanceTime(FRAME_MS);
    },
  };
}

function getRemoteSwitch() {
  return screen.getByRole('switch', { name: 'Remote control' });
}

describe('the switch', () => {
  test('starts listening', async () => {
    await openRemoteTab({ enabled: false });

    await press('Remote control');

    expect(screen.getByText('Listening for OSC')).toBeOnTheScreen();
  });

  test('turns off with an error when the port is taken', async () => {
    const { services } = await openRemoteTab({ enabled: false });
    services.oscTransport.takenPorts.add(8000);

    await press('Remote control');

    expect(screen.getByText(/^Port 8000 can’t be opened/)).toBeOnTheScreen();
    expect(getRemoteSwitch()).not.toBeChecked();
  });

  test('turns off with an error when the socket fails', async () => {
    const { services } = await openRemoteTab();

    await act(async () => services.oscTransport.failSocket());

    expect(screen.getByText(/port 8000 was lost/)).toBeOnTheScreen();
    expect(getRemoteSwitch()).not.toBeChecked();
  });

  test('turns on again with Try again', async () => {
    const { services } = await openRemoteTab();
    await act(async () => services.oscTransport.failSocket());

    await press('Try again');

    expect(services.oscTransport.boundPorts).toEqual([8000]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test.each([
  ['10.0.0.7', '10.0.0.7'],
  [null, 'No network'],
])('shows a device address that changed to %s', async (address, expected) => {
  const { services } = await openRemoteTab();

  services.localNetwork.ipAddress = address;
  await advanceTime(2000);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('the fields', () => {
  test.each(['80', '65536', '', '8e3', '8000.5'])(
    'refuse the listen port "%s"',
    async text => {
      await openRemoteTab();

      await submitField('Listen port', text);

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Choose a port from 1024 to 65535',
      );
    },
  );

  test.each(['192.168.1', '192.168.1.256', 'desk.local', '255.255.255.255'])(
    'refuse the controller address %s',
    async text => {
      await openRemoteTab();

      await submitField('Controller address', text);

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Enter an address like 192.168.1.10',
      );
    },
  );

  test.each([' 10.0.0.20 ', '10,0,0,20', '010.000.000.020', '１０.０.０.２０'])(
    'read the controller address "%s" as 10.0.0.20',
    async text => {
      const { getSettings } = await openRemoteTab();

      await submitField('Controller address', text);

      expect(getSettings().feedbackHost).toBe('10.0.0.20');
    },
  );

  test.each([
    ['Controller address', '192.168.1.24', { feedbackPort: 8000 }],
    ['Controller address', '127.0.0.1', { feedbackPort: 8000 }],
    ['Feedback port', '8000', { feedbackHost: '192.168.1.24' }],
    ['Listen port', '9000', { feedbackHost: '192.168.1.24' }],
  ])('refuse %s %s as this device itself', async (name, text, settings) => {
    await openRemoteTab(settings);

    await submitField(name, text);

    expect(screen.getByRole('alert')).toHaveTextContent(OWN_ADDRESS_ERROR);
  });

  test.each([
    ['Send feedback', /address to send feedback/],
    ['Only this controller', /^Every command is ignored/],
  ])('ask for the address that %s needs', async (name, expectedText) => {
    await openRemoteTab({ feedbackEnabled: false, feedbackHost: '' });

    await press(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('the log', () => {
  test.each([
    ['/color 0 177', 'Needs r g b', packMessage('/color', 'ii', 0, 177)],
    [
      '/brightness 101',
      'Values must be from 0 to 100',
      packMessage('/brightness', 'i', 101),
    ],
    [
      '/color 0 0.5 1',
      'For values from 0 to 1, use /color/normalized',
      packMessage('/color', 'fff', 0, 0.5, 1),
    ],
    ['/fader/1 0.4', 'Unknown', packMessage('/fader/1', 'f', 0.4)],
    ['/{{port}} <b>', 'Unknown', packMessage('/{{port}}', 's', '<b>')],
  ])('shows %s with "%s"', async (expectedText, expectedReason, packet) => {
    const { receive } = await openRemoteTab();

    await receive(packet);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('names an ignored sender', async () => {
    const { receive } = await openRemoteTab({ isSenderRestricted: true });

    await receive(packMessage('/screen/off'), '192.168.1.66');

    expect(screen.getByText(/^Sent by 192\.168\.1\.66/)).toBeOnTheScreen();
  });

  test('shows the last message of a burst', async () => {
    const { receive } = await openRemoteTab();

    await receive(packMessage('/first'));
    await receive(packMessage('/last'));
    await advanceTime(500);

    expect(screen.getByText('/last')).toBeOnTheScreen();
  });

  test('empties with Clear', async () => {
    const { receive } = await openRemoteTab();
    await receive(packMessage('/screen/on'));

    await press('Clear');

    expect(screen.getByText(/^Nothing yet/)).toBeOnTheScreen();
  });
});

describe('the settings', () => {
  const CUSTOM_SETTINGS = {
    enabled: true,
    listenPort: 8001,
    feedbackEnabled: true,
    feedbackHost: '10.0.0.20',
    feedbackPort: 53000,
    isSenderRestricted: true,
  };

  test('survive a relaunch', async () => {
    const launched = await openRemoteTab();
    await submitField('Listen port', '8001');
    await advanceTime(300);

    const { services } = await renderApp({ services: launched.forceQuit() });

    expect(services.oscTransport.boundPorts).toEqual([8001]);
  });

  test('survive Reset', async () => {
    const launched = await openRemoteTab(CUSTOM_SETTINGS);
    await openTab(launched, 'Settings');

    await press('Reset to defaults');
    await press('Reset');

    expect(screen.getByText('Defaults restored')).toBeOnTheScreen();
    expect(launched.getSettings()).toEqual(CUSTOM_SETTINGS);
  });
});
