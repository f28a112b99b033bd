import { DEFAULT_SETUP } from '@/setup/defaults';

import { SAMPLE_MEDIA_PATHS, SAMPLE_SETUP } from '../../test/fixtures/presets';
import { launchApp } from '../../test/support/launch-app';
import {
  createSampleOptions,
  createServicesWithPresets,
  importNamedPreset,
  listPresetNames,
  listStoredPaths,
  relaunchApp,
  waitUntilStored,
} from '../../test/support/presets';
import { removeUnreferencedFiles } from './cleanup';
import { resetToDefaults } from './settings';

async function launchAndCleanUp(options) {
  const launched = await launchApp(options);
  await waitUntilStored(launched.app);
  return launched;
}

function launchWithStoredSetupText(text: string) {
  const { services } = createSampleOptions();
  services.keyValueStorage.values.set('keyplate.setup', text);
  return launchAndCleanUp({ services });
}

it.each(['tmp/a/export.png', 'media/orphan.png', 'presets/a/1/media/b.png'])(
  'removes %s at launch',
  async path => {
    const options = createSampleOptions();
    options.services.fileStorage.files.set(path, new Uint8Array(1));

    const { services } = await launchAndCleanUp(options);

    expect(listStoredPaths(services)).toEqual(SAMPLE_MEDIA_PATHS);
  },
);

it('removes the files of an overwritten revision', async () => {
  const { app, services } = await launchApp();
  const { id } = await importNamedPreset(app, 'Kitchen');

  await importNamedPreset(app, 'Kitchen');
  await waitUntilStored(app);

  expect(await services.fileStorage.listDirectory(`presets/${id}`)).toEqual([
    { name: '2', isDirectory: true },
  ]);
});

it('removes the media of a previous setup that was displaced', async () => {
  const { app, services } = await launchAndCleanUp(createSampleOptions());
  resetToDefaults(app);
  app.stores.setup.setState({ brightness: 33 });

  resetToDefaults(app);
  await waitUntilStored(app);

  expect(listStoredPaths(services)).toEqual([]);
});

it('stores the setup before it removes a file that the stored one used', async () => {
  const { app, forceQuit } = await launchAndCleanUp(createSampleOptions());
  app.stores.setup.setState({ video: null });

  await removeUnreferencedFiles(app);

  const relaunched = await launchApp({ services: forceQuit() });
  expect(relaunched.app.stores.setup.getState().video).toBeNull();
});

it('removes nothing while the setup cannot be stored', async () => {
  const { app, services } = await launchAndCleanUp(createSampleOptions());
  services.keyValueStorage.isFull = true;
  app.stores.setup.setState(DEFAULT_SETUP);

  await removeUnreferencedFiles(app);

  expect(listStoredPaths(services)).toEqual(SAMPLE_MEDIA_PATHS);
});

it('removes nothing after a failed read', async () => {
  const { services } = await launchWithStoredSetupText('corrupt');

  expect(listStoredPaths(services)).toEqual(SAMPLE_MEDIA_PATHS);
});

it('keeps the files that an unreadable setup names at later launches', async () => {
  const launched = await launchWithStoredSetupText(
    JSON.stringify(SAMPLE_SETUP).slice(0, -10),
  );
  launched.app.stores.setup.setState({ brightness: 33 });

  const { services } = await relaunchApp(launched);

  expect(listStoredPaths(services)).toEqual(SAMPLE_MEDIA_PATHS);
});

it('keeps a preset directory whose preset.json does not parse', async () => {
  const options = createSampleOptions();
  options.services.fileStorage.files.set(
    'presets/a/1/preset.json',
    new Uint8Array(1),
  );

  const { services } = await launchAndCleanUp(options);

  expect(listStoredPaths(services)).toContain('presets/a/1/preset.json');
});

it.each([
  ['lost', values => values.delete('keyplate.presetIndex')],
  [
    'corrupt',
    values => values.set('keyplate.presetIndex', '{"version":1,"sta'),
  ],
])('rebuilds a %s preset index', async (_, damageIndex) => {
  const services = await createServicesWithPresets(2);
  damageIndex(services.keyValueStorage.values);

  const { app } = await launchAndCleanUp({ services });

  expect(listPresetNames(app)).toEqual(['Scene 1', 'Scene 2']);
});
