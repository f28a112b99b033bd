/**
 * Fails, or kills the app at, each file and key-value operation of a command in
 * turn, then relaunches on what reached storage.
 */
import { listReferencedPaths } from '@/commands/cleanup';
import { deletePreset, renamePreset } from '@/commands/edit-preset';
import { loadPreset } from '@/commands/load-preset';
import { importPreset } from '@/commands/preset-archives';
import { findPresetByName, listPresets } from '@/commands/preset-index';
import { savePreset } from '@/commands/save-preset';

import { startApp } from '../../app/start-app';
import { createFakeServices } from '../fakes/fake-services';
import { FAULT_MODES, FaultInjector } from '../fakes/fault-injector';
import { inlineMedia, INLINED_SAMPLE_SETUP } from '../fixtures/presets';
import { launchApp } from '../support/launch-app';
import {
  createArchiveFile,
  createSampleOptions,
  listStoredPaths,
  saveNamedPreset,
  waitUntilStored,
} from '../support/presets';

/** Setups here differ only in brightness. */
const KITCHEN = 50;
const LIVE = 33;
const PREVIOUS = 22;
const IMPORTED = 80;

const getKitchenId = app => findPresetByName(app, 'Kitchen').id;
const importWithTarget = (app, target) =>
  importPreset(app, createArchiveFile(), async () => target);

/** Each with the presets that it leaves, as brightness by name. */
const COMMANDS = [
  [
    'save',
    app => savePreset(app, { name: 'New' }),
    { Kitchen: KITCHEN, New: LIVE },
  ],
  [
    'overwrite',
    app => savePreset(app, { name: 'Kitchen', canOverwrite: true }),
    { Kitchen: LIVE },
  ],
  [
    'rename',
    app => renamePreset(app, getKitchenId(app), 'Hall'),
    { Hall: KITCHEN },
  ],
  ['delete', app => deletePreset(app, getKitchenId(app)), {}],
  [
    'import',
    app => importWithTarget(app, { name: 'New' }),
    { Kitchen: KITCHEN, New: IMPORTED },
  ],
  [
    'an overwriting import',
    app => importWithTarget(app, { name: 'Kitchen', canOverwrite: true }),
    { Kitchen: IMPORTED },
  ],
];

/** The live setup uses the preset's files, and the previous one uses media/. */
async function createInitialDisk() {
  const { app, forceQuit } = await launchApp(createSampleOptions());
  app.stores.setup.setState({ brightness: KITCHEN });
  const { id } = await saveNamedPreset(app, 'Kitchen');
  app.stores.setup.setState({ brightness: PREVIOUS });
  await loadPreset(app, id);
  app.stores.setup.setState({ brightness: LIVE });
  await waitUntilStored(app);
  return forceQuit();
}

function copyDisk({ fileStorage, keyValueStorage }) {
  const services = createFakeServices();
  fileStorage.files.forEach((bytes, path) =>
    services.fileStorage.files.set(path, bytes),
  );
  keyValueStorage.values.forEach((text, key) =>
    services.keyValueStorage.values.set(key, text),
  );
  return services;
}

/** Throws unless every setup still has all its media, byte for byte. */
async function readStateAfterRelaunch(disk) {
  const { app, services, forceQuit } = await launchApp({
    services: copyDisk(disk),
  });
  await waitUntilStored(app);
  forceQuit();

  function getVerifiedBrightness(setup) {
    const { brightness } = setup;
    expect(inlineMedia(setup, services.fileStorage)).toEqual({
      ...INLINED_SAMPLE_SETUP,
      brightness,
    });
    return brightness;
  }

  const referencedPaths = listReferencedPaths(app);
  return {
    presets: Object.fromEntries(
      listPresets(app).map(({ name, setup }) => [
        name,
        getVerifiedBrightness(setup),
      ]),
    ),
    live: getVerifiedBrightness(app.stores.setup.getState()),
    previous: getVerifiedBrightness(app.stores.previousSetup.getState().setup),
    orphanedPaths: listStoredPaths(services).filter(
      path => !referencedPaths.includes(path),
    ),
  };
}

/** One outcome per operation of `runCommand`, and a last one without a fault. */
async function listOutcomes(mode, runCommand) {
  const initialDisk = await createInitialDisk();
  const outcomes = [];
  let injector;
  do {
    injector = new FaultInjector();
    const disk = copyDisk(initialDisk);
    const { app, stop } = await startApp({
      ...disk,
      fileStorage: injector.wrapFileStorage(disk.fileStorage),
      keyValueStorage: injector.wrapKeyValueStorage(disk.keyValueStorage),
    });
    await waitUntilStored(app);
    injector.scheduleFault(mode, outcomes.length);
    const result = await runCommand(app);
    await waitUntilStored(app);
    stop();
    outcomes.push({ result, state: await readStateAfterRelaunch(disk) });
  } while (injector.hasInjected);
  return outcomes;
}

describe.each(FAULT_MODES)(
  'with a fault of mode %s at each operation',
  mode => {
    it.each(COMMANDS)(
      '%s takes effect wholly or not at all',
      async (_, runCommand, expectedPresets) => {
        const outcomes = await listOutcomes(mode, runCommand);

        expect(new Set(outcomes.map(({ result }) => result.status))).toEqual(
          new Set(['failed', 'ok']),
        );
        for (const { result, state } of outcomes) {
          expect(state).toEqual({
            presets:
              result.status === 'ok' ? expectedPresets : { Kitchen: KITCHEN },
            live: LIVE,
            previous: PREVIOUS,
            orphanedPaths: [],
          });
        }
      },
    );

    it('a load never loses the unsaved work', async () => {
      const outcomes = await listOutcomes(mode, app =>
        loadPreset(app, getKitchenId(app)),
      );

      for (const { state } of outcomes) {
        expect([state.live, state.previous]).toContain(LIVE);
      }
    });
  },
);
