import { DEFAULT_SETUP } from '@/setup/defaults';

import { SAMPLE_MANIFEST } from '../../test/fixtures/presets';
import { launchRemote, waitForFrame } from '../../test/osc/launch-remote';
import { packMessage } from '../../test/osc/packets';

const PRESET_NAMES = ['Night car', 'Küche 🎬', 'Sc 4.1', '12', 'A', '"A"'];
const LOAD_NIGHT_CAR = packMessage('/preset/load', 's', 'Night car');

async function launchWithPresets() {
  const remote = await launchRemote();
  remote.app.stores.presetIndex.setState({
    presets: PRESET_NAMES.map((name, index) => ({
      ...SAMPLE_MANIFEST,
      name,
      id: `preset${index}`,
      revision: 1,
      mediaDir: `presets/preset${index}`,
    })),
  });
  return remote;
}

it('replaces the setup with the named preset', async () => {
  const remote = await launchWithPresets();

  await remote.receive(LOAD_NIGHT_CAR);

  expect(remote.getSetup().bgColor).toEqual({ r: 0, g: 71, b: 187 });
});

it.each([
  ['s', [' NIGHT CAR '], 'Night car'],
  ['s', ['Ku\u0308che 🎬'], 'Küche 🎬'],
  ['s', ['"Night car"'], 'Night car'],
  ['s', ['“Night car”'], 'Night car'],
  ['ss', ['Night', 'car'], 'Night car'],
  ['ss', ['"Night', 'car"'], 'Night car'],
  ['sf', ['Sc', 4.1], 'Sc 4.1'],
  ['i', [12], '12'],
  ['f', [12], '12'],
  ['s', ['12.0'], '12'],
  ['s', ['"A"'], '"A"'],
])('reads "%s" %j as the preset %s', async (typeTags, args, expectedName) => {
  const remote = await launchWithPresets();

  await remote.receive(packMessage('/preset/load', typeTags, ...args));

  expect(remote.listFeedback()).toEqual([
    ['/ack', '/preset/load'],
    ['/preset/state', expectedName],
  ]);
});

it('answers an unknown name with preset_not_found', async () => {
  const remote = await launchWithPresets();

  await remote.receive(packMessage('/preset/load', 's', 'Day car'));

  expect(remote.listFeedback()).toEqual([
    ['/screen/error', 'preset_not_found'],
  ]);
  expect(remote.getLog()).toMatchObject([{ result: 'badArgs' }]);
  expect(remote.getSetup()).toEqual(DEFAULT_SETUP);
});

it('refuses a message without a name', async () => {
  const remote = await launchWithPresets();

  await remote.receive(packMessage('/preset/load'));

  expect(remote.getLog()).toMatchObject([
    { result: 'badArgs', reason: { code: 'tooFewArguments' } },
  ]);
});

it('runs commands that arrive during a load after it, in order', async () => {
  const remote = await launchWithPresets();
  let finishDecoding = () => {};
  remote.services.mediaDecoder.preloadImages = () =>
    new Promise(resolve => (finishDecoding = resolve));
  await remote.receive(LOAD_NIGHT_CAR);

  await remote.receive(packMessage('/brightness', 'i', 10));
  await remote.receive(packMessage('/brightness', 'i', 20));
  finishDecoding();
  await waitForFrame();

  expect(remote.getSetup()).toMatchObject({
    markerStyle: 'circleCross',
    brightness: 20,
  });
});
