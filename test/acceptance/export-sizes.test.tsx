import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  pressExportButton,
  finishCapture,
  INCLUDE_HIDDEN,
  listSharedSizes,
  openExportTab,
  openExportTabWithMedia,
  pressButton,
} from '../support/export';
import { advanceTime, press, submitField } from '../support/render-app';

test.each([
  [['HD'], 1920, 1080],
  [['HD', 'Portrait'], 1080, 1920],
  [['8K'], 7680, 4320],
  [['Screen'], 780, 1688],
  [['Custom', 'Portrait'], 1080, 2048],
])('%j exports %ix%i', async (choices, width, height) => {
  const launched = await openExportTab();

  for (const choice of choices) {
    await press(choice);
  }
  await pressExportButton('Export');

  expect(listSharedSizes(launched)).toEqual([{ width, height }]);
});

test('uses a custom width whose field still has focus', async () => {
  const launched = await openExportTab();
  await press('Custom');

  fireEvent.changeText(screen.getByLabelText('Width'), '501');
  await pressExportButton('Export');

  expect(listSharedSizes(launched)).toEqual([{ width: 501, height: 1080 }]);
});

test('refuses to export with a custom height out of range', async () => {
  await openExportTab();
  await press('Custom');

  fireEvent.changeText(screen.getByLabelText('Height'), '7681');
  await pressButton('Export');

  expect(
    screen.getByText('Enter a whole number from 16 to 7680'),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('capture', INCLUDE_HIDDEN)).toBeNull();
});

test('does not wait for an overlay that is thinner than a pixel', async () => {
  const { app, services } = await openExportTabWithMedia({
    background: null,
    video: null,
  });
  const [overlay] = app.stores.setup.getState().overlays;
  await act(async () =>
    app.stores.setup.setState({ overlays: [{ ...overlay, scale: 0.05 }] }),
  );
  await press('Custom');
  await submitField('Height', '16');

  await pressButton('Export');
  await finishCapture([]);

  expect(services.fileSharing.sharedFiles).toHaveLength(1);
});

test('remembers the options over a relaunch', async () => {
  const launched = await openExportTab();
  await press('8K');
  await press('Portrait');
  await advanceTime(300);

  await openExportTab({ services: launched.forceQuit() });

  expect(screen.getByText('4320 × 7680 · PNG')).toBeOnTheScreen();
});
