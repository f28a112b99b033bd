import { screen } from '@testing-library/react-native';

import {
  openTab,
  press,
  pressKey,
  renderApp,
  submitField,
} from '../support/render-app';

function expectStageColor(backgroundColor) {
  expect(screen.getByTestId('stage')).toHaveStyle({ backgroundColor });
}

test('shows #000080 for pure blue at brightness 50', async () => {
  await openTab(await renderApp(), 'Color');

  await submitField('Red value', '0');
  await submitField('Green value', '0');
  await submitField('Blue value', '255');
  await submitField('Brightness value', '50');

  expectStageColor('#000080');
});

test('goes black on Tab', async () => {
  await pressKey(await renderApp(), 'Tab');

  expectStageColor('#000000');
});

test('returns to the stored color on the second Tab', async () => {
  const launched = await renderApp();

  await pressKey(launched, 'Tab');
  await pressKey(launched, 'Tab');

  expectStageColor('#00B140');
});

test('applies a swatch', async () => {
  await openTab(await renderApp(), 'Color');

  await press('Chroma blue');

  expectStageColor('#0047BB');
});

test('reads the full-width digits of a Japanese keyboard', async () => {
  await openTab(await renderApp(), 'Color');

  await submitField('Red value', '２５５');

  expectStageColor('#FFB140');
});

test('applies a typed hex color', async () => {
  await openTab(await renderApp(), 'Color');

  await submitField('Hex color', ' #0f0 ');

  expectStageColor('#00FF00');
});

test.each([
  ['Hex color', 'green', 'Enter a hex color such as #00B140.'],
  ['Red value', '256', 'Enter a number from 0 to 255.'],
  ['Brightness value', '', 'Enter a number from 0 to 100.'],
])('refuses %s %j and says why', async (field, text, expectedMessage) => {
  await openTab(await renderApp(), 'Color');

  await submitField(field, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expectStageColor('#00B140');
});
