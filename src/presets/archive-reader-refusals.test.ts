import {
  createBytesReader,
  MemoryFileStorage,
} from '../../test/fakes/memory-file-storage';
import { readMediaFixture } from '../../test/fixtures/media';
import { readVersion1Archive, SAMPLE_SETUP } from '../../test/fixtures/presets';
import {
  createManifestText,
  createSampleArchive,
} from '../../test/fixtures/presets/archives';
import { extractArchive } from './archive-reader';
import { NewerPresetVersionError, UnreadablePresetError } from './errors';

function extractBytes(bytes: Uint8Array) {
  return extractArchive(
    createBytesReader(bytes),
    new MemoryFileStorage(),
    'out',
  );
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

it('refuses a newer version before checking its fields', async () => {
  const text = createManifestText({ version: 2, setup: 'changed' });
  const bytes = await createSampleArchive({ entries: { 'preset.json': text } });

  await expect(extractBytes(bytes)).rejects.toThrow(NewerPresetVersionError);
});
