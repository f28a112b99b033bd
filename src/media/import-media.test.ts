import { assert, asyncProperty, constantFrom, uint8Array } from 'fast-check';

import { FakeMediaDecoder } from '../../test/fakes/fake-media-decoder';
import { FakeExternalFile } from '../../test/fakes/fake-media-picker';
import { MemoryFileStorage } from '../../test/fakes/memory-file-storage';
import {
  readMediaFixture,
  type MediaFixtureName,
} from '../../test/fixtures/media';
import {
  importBackgroundFile,
  importOverlayFile,
  importVideoFile,
} from './import-media';

const MIB = 2 ** 20;
const IMPORTERS = {
  background: importBackgroundFile,
  overlay: importOverlayFile,
  video: importVideoFile,
};

function createContext() {
  const fileStorage = new MemoryFileStorage();
  return { fileStorage, mediaDecoder: new FakeMediaDecoder(fileStorage) };
}

function createFile(fixture: MediaFixtureName, name: string = fixture) {
  return new FakeExternalFile(name, readMediaFixture(fixture));
}

function createLargeVideo() {
  const bytes = new Uint8Array(3 * MIB);
  bytes.set(readMediaFixture('clip.mp4'));
  return new FakeExternalFile('large.mp4', bytes);
}

test('stores an identical copy under a relative path and nothing else', async () => {
  const context = createContext();

  const result = await importOverlayFile(context, createFile('message.png'));

  const [path = ''] = context.fileStorage.files.keys();
  expect(path).toMatch(/^media\/[0-9a-z]{12}\.png$/);
  expect([...context.fileStorage.files.values()]).toEqual([
    readMediaFixture('message.png'),
  ]);
  expect(result).toEqual({
    status: 'imported',
    media: { fileUri: path, fileName: 'message.png', width: 1026, height: 228 },
  });
});

test('records the displayed shape and the format of a rotated clip', async () => {
  const result = await importVideoFile(
    createContext(),
    createFile('rotated.mov', 'clip.mp4'),
  );

  expect(result).toMatchObject({
    media: { format: 'mov', width: 180, height: 320, durationMs: 1000 },
  });
});

test.each([
  'CLIP.MOV',
  'clip',
  'take #3 100%.mp4',
  '撮影 シーン.mp4',
  '../../clip.mp4',
])('keeps the name %p for display only', async name => {
  const result = await importVideoFile(
    createContext(),
    createFile('clip.mp4', name),
  );

  expect(result).toMatchObject({
    media: {
      fileName: name,
      fileUri: expect.stringMatching(/^media\/[0-9a-z]{12}\.mp4$/),
    },
  });
});

test.each<[keyof typeof IMPORTERS, MediaFixtureName, string]>([
  ['overlay', 'sunset.jpg', 'not_png'],
  ['overlay', 'empty.png', 'empty'],
  ['overlay', 'truncated.png', 'truncated'],
  ['background', 'clip.mp4', 'not_image'],
  ['video', 'notes.txt', 'not_video'],
  ['video', 'truncated.mp4', 'truncated'],
  ['video', 'prores.mov', 'unsupported_codec'],
])(
  'refuses as %s the file %s (%s) and leaves nothing',
  async (kind, fixture, reason) => {
    const context = createContext();

    const result = await IMPORTERS[kind](
      context,
      createFile(fixture, 'renamed.png'),
    );

    expect(result).toEqual({ status: 'failed', failure: { reason } });
    expect(context.fileStorage.files.size).toBe(0);
  },
);

test.each([
  [10_000, 'imported'],
  [10_001, 'failed'],
])('a PNG of 10,000 by %d pixels is %s', async (height, status) => {
  const file = createFile('message.png');
  new DataView(file.bytes.buffer).setUint32(16, 10_000);
  new DataView(file.bytes.buffer).setUint32(20, height);

  expect(await importOverlayFile(createContext(), file)).toMatchObject({
    status,
  });
});

test('refuses a JPEG over 100 megapixels', async () => {
  const context = createContext();
  context.mediaDecoder.getImageSize = async () => ({
    width: 16_320,
    height: 12_240,
  });

  expect(
    await importBackgroundFile(context, createFile('sunset.jpg')),
  ).toMatchObject({
    failure: { reason: 'too_many_pixels' },
  });
});

test('says how much more space a video needs', async () => {
  const context = createContext();
  context.fileStorage.capacityByteCount = 17 * MIB;

  expect(await importVideoFile(context, createLargeVideo())).toMatchObject({
    failure: { reason: 'storage_full', shortfallByteCount: 2 * MIB },
  });
});

test('leaves nothing when it is cancelled during the copy', async () => {
  const context = createContext();
  const controller = new AbortController();

  const result = await importVideoFile(
    {
      ...context,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    },
    createLargeVideo(),
  );

  expect(result).toEqual({ status: 'cancelled' });
  expect(context.fileStorage.files.size).toBe(0);
});

test('reports a file that cannot be opened as unreadable', async () => {
  const file = createFile('clip.mp4');
  file.openReader = () => Promise.reject(new Error('EACCES'));

  expect(await importVideoFile(createContext(), file)).toMatchObject({
    failure: { reason: 'unreadable' },
  });
});

test.each<MediaFixtureName>(['clip.mp4', 'notes.txt'])(
  'removes the picker’s copy of %s',
  async fixture => {
    const file = createFile(fixture);

    await importVideoFile(createContext(), file);

    expect(file.isReleased).toBe(true);
  },
);

test('refuses arbitrary bytes after a valid signature with a specific reason', async () => {
  await assert(
    asyncProperty(
      constantFrom<[keyof typeof IMPORTERS, MediaFixtureName, number]>(
        ['overlay', 'message.png', 8],
        ['background', 'sunset.jpg', 3],
        ['video', 'clip.mp4', 32],
      ),
      uint8Array({ maxLength: 64 }),
      async ([kind, fixture, signatureLength], body) => {
        const signature = readMediaFixture(fixture).subarray(
          0,
          signatureLength,
        );
        const file = new FakeExternalFile(
          'file',
          Uint8Array.of(...signature, ...body),
        );

        expect(await IMPORTERS[kind](createContext(), file)).toEqual({
          status: 'failed',
          failure: { reason: 'truncated' },
        });
      },
    ),
  );
});
