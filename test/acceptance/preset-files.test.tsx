import { act, screen } from '@testing-library/react-native';

import { lockStage, unlockStage } from '@/commands/lock';
import { closeMenu } from '@/commands/menu';

import { createFakeServices } from '../fakes/fake-services';
import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  readVersion1Archive,
} from '../fixtures/presets';
import {
  createManifestText,
  createSampleArchive,
} from '../fixtures/presets/archives';
import { launchApp } from '../support/launch-app';
import {
  createArchiveFile,
  createSampleOptions,
  createServicesWithPresets,
  listPresetNames,
  listStoredPaths,
  saveNamedPreset,
  waitUntilStored,
} from '../support/presets';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  submitField,
} from '../support/render-app';

const OFFER_TEXT = '“Scene 12.gspreset” is ready to import.';

/** Longer than any yield of the copy loop. */
const TRANSFER_MS = 1000;

async function openPresetsTab(services = createFakeServices()) {
  const launched = await renderApp({ services });
  await openTab(launched, 'Presets');
  return launched;
}

async function importFile({ services }, file = createArchiveFile()) {
  services.mediaPicker.queueFiles(file);
  await press(screen.queryByText('Import') ? 'Import' : 'Import a preset file');
  await advanceTime(TRANSFER_MS);
}

async function openWithSavedSample() {
  const { app, forceQuit } = await launchApp(createSampleOptions());
  await saveNamedPreset(app, 'Sc. 12/4');
  await waitUntilStored(app);
  return openPresetsTab(forceQuit());
}

async function exportSample() {
  await press('More for Sc. 12/4');
  await press('Export file');
  await advanceTime(TRANSFER_MS);
}

test('warns when this device cannot play the video of an imported preset', async () => {
  const launched = await openPresetsTab();
  jest
    .spyOn(launched.services.mediaDecoder, 'probeVideo')
    .mockRejectedValue(new Error('no supported video track'));

  await importFile(launched);

  expect(screen.getByText("This video can't be played")).toBeOnTheScreen();
});

test('restores an exported preset and its media after all data is deleted', async () => {
  const source = await openWithSavedSample();
  await exportSample();
  const [{ bytes }] = source.services.fileSharing.sharedFiles;
  source.forceQuit();

  const { app, services } = await openPresetsTab();
  await importFile({ services }, createArchiveFile(bytes));
  await press('Sc. 12/4');

  expect(
    inlineMedia(app.stores.setup.getState(), services.fileStorage),
  ).toEqual(INLINED_SAMPLE_SETUP);
});

test('shares an export under the name of its preset', async () => {
  const { services } = await openWithSavedSample();

  await exportSample();

  expect(services.fileSharing.sharedFiles).toMatchObject([
    { name: 'Sc. 12_4.gspreset' },
  ]);
});

test('opens no share sheet over a clean Stage', async () => {
  const { app, services } = await openWithSavedSample();
  const unsubscribe = app.stores.ui.subscribe(({ fileTask }) => {
    if (fileTask) {
      unsubscribe();
      closeMenu(app);
    }
  });

  await exportSample();

  expect(services.fileSharing.sharedFiles).toEqual([]);
});

test('asks about a name clash on import', async () => {
  const launched = await openPresetsTab();
  await importFile(launched);

  await importFile(launched);
  await press('Rename');
  await submitField('Preset name', 'Küche 13');

  expect(listPresetNames(launched.app)).toEqual(['Küche 12 🎬', 'Küche 13']);
});

test('changes nothing for a truncated file, and says so', async () => {
  const launched = await openPresetsTab();

  await importFile(
    launched,
    createArchiveFile(readVersion1Archive().slice(0, 20_000)),
  );

  expect(screen.getByText("This preset file can't be read")).toBeOnTheScreen();
  expect(listStoredPaths(launched.services)).toEqual([]);
});

test('leaves nothing of a file whose last entry is corrupt', async () => {
  const bytes = readVersion1Archive();
  bytes[34_000] ^= 1;
  const launched = await openPresetsTab();

  await importFile(launched, createArchiveFile(bytes));

  expect(listStoredPaths(launched.services)).toEqual([]);
});

test('refuses a file from a newer version', async () => {
  const entries = { 'preset.json': createManifestText({ version: 2 }) };
  jest.useRealTimers();
  const file = createArchiveFile(await createSampleArchive({ entries }));
  jest.useFakeTimers();

  await importFile(await openPresetsTab(), file);

  expect(
    screen.getByText('This preset needs a newer Keyplate'),
  ).toBeOnTheScreen();
});

test('says how much storage an import lacks', async () => {
  const launched = await openPresetsTab();
  launched.services.fileStorage.capacityByteCount = 5e6;

  await importFile(launched);

  expect(screen.getByText(/^Free up 12 MB on this device/)).toBeOnTheScreen();
});

test('refuses an import at 20 presets', async () => {
  await importFile(await openPresetsTab(await createServicesWithPresets(20)));

  expect(screen.getByText('Delete a preset first')).toBeOnTheScreen();
});

test('releases the picked file', async () => {
  const file = createArchiveFile();

  await importFile(await openPresetsTab(), file);

  expect(file.isReleased).toBe(true);
});

describe('a file opened with the app', () => {
  async function launchByOpeningFile(services = createFakeServices()) {
    const file = createArchiveFile();
    services.incomingFiles.openFile(file);
    return { ...(await renderApp({ services })), file };
  }

  test('is offered at launch and imported on request', async () => {
    const { app } = await launchByOpeningFile();

    await press('Import this file');
    await advanceTime(TRANSFER_MS);

    expect(listPresetNames(app)).toEqual(['Küche 12 🎬']);
  });

  test('is released when discarded', async () => {
    const { file } = await launchByOpeningFile();

    await press('Discard');

    expect(file.isReleased).toBe(true);
  });

  test('stays on offer when 20 presets block it', async () => {
    await launchByOpeningFile(await createServicesWithPresets(20));

    await press('Import this file');
    await press('OK');

    expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();
  });

  test('waits on a locked Stage until the Menu is opened', async () => {
    const { app, services } = await renderApp();
    act(() => lockStage(app));

    act(() => services.incomingFiles.openFile(createArchiveFile()));
    await act(async () => unlockStage(app));
    expect(screen.queryByTestId('menu')).toBeNull();
    await act(async () => services.hardwareInput.shiftClick());

    expect(screen.getByText(OFFER_TEXT)).toBeOnTheScreen();
  });
});
