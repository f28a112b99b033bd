import * as fc from 'fast-check';

import { CancelledError, StorageFullError } from '@/media/errors';

import {
  createBytesReader,
  MemoryFileStorage,
} from '../../test/fakes/memory-file-storage';
import { readMediaFixture } from '../../test/fixtures/media';
import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  readVersion1Archive,
  SAMPLE_SETUP,
} from '../../test/fixtures/presets';
import {
  createManifestText,
  createSampleArchive,
} from '../../test/fixtures/presets/archives';
import { extractArchive } from './archive-reader';
import { NewerPresetVersionError, UnreadablePresetError } from './errors';
import type { TransferOptions } from './transfer';

let storage: MemoryFileStorage;

function extractBytes(bytes: Uint8Array, options?: TransferOptions) {
  return extractArchive(createBytesReader(bytes), storage, 'out', options);
}

async function extractSetup(bytes: Uint8Array) {
  return inlineMedia((await extractBytes(bytes)).setup, storage, 'out/');
}

function createEntriesWithSetup(fields: object) {
  const setup = { ...SAMPLE_SETUP, ...fields };
  return { 'preset.json': createManifestText({ setup }) };
}

function createOversizedPng() {
  const png = Buffer.from(readMediaFixture('call-button.png'));
  png.writeUInt32BE(10_001, 16);
  png.writeUInt32BE(10_000, 20);
  return png;
}

/** A deflated archive, and the central directory header of its video. */
async function createEditableArchive() {
  const bytes = Buffer.from(
    await createSampleArchive({ compression: 'DEFLATE' }),
  );
  const header = bytes.subarray(bytes.lastIndexOf('media/rotated.mov') - 46);
  return { bytes, header };
}

beforeEach(() => {
  storage = new MemoryFileStorage();
});

it('opens the version 1 archive', async () => {
  const manifest = await extractBytes(readVersion1Archive());

  expect({
    ...manifest,
    setup: inlineMedia(manifest.setup, storage, 'out/'),
  }).toEqual({
    name: 'Küche 12 🎬',
    createdAt: '2027-01-08T09:30:00.000Z',
    updatedAt: '2027-01-09T17:45:00.000Z',
    thumbnailUri: 'thumbnail.png',
    setup: INLINED_SAMPLE_SETUP,
  });
});

it.each([
  ['deflate', { compression: 'DEFLATE' as const }],
  ['a wrapping directory', { mapName: (name: string) => `Szene ü/${name}` }],
  [
    'backslashes',
    { mapName: (name: string) => `a\\${name.replace('/', '\\')}` },
  ],
  ['names that start with ./', { mapName: (name: string) => `./${name}` }],
  ['__MACOSX/', { entries: { '__MACOSX/preset.json': 'x', '.DS_Store': 'x' } }],
  ['a BOM', { entries: { 'preset.json': `\ufeff${createManifestText()}` } }],
  ['no thumbnail', { entries: { 'thumbnail.png': null } }],
])('opens an archive with %s', async (_, options) => {
  const bytes = await createSampleArchive(options);

  expect(await extractSetup(bytes)).toEqual(INLINED_SAMPLE_SETUP);
});

it('extracts only referenced files, under generated names', async () => {
  await extractBytes(
    await createSampleArchive({ entries: { 'media/x.png': 'x' } }),
  );

  expect([...storage.files.keys()]).toEqual([
    expect.stringMatching(/^out\/media\/[0-9a-z]{12}\.jpg$/),
    expect.stringMatching(/^out\/media\/[0-9a-z]{12}\.png$/),
    expect.stringMatching(/^out\/media\/[0-9a-z]{12}\.mov$/),
    'out/thumbnail.png',
  ]);
});

