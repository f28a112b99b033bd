import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import JSZip from 'jszip';

import { CancelledError, StorageFullError } from '@/media/errors';

import {
  createBytesReader,
  MemoryFileStorage,
} from '../../test/fakes/memory-file-storage';
import { readMediaFixture } from '../../test/fixtures/media';
import {
  inlineMedia,
  INLINED_SAMPLE_SETUP,
  SAMPLE_MANIFEST,
  writeSampleFiles,
} from '../../test/fixtures/presets';
import { extractArchive } from './archive-reader';
import { writeArchive } from './archive-writer';
import { MissingMediaError } from './errors';
import type { TransferOptions } from './transfer';

let storage: MemoryFileStorage;

async function exportSample(options?: TransferOptions) {
  await writeArchive(storage, SAMPLE_MANIFEST, 'tmp/a.gspreset', options);
  return storage.getBytes('tmp/a.gspreset');
}

async function extractSetup(bytes: Uint8Array) {
  const { setup } = await extractArchive(
    createBytesReader(bytes),
    storage,
    'out',
  );
  return inlineMedia(setup, storage, 'out/');
}

beforeEach(() => {
  storage = new MemoryFileStorage();
  writeSampleFiles(storage);
});

it('round-trips a setup and its media byte for byte', async () => {
  expect(await extractSetup(await exportSample())).toEqual(
    INLINED_SAMPLE_SETUP,
  );
});

it.each([2 ** 20, 2.5 * 2 ** 20])(
  'round-trips a video of %d bytes',
  async byteCount => {
    const video = Uint8Array.from(
      { length: byteCount },
      (_, index) => index % 251,
    );
    video.set(readMediaFixture('rotated.mov'));
    storage.files.set('media/rotated.mov', video);

    const setup = await extractSetup(await exportSample());

    expect(setup.video?.fileUri).toBe(Buffer.from(video).toString('base64'));
  },
);

it('exports a preset whose thumbnail is gone', async () => {
  storage.files.delete('thumbnail.png');

  expect(await extractSetup(await exportSample())).toEqual(
    INLINED_SAMPLE_SETUP,
  );
});

it('refuses a preset whose media is gone, naming the file', async () => {
  storage.files.delete('media/rotated.mov');

  await expect(exportSample()).rejects.toEqual(
    new MissingMediaError('rotated.mov'),
  );
});

it('refuses to export without enough space', async () => {
  storage.capacityByteCount = 50_000;

  await expect(exportSample()).rejects.toThrow(StorageFullError);
});

it('reports progress up to the total', async () => {
  const onProgress = jest.fn();

  await exportSample({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(35_205, 35_205);
});

it('leaves no file when cancelled halfway', async () => {
  const controller = new AbortController();
  const pendingExport = exportSample({
    signal: controller.signal,
    onProgress: byteCount => byteCount > 15_000 && controller.abort(),
  });

  await expect(pendingExport).rejects.toThrow(CancelledError);
  expect(await storage.listDirectory('tmp')).toEqual([]);
});

describe('with jszip', () => {
  it('writes an archive that jszip opens', async () => {
    const archive = await JSZip.loadAsync(await exportSample(), {
      checkCRC32: true,
    });

    expect(Object.keys(archive.files)).toEqual([
      'preset.json',
      'thumbnail.png',
      'media/sunset.jpg',
      'media/call-button.png',
      'media/rotated.mov',
    ]);
  });

  it('opens an export that jszip compressed again', async () => {
    const archive = await JSZip.loadAsync(await exportSample());
    const bytes = await archive.generateAsync({
      type: 'uint8array',
      compression: 'DEFLATE',
    });

    expect(await extractSetup(bytes)).toEqual(INLINED_SAMPLE_SETUP);
  });
});

describe('with Info-ZIP', () => {
  let directory: string;

  function runTool(command: string, ...args: string[]) {
    return execFileSync(command, args, { cwd: directory, encoding: 'utf8' });
  }

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'keyplate-archive-'));
    writeFileSync(join(directory, 'a.gspreset'), await exportSample());
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('writes an archive that passes unzip -t', () => {
    expect(runTool('unzip', '-t', 'a.gspreset')).toContain(
      'No errors detected',
    );
  });

  it.each(['-r', '-r0', '-rfz', '-rfd'])(
    'opens an export that was unpacked and zipped with zip %s',
    async flags => {
      runTool('unzip', 'a.gspreset', '-d', 'Scene 12');
      runTool('zip', flags, 'again.zip', 'Scene 12');
      const bytes = new Uint8Array(readFileSync(join(directory, 'again.zip')));

      expect(await extractSetup(bytes)).toEqual(INLINED_SAMPLE_SETUP);
    },
  );
});
