import { readMediaFixture } from '../../test/fixtures/media';
import { detectMediaType, getPngSize } from './media-type';

test.each([
  ['\x89PNG\r\n\x1a\n', 'png'],
  ['\xff\xd8\xff\xe1', 'jpg'],
  ['GIF89a', 'gif'],
  ['RIFF\x10\n\0\0WEBPVP8 ', 'webp'],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0avifmiaf', 'avif'],
  ['\0\0\0\x18ftypmp42\0\0\0\0isommp42', 'mp4'],
  ['\0\0\0\x1cftypXAVC\x01\0\x1f\xffXAVCmp42', 'mp4'],
  ['\0\0\0\x14ftypqt  \0\0\0\0qt  ', 'mov'],
  ['\0\0\0\x08wide\0\0\x10\0mdat', 'mov'],
  ['\0\0\0\x1cftypM4A \0\0\0\0isom', null],
  ['RIFF\x10\0\0\0AVI LIST', null],
  ['BMW commercial, scene 4', null],
  ['', null],
])('detects the header %j as %s', (header, expectedType) => {
  expect(detectMediaType(Buffer.from(header, 'latin1'))).toBe(expectedType);
});

test('reads the size from a PNG header', () => {
  expect(getPngSize(readMediaFixture('message.png'))).toEqual({
    width: 1026,
    height: 228,
  });
});

test('reads no size from a PNG that ends inside its header', () => {
  expect(getPngSize(readMediaFixture('message.png').slice(0, 20))).toBeNull();
});
