/** The snapshot is every key and file that version 1 wrote. Never regenerate it. */
import { loadTakes } from '@/commands/takes';

import { createFakeServices } from '../fakes/fake-services';
import { inlineMedia, INLINED_SAMPLE_SETUP } from '../fixtures/presets';
import snapshot from '../fixtures/presets/version-1-storage.json';
import { launchApp } from '../support/launch-app';
import {
  listPresetNames,
  listStoredPaths,
  waitUntilStored,
} from '../support/presets';

async function launchFromSnapshot(omittedKey?: string) {
  const services = createFakeServices();
  for (const [key, text] of Object.entries(snapshot.values)) {
    if (key !== omittedKey) {
      services.keyValueStorage.values.set(key, text);
    }
  }
  for (const [path, base64] of Object.entries(snapshot.base64Files)) {
    services.fileStorage.files.set(
      path,
      new Uint8Array(Buffer.from(base64, 'base64')),
    );
  }
  const launched = await launchApp({ services });
  await waitUntilStored(launched.app);
  return launched;
}

test('reads every key', async () => {
  const { app } = await launchFromSnapshot();

  expect(app.persistence.unreadableNames).toEqual([]);
});

test('keeps every file', async () => {
  const { services } = await launchFromSnapshot();

  expect(listStoredPaths(services)).toEqual(
    Object.keys(snapshot.base64Files).sort(),
  );
});

test('restores the live setup and its media', async () => {
  const { app, services } = await launchFromSnapshot();

  expect(
    inlineMedia(app.stores.setup.getState(), services.fileStorage),
  ).toEqual(INLINED_SAMPLE_SETUP);
});

test('restores the previous setup', async () => {
  const { app } = await launchFromSnapshot();

  expect(app.stores.previousSetup.getState().setup).toMatchObject({
    brightness: 22,
    overlays: [{ fileUri: 'media/call-button.png' }],
  });
});

test.each([
  ['its index', undefined],
  ['its directories alone', 'keyplate.presetIndex'],
])('lists the presets from %s', async (_, omittedKey) => {
  const { app } = await launchFromSnapshot(omittedKey);

  expect(listPresetNames(app)).toEqual(['Gray', 'Küche 12 🎬']);
});

test.each([
  ['preferences', { appearance: 'dark', heldBrightness: 65, language: 'de' }],
  ['oscSettings', { enabled: true, listenPort: 8001, feedbackPort: 9001 }],
  [
    'exportOptions',
    { resolution: 'custom', customSize: { width: 4096, height: 1716 } },
  ],
])('restores %s', async (storeName, expectedState) => {
  const { app } = await launchFromSnapshot();

  expect(app.stores[storeName].getState()).toMatchObject(expectedState);
});

test('lists the touch log', async () => {
  const { app } = await launchFromSnapshot();

  await loadTakes(app);

  expect(app.stores.takes.getState().takes).toMatchObject([{ takeNumber: 1 }]);
});
