import { act, screen } from '@testing-library/react-native';

import { lockStage } from '@/commands/lock';

import {
  STAGE_CENTER,
  THREE_FINGERS,
  TOP_CORNERS,
  touchStage,
} from '../support/gestures';
import { TWELVE_MARKERS } from '../support/marker-fixtures';
import {
  advanceTime,
  openTab,
  press,
  pressKey,
  renderApp,
} from '../support/render-app';

async function renderLocked(setup = {}) {
  const launched = await renderApp({ setup });
  await act(async () => lockStage(launched.app));
  return launched;
}

function isLocked({ app }) {
  return app.stores.ui.getState().isLocked;
}

test('says how to unlock before it first locks', async () => {
  const launched = await renderApp();
  await openTab(launched, 'Color');

  await press('Lock for take');

  expect(screen.getByText(/hold both top corners/)).toBeOnTheScreen();
  expect(isLocked(launched)).toBe(false);
});

test('locks at once the second time', async () => {
  const launched = await renderApp();
  await openTab(launched, 'Color');
  await press('Lock for take');
  await press('Lock');
  await openTab(launched, 'Color');

  await press('Lock for take');

  expect(isLocked(launched)).toBe(true);
});

test('ignores menu gestures and Shift+click', async () => {
  const { services } = await renderLocked();

  await touchStage(THREE_FINGERS);
  await touchStage([STAGE_CENTER], 3000);
  await act(async () => services.hardwareInput.shiftClick());

  expect(screen.queryByTestId('menu')).toBeNull();
});

test('shows no limit toast', async () => {
  await pressKey(await renderLocked({ markers: TWELVE_MARKERS }), 'm');

  expect(screen.queryByText('Marker limit reached (12)')).toBeNull();
});

test('still blacks out on Tab', async () => {
  await pressKey(await renderLocked(), 'Tab');

  expect(screen.getByTestId('stage')).toHaveStyle({
    backgroundColor: '#000000',
  });
});

test('freezes the orientation', async () => {
  await renderLocked();

  expect(
    screen.UNSAFE_getAllByProps({ screenOrientation: 'portrait_up' }),
  ).not.toHaveLength(0);
});

test('unlocks when both top corners are held for 2 s', async () => {
  const launched = await renderLocked();

  await touchStage(TOP_CORNERS, 2000);

  expect(isLocked(launched)).toBe(false);
});

test('unlocks on the Menu combination', async () => {
  const launched = await renderLocked();

  await pressKey(launched, 'k', true);

  expect(isLocked(launched)).toBe(false);
});

test('launches unlocked', async () => {
  const launched = await renderLocked();
  await advanceTime(300);

  expect(isLocked(await renderApp({ services: launched.forceQuit() }))).toBe(
    false,
  );
});
