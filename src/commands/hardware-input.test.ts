import { launchApp } from '../../test/support/launch-app';
import { runCue } from './cue';
import { openMenu } from './menu';

test('adds a marker on M', async () => {
  const { app, services } = await launchApp();

  services.hardwareInput.pressKey('m');

  expect(app.stores.setup.getState().markers).toHaveLength(1);
});

test('does not toggle on key repeat', async () => {
  const { app, services } = await launchApp();

  services.hardwareInput.pressKey('Tab');
  services.hardwareInput.pressKey('Tab', { isRepeat: true });

  expect(app.stores.setup.getState().blackout).toBe(true);
});

test.each(['Tab', 'Space', 'Backspace', 'm', 'h', 'r'])(
  'leaves %s to a focused Menu field',
  async key => {
    const { app, services } = await launchApp();
    openMenu(app);
    app.stores.ui.setState({ isFieldFocused: true });

    expect(services.hardwareInput.pressKey(key)).toBe(false);
  },
);

test('closes the Menu on Escape', async () => {
  const { app, services } = await launchApp();
  openMenu(app);

  services.hardwareInput.pressKey('Escape');

  expect(app.stores.ui.getState().isMenuOpen).toBe(false);
});

test('runs a key after the cue that is under way', async () => {
  const { app, services } = await launchApp();
  const slowCue = runCue(app, async () => {
    await Promise.resolve();
    app.stores.setup.setState({ blackout: false });
  });

  services.hardwareInput.pressKey('Tab');
  await slowCue;
  await runCue(app, () => {});

  expect(app.stores.setup.getState().blackout).toBe(true);
});
