import * as fc from 'fast-check';

import { CancelledError, StorageFullError } from '@/media/errors';

import {
  createBytesReader,
  MemoryFileStorage,
} from '../../test/fakes/memory-file-storage';
import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  readVersion1Archive,
} from '../../test/fixtures/presets';
import {
  createManifestText,
  createSampleArchive,
} from '../../test/fixtures/presets/archives';
import { extractArchive } from './archive-reader';
import { UnreadablePresetError } from './errors';
import type { TransferOptions } from './transfer';

let storage: MemoryFileStorage;

function extractBytes(bytes: Uint8Array, options?: TransferOptions) {
  return extractArchive(createBytesReader(bytes), storage, 'out', options);
}

async function extractSetup(bytes: Uint8Array) {
  return inlineMedia((await extractBytes(bytes)).setup, storage, 'out/');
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
