import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fake-services';
import { launchApp } from '../support/launch-app';
import {
  LANDSCAPE_DISPLAY,
  openTab,
  PORTRAIT_DISPLAY,
  pressKey,
  renderApp,
} from '../support/render-app';

const CORNER_MARKER = { id: 'corner', x: 1, y: 1, isCorner: true };

async function launchWithDisplay(setup = {}) {
  const launched = await launchApp({ setup });
  const display = launched.services.secondDisplay;
  display.setMetrics(LANDSCAPE_DISPLAY);
  return { ...launched, display };
}

test('draws nothing while no second display is present', async () => {
  const launched = await launchApp();

  await pressKey(launched, 'Tab');

  expect(launched.services.secondDisplay.drawCount).toBe(0);
});

test('shows the stored backdrop on a display that is present at launch', async () => {
  const services = createFakeServices();
  services.secondDisplay.setMetrics(LANDSCAPE_DISPLAY);

  await launchApp({ services, setup: { bgColor: { r: 0, g: 71, b: 187 } } });

  expect(services.secondDisplay.visibleScene.backgroundColor).toBe('#0047BB');
});

test('blacks out the second display on Tab', async () => {
  const launched = await launchWithDisplay();

  await pressKey(launched, 'Tab');

  expect(launched.display.visibleScene.backgroundColor).toBe('#000000');
});

test('moves a corner marker when the second display rotates', async () => {
  const { display } = await launchWithDisplay({ markers: [CORNER_MARKER] });

  display.setMetrics(PORTRAIT_DISPLAY);

  expect(display.visibleScene.shapes[0]).toMatchObject({ x: 326, y: 746 });
});

test('shows the backdrop again after folding and unfolding', async () => {
  const { display } = await launchWithDisplay();

  display.setMetrics(null);
  display.setMetrics(LANDSCAPE_DISPLAY);

  expect(display.visibleScene.backgroundColor).toBe('#00B140');
});

test('sends nothing for a change that the second display does not show', async () => {
  const launched = await launchWithDisplay({ markersHidden: true });

  await pressKey(launched, 'm');
  await pressKey(launched, 'k', true);

  expect(launched.display.drawCount).toBe(1);
});

test('shows a connected second display in Settings', async () => {
  const launched = await renderApp();
  await openTab(launched, 'Settings');

  act(() => launched.services.secondDisplay.setMetrics(LANDSCAPE_DISPLAY));

  expect(screen.getByText('Second display connected')).toBeOnTheScreen();
});

test('drops the second display from Settings when it is disconnected', async () => {
  const launched = await renderApp();
  launched.services.secondDisplay.setMetrics(LANDSCAPE_DISPLAY);
  await openTab(launched, 'Settings');

  act(() => launched.services.secondDisplay.setMetrics(null));

  expect(screen.queryByText('Second display connected')).toBeNull();
});