describe('refuses as unreadable', () => {
  it.each([
    ['no preset.json', { 'preset.json': null }],
    ['two preset.json files', { 'copy/preset.json': createManifestText() }],
    ['invalid JSON', { 'preset.json': '{"type":' }],
    ['the JSON of another app', { 'preset.json': '{"version":7}' }],
    [
      'a preset.json over 5 MB',
      { 'preset.json': createManifestText().padEnd(5 * 2 ** 20 + 1) },
    ],
    ['an empty name', { 'preset.json': createManifestText({ name: ' ' }) }],
    ['a value outside the schema', createEntriesWithSetup({ brightness: 101 })],
    [
      'a media path that leaves the directory',
      createEntriesWithSetup({
        video: { ...SAMPLE_SETUP.video, fileUri: '../a.mov' },
      }),
    ],
    ['absent media', { 'media/rotated.mov': null }],
    [
      'a truncated video',
      { 'media/rotated.mov': readMediaFixture('truncated.mp4') },
    ],
    ['empty media', { 'media/sunset.jpg': '' }],
    [
      'a JPEG overlay',
      { 'media/call-button.png': readMediaFixture('sunset.jpg') },
    ],
    [
      'an image as video',
      { 'media/rotated.mov': readMediaFixture('sunset.jpg') },
    ],
    [
      'a video as background',
      { 'media/sunset.jpg': readMediaFixture('clip.mp4') },
    ],
    [
      'an image over 100 megapixels',
      { 'media/call-button.png': createOversizedPng() },
    ],
    ['an entry in the parent directory', { '../outside.txt': 'x' }],
    [
      'an entry that leaves by backslashes',
      { 'media\\..\\..\\outside.txt': 'x' },
    ],
    ['an absolute entry name', { '/outside.txt': 'x' }],
  ])('an archive with %s', async (_, entries) => {
    const bytes = await createSampleArchive({ entries });

    await expect(extractBytes(bytes)).rejects.toThrow(UnreadablePresetError);
  });

  it('an archive with 10,001 entries', async () => {
    const names = Array.from({ length: 9996 }, (_, index) => [`e${index}`, '']);
    const bytes = await createSampleArchive({
      entries: Object.fromEntries(names),
    });

    await expect(extractBytes(bytes)).rejects.toThrow(UnreadablePresetError);
  });

  it.each([0, 21, 15_000, -1])('an archive truncated at byte %d', async end => {
    const bytes = readVersion1Archive().slice(0, end);

    await expect(extractBytes(bytes)).rejects.toThrow(UnreadablePresetError);
  });

  it('an entry with a bad CRC', async () => {
    const { bytes, header } = await createEditableArchive();
    header.writeUInt32LE(1, 16);

    await expect(extractBytes(bytes)).rejects.toThrow(UnreadablePresetError);
  });

  it('an entry that unpacks to more than it declares', async () => {
    const { bytes, header } = await createEditableArchive();
    header.writeUInt32LE(100, 24);

    await expect(extractBytes(bytes)).rejects.toThrow(UnreadablePresetError);
  });

  it('a deflate stream that ends before its entry does', async () => {
    const { bytes } = await createEditableArchive();
    const dataOffset = bytes.indexOf('preset.json') + 'preset.json'.length;
    const emptyFinalBlock = [0x03, 0x00];
    bytes.set(emptyFinalBlock, dataOffset);

    await expect(extractBytes(bytes)).rejects.toThrow(UnreadablePresetError);
  });
});

it('never yields a different setup after a byte is corrupted', async () => {
  const original = await createSampleArchive({ compression: 'DEFLATE' });
  // The headers at both ends are where a byte changes the control flow.
  const offsets = fc.integer({ min: -400, max: 900 });

  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(255), async (offset, value) => {
      storage = new MemoryFileStorage();
      const bytes = original.slice();
      bytes[(offset + bytes.length) % bytes.length] = value;

      const result = await extractSetup(bytes).catch(
        error => error.constructor,
      );

      expect([INLINED_SAMPLE_SETUP, UnreadablePresetError]).toContainEqual(
        result,
      );
    }),
    { numRuns: 60 },
  );
});

it('refuses a newer version before checking its fields', async () => {
  const text = createManifestText({ version: 2, setup: 'changed' });
  const bytes = await createSampleArchive({ entries: { 'preset.json': text } });

  await expect(extractBytes(bytes)).rejects.toThrow(NewerPresetVersionError);
});

it('writes nothing when the entries exceed the free space', async () => {
  storage.capacityByteCount = 16 * 2 ** 20 + 30_000;

  await expect(extractBytes(readVersion1Archive())).rejects.toThrow(
    StorageFullError,
  );
  expect(storage.files.size).toBe(0);
});

it('reports storage that fills up during extraction as full', async () => {
  const onProgress = () => (storage.capacityByteCount = 0);

  await expect(
    extractBytes(readVersion1Archive(), { onProgress }),
  ).rejects.toThrow(StorageFullError);
});

it('stops when cancelled', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(extractBytes(readVersion1Archive(), options)).rejects.toThrow(
    CancelledError,
  );
});
