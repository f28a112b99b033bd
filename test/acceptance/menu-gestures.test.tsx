import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SETUP } from '@/setup/defaults';

import {
  STAGE_CENTER,
  THREE_FINGERS,
  TOP_CORNERS,
  touchStage,
} from '../support/gestures';
import {
  advanceTime,
  openTab,
  press,
  pressKey,
  renderApp,
} from '../support/render-app';

function renderWithGestures(changes) {
  return renderApp({
    setup: { gesture: { ...DEFAULT_SETUP.gesture, ...changes } },
  });
}

function isMenuOpen() {
  return screen.queryByTestId('menu') !== null;
}

describe('opening the Menu', () => {
  test('opens on a three-finger tap', async () => {
    await renderApp();
    await touchStage(THREE_FINGERS);
    expect(isMenuOpen()).toBe(true);
  });

  test('opens on a long press', async () => {
    await renderApp();
    await touchStage([STAGE_CENTER], 800);
    expect(isMenuOpen()).toBe(true);
  });

  test('opens on the chosen number of taps, and not before', async () => {
    await renderWithGestures({ multiTapCount: 3 });
    const states = [];

    for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
      await touchStage([STAGE_CENTER]);
      states.push(isMenuOpen());
    }

    expect(states).toEqual([false, false, true, true]);
  });

  test('ignores a gesture that is turned off', async () => {
    await renderWithGestures({ threeFinger: false });
    await touchStage(THREE_FINGERS);
    expect(isMenuOpen()).toBe(false);
  });

  test('opens when both top corners are held for 2 s', async () => {
    await renderWithGestures({ longPress: false });
    await touchStage(TOP_CORNERS, 2000);
    expect(isMenuOpen()).toBe(true);
  });

  test('opens on Shift+click', async () => {
    const { services } = await renderApp();
    await act(async () => services.hardwareInput.shiftClick());
    expect(isMenuOpen()).toBe(true);
  });

  test('opens on the accessibility action', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText('Stage'), 'accessibilityAction', {
      nativeEvent: { actionName: 'openMenu' },
    });
    await advanceTime(0);
    expect(isMenuOpen()).toBe(true);
  });

  test('reopens on the last tab', async () => {
    const launched = await renderApp();
    await openTab(launched, 'Markers');
    await press('Close menu');

    await pressKey(launched, 'k', true);

    expect(
      screen.getByRole('button', { name: 'Add marker' }),
    ).toBeOnTheScreen();
  });
});

describe('closing the Menu', () => {
  test('closes on a tap on the Stage', async () => {
    await openTab(await renderApp(), 'Color');
    await touchStage([{ x: 195, y: 100 }]);
    expect(isMenuOpen()).toBe(false);
  });

  test('closes only the dialog on the first Android Back', async () => {
    const launched = await renderApp();
    await openTab(launched, 'Settings');
    await press('Reset to defaults');

    await act(async () => launched.services.lifecycle.pressBack());

    expect(screen.queryByText('Reset to defaults?')).toBeNull();
    expect(isMenuOpen()).toBe(true);
  });
});

test('refuses to turn the last gesture off', async () => {
  await openTab(await renderWithGestures({ threeFinger: false }), 'Settings');

  await press('Long press');

  expect(screen.getByRole('switch', { name: 'Long press' })).toBeChecked();
  expect(screen.getByText(/Keep at least one gesture on/)).toBeOnTheScreen();
});
