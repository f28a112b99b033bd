import { launchApp } from '../../test/support/launch-app';
import { lockStage, unlockStage } from './lock';
import { updatePreferences } from './settings';

const HELD_AT_70 = { isBrightnessHeld: true, heldBrightness: 70 };

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

test('leaves the backlight alone by default', async () => {
  const { services } = await launchApp();

  expect(services.screenControl.heldBrightness).toBeNull();
});

test('holds the chosen level again after a relaunch', async () => {
  const { app, forceQuit } = await launchApp();
  updatePreferences(app, HELD_AT_70);
  await app.persistence.flush();

  const { services } = await launchApp({ services: forceQuit() });

  expect(services.screenControl.heldBrightness).toBe(0.7);
});

test("freezes the user's level while locked", async () => {
  const { app, services } = await launchApp();

  lockStage(app);
  await flushPromises();

  expect(services.screenControl.heldBrightness).toBe(0.4);
});

test('releases the level on unlocking', async () => {
  const { app, services } = await launchApp();
  lockStage(app);
  await flushPromises();

  unlockStage(app);

  expect(services.screenControl.heldBrightness).toBeNull();
});
