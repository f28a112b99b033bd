import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppRoot } from '../../app/app-root';
import { createFakeServices } from '../fakes/fake-services';
import { seedStore } from '../support/launch-app';
import { CORNERS_AND_CENTER } from '../support/marker-fixtures';
import {
  advanceTime,
  openTab,
  PORTRAIT_DISPLAY,
  press,
  renderApp,
  setDisplay,
  submitField,
} from '../support/render-app';
import { DEFAULT_SETUP } from '@/setup/defaults';
import * as swatches from '@/setup/swatches';

const HINT = 'Tap with three fingers';

describe('a fresh install', () => {
  test('shows a full-screen green Stage', async () => {
    await renderApp();

    expect(screen.getByTestId('stage')).toHaveStyle({
      backgroundColor: '#00B140',
      width: 390,
      height: 844,
    });
  });

  test('hides the status bar and the home indicator', async () => {
    await renderApp();

    const screens = screen.UNSAFE_getAllByProps({
      statusBarHidden: true,
      homeIndicatorHidden: true,
    });

    expect(screens).not.toHaveLength(0);
  });

  test('keeps the screen awake', async () => {
    const { services } = await renderApp();
    expect(services.screenControl.isKeptAwake).toBe(true);
  });

  test('shows the hint for a few seconds', async () => {
    await renderApp();
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await advanceTime(7000);

    expect(screen.queryByText(HINT)).toBeNull();
  });

  test('names Shift+click in the hint when there is a pointer', async () => {
    const services = createFakeServices();
    services.hardwareInput.isPointerConnected = true;

    await renderApp({ services });

    expect(screen.getByText(/Shift\+click/)).toBeOnTheScreen();
  });
});

describe('a relaunch', () => {
  test('shows the same setup after a force quit', async () => {
    const launched = await renderApp();
    await openTab(launched, 'Color');
    await submitField('Hex color', '#123456');
    await openTab(launched, 'Markers');
    await press('Corner markers');
    await advanceTime(300);

    await renderApp({ services: launched.forceQuit() });

    expect(screen.getByTestId('stage')).toHaveStyle({
      backgroundColor: '#123456',
    });
    expect(screen.getAllByTestId('cornerMarker')).toHaveLength(4);
  });

  test('shows no hint once the Menu has been opened', async () => {
    const launched = await renderApp();
    await openTab(launched, 'Color');
    await act(async () => launched.services.lifecycle.setForeground(false));

    await renderApp({ services: launched.forceQuit() });

    expect(screen.queryByText(HINT)).toBeNull();
  });

  test('keeps the splash screen up until the stored setup is laid out', async () => {
    const services = createFakeServices();
    seedStore(services, 'setup', {
      ...DEFAULT_SETUP,
      bgColor: { r: 0, g: 0, b: 255 },
    });
    render(<AppRoot services={services} />);
    await advanceTime(0);
    setDisplay(PORTRAIT_DISPLAY);
    expect(screen.getByTestId('stage')).toHaveStyle({
      backgroundColor: '#0000FF',
    });
    expect(services.screenControl.isSplashVisible).toBe(true);

    fireEvent(screen.getByTestId('stage-screen'), 'layout');

    expect(services.screenControl.isSplashVisible).toBe(false);
  });

  test('reports an unreadable setup only once the Menu opens', async () => {
    const services = createFakeServices();
    services.keyValueStorage.values.set('keyplate.setup', '{"version":1,"sta');
    const launched = await renderApp({ services });
    expect(screen.queryByText(/couldn't be read/)).toBeNull();

    await openTab(launched, 'Color');

    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
  });
});

describe('Reset', () => {
  const setup = { brightness: 50, markers: CORNERS_AND_CENTER };

  test('restores the defaults after confirmation', async () => {
    const launched = await renderApp({ setup });
    await openTab(launched, 'Settings');

    await press('Reset to defaults');
    await press('Reset');

    expect(launched.app.stores.setup.getState()).toEqual(DEFAULT_SETUP);
  });

  test('changes nothing when cancelled', async () => {
    const launched = await renderApp({ setup });
    await openTab(launched, 'Settings');

    await press('Reset to defaults');
    await press('Cancel');

    expect(launched.app.stores.setup.getState()).toMatchObject(setup);
  });
});

test('says in the Menu when changes cannot be saved', async () => {
  const launched = await renderApp();
  launched.services.keyValueStorage.isFull = true;

  await openTab(launched, 'Color');
  await advanceTime(300);

  expect(screen.getByText(/Changes can't be saved/)).toBeOnTheScreen();
});

test('recovers from a render error with the setup intact', async () => {
  const launched = await renderApp({ setup: { markers: CORNERS_AND_CENTER } });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(swatches, 'findSwatch').mockImplementation(() => {
    throw new Error('injected render failure');
  });
  await act(async () => launched.services.hardwareInput.shiftClick());
  jest.restoreAllMocks();

  await press('Back to the stage');

  expect(screen.getAllByTestId('cornerMarker')).toHaveLength(4);
});
