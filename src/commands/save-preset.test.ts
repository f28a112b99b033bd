import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  SAMPLE_MEDIA_PATHS,
} from '../../test/fixtures/presets';
import { launchApp } from '../../test/support/launch-app';
import {
  createSampleOptions,
  createServicesWithPresets,
  listStoredPaths,
  saveNamedPreset,
} from '../../test/support/presets';
import { findPresetByName, listPresets } from './preset-index';
import { savePreset } from './save-preset';
import { playVideo, seekVideo } from './video';

describe('savePreset', () => {
  it('copies all media, so the preset outlives its sources', async () => {
    const { app, services } = await launchApp(createSampleOptions());

    const { setup } = await saveNamedPreset(app, 'Kitchen');
    await services.fileStorage.removePath('media');

    expect(inlineMedia(setup, services.fileStorage)).toEqual(
      INLINED_SAMPLE_SETUP,
    );
  });

  it('stores a playing video paused at its current position', async () => {
    const { app, services } = await launchApp(createSampleOptions());
    seekVideo(app, 0);
    playVideo(app);
    services.videoPlayer.advanceBy(700);

    const { setup } = await saveNamedPreset(app, 'Kitchen');

    expect(setup.video).toMatchObject({ playing: false, positionMs: 700 });
  });

  it('saves the preset when no thumbnail can be drawn', async () => {
    const { app } = await launchApp();

    expect(await savePreset(app, { name: 'Kitchen' })).toMatchObject({
      status: 'ok',
      preset: { thumbnailUri: null },
    });
  });

  it('never uses the name as a path', async () => {
    const { app, services } = await launchApp();

    await saveNamedPreset(app, '../media/x');

    expect(listStoredPaths(services)).toEqual([
      expect.stringMatching(/^presets\/[0-9a-z]{12}\/1\/preset\.json$/),
    ]);
  });

  it.each([
    [' SCENE 1 ', 'name_taken'],
    ['  ', 'invalid_name'],
    ['x'.repeat(41), 'invalid_name'],
  ])('refuses "%s" as %s', async (name, status) => {
    const { app } = await launchApp({
      services: await createServicesWithPresets(1),
    });

    expect(await savePreset(app, { name })).toEqual({ status });
  });

  it('refuses the 21st preset, also when two saves start together', async () => {
    const { app } = await launchApp({
      services: await createServicesWithPresets(19),
    });

    const results = await Promise.all([
      savePreset(app, { name: 'A' }),
      savePreset(app, { name: 'B' }),
    ]);

    expect(results.map(({ status }) => status)).toEqual([
      'ok',
      'limit_reached',
    ]);
  });

  it('overwrites a preset while 20 exist', async () => {
    const { app } = await launchApp({
      services: await createServicesWithPresets(20),
    });
    app.stores.setup.setState({ brightness: 77 });

    await saveNamedPreset(app, 'Scene 3');

    expect(findPresetByName(app, 'scene 3')?.setup.brightness).toBe(77);
  });

  it('lists the most recently saved preset first', async () => {
    const { app } = await launchApp();
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
    await saveNamedPreset(app, 'Older');
    jest.setSystemTime(Date.UTC(2027, 0, 2));
    await saveNamedPreset(app, 'Newer');
    jest.useRealTimers();

    expect(listPresets(app).map(({ name }) => name)).toEqual([
      'Newer',
      'Older',
    ]);
  });

  it('names a missing media file', async () => {
    const { app, services } = await launchApp(createSampleOptions());
    services.fileStorage.files.delete('media/rotated.mov');

    expect(await savePreset(app, { name: 'Kitchen' })).toEqual({
      status: 'missing_media',
      fileName: 'rotated.mov',
    });
  });

  it('reports how much storage is lacking', async () => {
    const { app, services } = await launchApp(createSampleOptions());
    services.fileStorage.capacityByteCount = 16 * 2 ** 20 + 50_000;

    expect(await savePreset(app, { name: 'Kitchen' })).toEqual({
      status: 'storage_full',
      shortfallByteCount: 9276,
    });
  });

  it('leaves no file behind when cancelled', async () => {
    const { app, services } = await launchApp(createSampleOptions());
    app.stores.ui.subscribe(({ fileTask }) => {
      if (fileTask?.completedByteCount) {
        fileTask.cancel();
      }
    });

    expect(await savePreset(app, { name: 'Kitchen' })).toEqual({
      status: 'cancelled',
    });
    expect(listStoredPaths(services)).toEqual(SAMPLE_MEDIA_PATHS);
  });
});
