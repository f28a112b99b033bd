import { Directory, File, Paths } from 'expo-file-system';

import { withReader } from '@/media/file-io';
import { TruncatedFileError } from '@/media/errors';
import type { ExternalFile } from '@/services/file-storage';

import { createExternalFile } from './external-file';

const CONTENT_URI = 'content://provider/document/7';
const openHandle = File.prototype.open;

function createSource(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write('abcdef');
  return file;
}

async function readText(file: ExternalFile): Promise<string> {
  const bytes = await withReader(file.openReader(), reader =>
    reader.read(0, reader.byteCount),
  );
  return Buffer.from(bytes).toString();
}

/** Android opens a handle only on a document provider's URI. */
function refuseContentHandles(): void {
  jest.spyOn(File.prototype, 'open').mockImplementation(function (
    this: File,
    mode,
  ) {
    if (this.uri.startsWith('content:')) {
      throw new Error(`File handle is not supported for ${this.uri}`);
    }
    return openHandle.call(this, mode);
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.cache).list().forEach(entry => entry.delete());
});

test('takes its name from the URI when it is given none', () => {
  const uri = 'file:///mock/cache/take%20%233%20100%25.mov';

  expect(createExternalFile(uri, { isTemporaryCopy: true }).name).toBe(
    'take #3 100%.mov',
  );
});

test.each([
  [true, false],
  [false, true],
])(
  'after a release with isTemporaryCopy %s, the source exists: %s',
  async (isTemporaryCopy, expectedExists) => {
    const source = createSource('file:///mock/cache/clip.mov');

    await createExternalFile(source.uri, { isTemporaryCopy }).release();

    expect(source.exists).toBe(expectedExists);
  },
);

test('keeps a moved temporary copy after its release', async () => {
  const { uri } = createSource('file:///mock/cache/clip.mov');
  const file = createExternalFile(uri, { isTemporaryCopy: true });

  await file.moveToUri?.('file:///mock/cache/tmp/a/import.mov');
  await file.release();

  expect(await new File('file:///mock/cache/tmp/a/import.mov').text()).toBe(
    'abcdef',
  );
});

test('offers no move for an original', () => {
  expect(
    createExternalFile(CONTENT_URI, { isTemporaryCopy: false }).moveToUri,
  ).toBeUndefined();
});

test('reads a document URI without copying it', async () => {
  createSource(CONTENT_URI);

  expect(
    await readText(createExternalFile(CONTENT_URI, { isTemporaryCopy: false })),
  ).toBe('abcdef');
  expect(Paths.cache.list()).toEqual([]);
});

test('continues reading after the system closes the handle', async () => {
  createSource(CONTENT_URI);
  const open = jest.spyOn(File.prototype, 'open');
  const reader = await createExternalFile(CONTENT_URI, {
    isTemporaryCopy: false,
  }).openReader();

  open.mock.results[0]?.value.close();

  expect([...(await reader.read(4, 2))]).toEqual([101, 102]);
});

describe('a content URI that cannot be opened', () => {
  let file: ExternalFile;

  beforeEach(() => {
    createSource(CONTENT_URI);
    refuseContentHandles();
    file = createExternalFile(CONTENT_URI, { isTemporaryCopy: false });
  });

  test('is read through a copy', async () => {
    expect(await readText(file)).toBe('abcdef');
  });

  test('leaves no copy after its release', async () => {
    await readText(file);
    await file.release();

    expect(Paths.cache.list()).toEqual([]);
  });

  test('is rejected when the copy comes out empty', async () => {
    jest
      .spyOn(File.prototype, 'copy')
      .mockImplementation(async target => target.create());

    await expect(file.openReader()).rejects.toThrow(TruncatedFileError);
  });
});
