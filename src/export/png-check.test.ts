import { PNG } from 'pngjs';

import { createBytesReader } from '../../test/fakes/memory-file-storage';
import { assertExactPng } from './png-check';

const SIZE = { width: 32, height: 16 };

function createPng() {
  return new Uint8Array(PNG.sync.write(new PNG(SIZE)));
}

function checkBytes(bytes: Uint8Array, expectedSize = SIZE) {
  return assertExactPng(createBytesReader(bytes), expectedSize);
}

it('accepts a PNG of the expected size', async () => {
  await expect(checkBytes(createPng())).resolves.toBeUndefined();
});

it('refuses a PNG that is one pixel off', async () => {
  await expect(
    checkBytes(createPng(), { width: 33, height: 16 }),
  ).rejects.toThrow('PNG size must be 33x16, received 32x16');
});

it('refuses a PNG with 16 bits a channel', async () => {
  const bytes = createPng();
  bytes[24] = 16;

  await expect(checkBytes(bytes)).rejects.toThrow('received 16');
});

it('refuses a truncated PNG', async () => {
  await expect(checkBytes(createPng().slice(0, -1))).rejects.toThrow(
    'truncated',
  );
});

it('refuses an empty file', async () => {
  await expect(checkBytes(new Uint8Array())).rejects.toThrow('PNG header');
});
