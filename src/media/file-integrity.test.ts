import { createBytesReader } from '../../test/fakes/memory-file-storage';
import {
  readMediaFixture,
  type MediaFixtureName,
} from '../../test/fixtures/media';
import { isFileComplete } from './file-integrity';
import type { MediaType } from './media-type';

const FILES: [MediaFixtureName, MediaType][] = [
  ['message.png', 'png'],
  ['sunset.jpg', 'jpg'],
  ['clip.mp4', 'mp4'],
  ['rotated.mov', 'mov'],
];

test.each(FILES)(
  'finds %s incomplete without its last byte',
  async (name, type) => {
    const reader = createBytesReader(readMediaFixture(name).slice(0, -1));

    expect(await isFileComplete(reader, type)).toBe(false);
  },
);

test.each(FILES)('finds %s complete with data appended', async (name, type) => {
  // This length splits the end marker between two reads.
  const bytes = Buffer.concat([readMediaFixture(name), Buffer.alloc(65_535)]);

  expect(
    await isFileComplete(createBytesReader(new Uint8Array(bytes)), type),
  ).toBe(true);
});

test('does not take the end of a JPEG’s thumbnail for the end of the image', async () => {
  const thumbnailSegment = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
  const bytes = Uint8Array.of(
    0xff,
    0xd8,
    ...thumbnailSegment,
    0xff,
    0xda,
    0,
    2,
    7,
    7,
  );

  expect(await isFileComplete(createBytesReader(bytes), 'jpg')).toBe(false);
});

test('finds the index after a box larger than 4 GB', async () => {
  const mdatByteCount = 5 * 2 ** 30;
  const headers = new Map([
    [0, Buffer.from('\0\0\0\x01mdat\0\0\0\x01\x40\0\0\0', 'latin1')],
    [mdatByteCount, Buffer.from('\0\0\0\x08moov', 'latin1')],
  ]);
  const reader = {
    byteCount: mdatByteCount + 8,
    read: async (offset: number) => headers.get(offset) ?? new Uint8Array(16),
    close: async () => {},
  };

  expect(await isFileComplete(reader, 'mov')).toBe(true);
});
