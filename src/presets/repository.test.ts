import { MemoryFileStorage } from '../../test/fakes/memory-file-storage';
import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  SAMPLE_MANIFEST,
  writeSampleFiles,
} from '../../test/fixtures/presets';
import {
  commitPreset,
  commitPresetName,
  removeManifests,
  scanPresets,
} from './repository';

let storage: MemoryFileStorage;

function commitSample(name = 'Kitchen') {
  writeSampleFiles(storage, 'tmp/staged/');
  return commitPreset(
    storage,
    'p1',
    { ...SAMPLE_MANIFEST, name },
    'tmp/staged',
  );
}

async function listNames() {
  return (await scanPresets(storage)).presets.map(preset => preset.name);
}

beforeEach(() => {
  storage = new MemoryFileStorage();
});

it('stores a preset and its files in its own directory', async () => {
  await commitSample();

  expect([...storage.files.keys()].sort()).toEqual([
    'presets/p1/1/media/call-button.png',
    'presets/p1/1/media/rotated.mov',
    'presets/p1/1/media/sunset.jpg',
    'presets/p1/1/preset.json',
    'presets/p1/1/thumbnail.png',
  ]);
});

it('rebuilds the index from the directories', async () => {
  const preset = await commitSample();

  expect((await scanPresets(storage)).presets).toEqual([preset]);
});

it('lists the newest revision after an overwrite', async () => {
  await commitSample('First');
  await commitSample('Second');

  expect(await listNames()).toEqual(['Second']);
});

it('orders revisions by number, not as text', async () => {
  for (let revision = 1; revision <= 10; revision += 1) {
    await commitSample(`Revision ${revision}`);
  }

  expect(await listNames()).toEqual(['Revision 10']);
});

it('ignores a revision that has no preset.json', async () => {
  await commitSample('Complete');
  writeSampleFiles(storage, 'presets/p1/2/');

  expect(await listNames()).toEqual(['Complete']);
});

it('prefers the directories to a stale index', async () => {
  const stalePreset = await commitSample('First');
  await commitSample('Second');

  const { presets } = await scanPresets(storage, [stalePreset]);

  expect(presets).toMatchObject([{ name: 'Second' }]);
});

it('reports a directory whose preset.json does not parse', async () => {
  await commitSample();
  storage.files.set('presets/p1/1/preset.json', new Uint8Array([123]));

  expect(await scanPresets(storage)).toEqual({
    presets: [],
    unreadableDirectories: ['presets/p1'],
  });
});

it('renames without copying media', async () => {
  await commitPresetName(storage, await commitSample(), 'Renamed');

  expect(await storage.listDirectory('presets/p1/2')).toEqual([
    { name: 'preset.json', isDirectory: false },
  ]);
});

it('lists no revision of a deleted preset', async () => {
  await commitSample('First');
  await commitSample('Second');

  await removeManifests(storage, 'p1');

  expect(await listNames()).toEqual([]);
});

it('leaves the media of an overwritten and deleted preset for cleanup', async () => {
  const { setup } = await commitSample();

  await commitSample();
  await removeManifests(storage, 'p1');

  expect(inlineMedia(setup, storage)).toEqual(INLINED_SAMPLE_SETUP);
});
