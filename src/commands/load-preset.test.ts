import { DEFAULT_SETUP } from '@/setup/defaults';

import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  SAMPLE_SETUP,
} from '../../test/fixtures/presets';
import { launchApp } from '../../test/support/launch-app';
import {
  createSampleOptions,
  importNamedPreset,
  listStoredPaths,
  relaunchApp,
  saveNamedPreset,
  waitUntilStored,
} from '../../test/support/presets';
import { runCue } from './cue';
import { loadPreset, restorePreviousSetup } from './load-preset';
import { resetToDefaults } from './settings';
import { deletePreset } from './edit-preset';

async function launchWithPreset() {
  const launched = await launchApp();
  const preset = await importNamedPreset(launched.app, 'Kitchen');
  await waitUntilStored(launched.app);
  return { ...launched, preset };
}

function inlineLiveSetup({ app, services }) {
  return inlineMedia(app.stores.setup.getState(), services.fileStorage);
}

function getPreviousSetup(app) {
  return app.stores.previousSetup.getState().setup;
}

/** Returns the function that lets the decoding finish. */
function pauseDecoding({ mediaDecoder }) {
  let finishDecoding;
  mediaDecoder.preloadImages = () =>
    new Promise(resolve => (finishDecoding = resolve));
  return () => finishDecoding();
}

describe('loadPreset', () => {
  it('copies no media', async () => {
    const { app, services, preset } = await launchWithPreset();
    const pathsBefore = listStoredPaths(services);

    await loadPreset(app, preset.id);
    await waitUntilStored(app);

    expect(listStoredPaths(services)).toEqual(pathsBefore);
  });

  it('shows nothing of the preset until its images are decoded', async () => {
    const { app, services, preset } = await launchWithPreset();
    pauseDecoding(services);

    void loadPreset(app, preset.id);
    await waitUntilStored(app);

    expect(app.stores.setup.getState()).toEqual(DEFAULT_SETUP);
  });

  it('runs a cue that arrives meanwhile after the swap', async () => {
    const { app, services, preset } = await launchWithPreset();
    const finishDecoding = pauseDecoding(services);

    void runCue(app, () => loadPreset(app, preset.id));
    const laterCue = runCue(app, () =>
      app.stores.setup.setState({ blackout: true }),
    );
    finishDecoding();
    await laterCue;

    expect(app.stores.setup.getState()).toMatchObject({
      brightness: 80,
      blackout: true,
    });
  });

  it('refuses a preset that was deleted while its images were decoded', async () => {
    const { app, services, preset } = await launchWithPreset();
    const finishDecoding = pauseDecoding(services);

    const pendingLoad = loadPreset(app, preset.id);
    await deletePreset(app, preset.id);
    finishDecoding();

    expect(await pendingLoad).toBe('not_found');
  });

  it('pauses a video that was playing when it was saved', async () => {
    const { app } = await launchApp(createSampleOptions());
    app.stores.setup.setState({
      video: { ...SAMPLE_SETUP.video, playing: true },
    });
    const { id } = await saveNamedPreset(app, 'Kitchen');

    await loadPreset(app, id);

    expect(app.stores.setup.getState().video.playing).toBe(false);
  });

  it.each([
    ['deleted', (app, preset) => deletePreset(app, preset.id)],
    ['overwritten', (app, preset) => importNamedPreset(app, preset.name)],
  ])('keeps the live media when the preset is %s', async (_, changePreset) => {
    const launched = await launchWithPreset();
    await loadPreset(launched.app, launched.preset.id);

    await changePreset(launched.app, launched.preset);

    expect(inlineLiveSetup(await relaunchApp(launched))).toEqual(
      INLINED_SAMPLE_SETUP,
    );
  });
});

describe('the previous setup', () => {
  it.each([
    [
      'a load',
      async app => loadPreset(app, (await importNamedPreset(app, 'Other')).id),
    ],
    ['Reset', async app => resetToDefaults(app)],
  ])(
    'restores work replaced by %s, after a relaunch',
    async (_, replaceWork) => {
      const launched = await launchApp(createSampleOptions());
      launched.app.stores.setup.setState({ brightness: 33 });
      await replaceWork(launched.app);
      const relaunched = await relaunchApp(launched);

      await restorePreviousSetup(relaunched.app);

      expect(inlineLiveSetup(relaunched)).toEqual({
        ...INLINED_SAMPLE_SETUP,
        brightness: 33,
      });
    },
  );

  it('is empty once restored', async () => {
    const { app } = await launchApp({ setup: { brightness: 33 } });
    resetToDefaults(app);

    await restorePreviousSetup(app);

    expect(getPreviousSetup(app)).toBeNull();
  });

  it('swaps with unsaved work on the Stage', async () => {
    const { app } = await launchApp({ setup: { brightness: 33 } });
    resetToDefaults(app);
    app.stores.setup.setState({ brightness: 44 });

    await restorePreviousSetup(app);

    expect(getPreviousSetup(app).brightness).toBe(44);
  });

  it('does not keep the stored defaults', async () => {
    const { app } = await launchApp({ setup: {} });

    resetToDefaults(app);

    expect(getPreviousSetup(app)).toBeNull();
  });

  it('does not keep a setup that was saved before a relaunch', async () => {
    const launched = await launchApp(createSampleOptions());
    await saveNamedPreset(launched.app, 'Kitchen');
    const { app } = await relaunchApp(launched);

    resetToDefaults(app);

    expect(getPreviousSetup(app)).toBeNull();
  });

  it.each([
    ['deleted', (app, preset) => deletePreset(app, preset.id)],
    [
      'overwritten by an import',
      (app, preset) => importNamedPreset(app, preset.name),
    ],
  ])('keeps a setup whose preset was %s', async (_, changePreset) => {
    const { app } = await launchApp({ setup: { brightness: 33 } });
    await changePreset(app, await saveNamedPreset(app, 'Kitchen'));

    resetToDefaults(app);

    expect(getPreviousSetup(app).brightness).toBe(33);
  });

  it('is not displaced by a take that runs from a preset', async () => {
    const { app, preset } = await launchWithPreset();
    app.stores.setup.setState({ brightness: 33 });
    await loadPreset(app, preset.id);
    app.stores.setup.setState(({ video, typedText }) => ({
      blackout: true,
      video: { ...video, positionMs: 900 },
      typedText: { ...typedText, content: 'on my way' },
    }));

    await loadPreset(app, preset.id);

    expect(getPreviousSetup(app).brightness).toBe(33);
  });
});
