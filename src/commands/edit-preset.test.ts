import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  SAMPLE_MEDIA_PATHS,
} from '../../test/fixtures/presets';
import { launchApp } from '../../test/support/launch-app';
import {
  createSampleOptions,
  createServicesWithPresets,
  listPresetNames,
  listStoredPaths,
  saveNamedPreset,
  waitUntilStored,
} from '../../test/support/presets';
import { findPresetByName } from './preset-index';
import { deletePreset, renamePreset } from './edit-preset';

describe('renamePreset', () => {
  it('keeps the media', async () => {
    const { app, services } = await launchApp(createSampleOptions());
    const { id } = await saveNamedPreset(app, 'Kitchen');

    await renamePreset(app, id, 'Hall');
    await waitUntilStored(app);

    const { setup } = findPresetByName(app, 'Hall');
    expect(inlineMedia(setup, services.fileStorage)).toEqual(
      INLINED_SAMPLE_SETUP,
    );
  });

  it('accepts another spelling of the same name', async () => {
    const { app } = await launchApp();
    const { id } = await saveNamedPreset(app, 'kitchen');

    await renamePreset(app, id, 'Kitchen');

    expect(listPresetNames(app)).toEqual(['Kitchen']);
  });

  it('refuses the name of another preset', async () => {
    const { app } = await launchApp({
      services: await createServicesWithPresets(1),
    });
    const { id } = await saveNamedPreset(app, 'Kitchen');

    expect(await renamePreset(app, id, 'scene 1')).toEqual({
      status: 'name_taken',
    });
  });
});

describe('deletePreset', () => {
  it('frees all files of the preset', async () => {
    const { app, services } = await launchApp(createSampleOptions());
    const { id } = await saveNamedPreset(app, 'Kitchen');

    await deletePreset(app, id);
    await waitUntilStored(app);

    expect(listStoredPaths(services)).toEqual(SAMPLE_MEDIA_PATHS);
  });
});
