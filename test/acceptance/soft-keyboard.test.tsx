import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { openTab, press, renderApp } from '../support/render-app';

/** The keyboard covers the bottom 344 pt of the 844 pt display. */
function showSoftKeyboard() {
  act(() => {
    for (const name of ['keyboardWillShow', 'keyboardDidShow']) {
      DeviceEventEmitter.emit(name, {
        endCoordinates: { screenY: 500, height: 344 },
      });
    }
  });
}

test('ends the Menu above the keyboard', async () => {
  await openTab(await renderApp(), 'Color');

  showSoftKeyboard();

  expect(screen.getByTestId('menu-surface')).toHaveStyle({
    paddingBottom: 344,
  });
});

test('centers a prompt above the keyboard', async () => {
  await openTab(await renderApp(), 'Presets');
  await press('Save current');

  showSoftKeyboard();

  expect(screen.getByTestId('dialog-area')).toHaveStyle({ paddingBottom: 356 });
});
