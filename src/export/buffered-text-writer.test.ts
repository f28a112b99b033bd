import { readTextFile } from '@/media/file-io';

import { MemoryFileStorage } from '../../test/fakes/memory-file-storage';
import { createBufferedTextWriter } from './buffered-text-writer';

function createWriter() {
  const storage = new MemoryFileStorage();
  const onError = jest.fn();
  const writer = createBufferedTextWriter(storage.openWriter('log'), onError);
  return {
    storage,
    writer,
    onError,
    readLog: () => readTextFile(storage, 'log'),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes buffered text within 250 ms', async () => {
  const { writer, readLog } = createWriter();

  writer.append('a');
  writer.append('b');
  await jest.advanceTimersByTimeAsync(250);

  expect(await readLog()).toBe('ab');
});

it('writes the remaining text on close', async () => {
  const { writer, readLog } = createWriter();

  writer.append('a');
  await writer.close();

  expect(await readLog()).toBe('a');
});

it('runs no timer while nothing is buffered', async () => {
  const { writer } = createWriter();

  writer.append('a');
  await writer.flush();

  expect(jest.getTimerCount()).toBe(0);
});

it('leaves no gap in the file after a failed write', async () => {
  const { storage, writer, readLog } = createWriter();
  storage.capacityByteCount = 3;

  for (const text of ['a', 'too long', 'b']) {
    writer.append(text);
    await writer.flush();
  }

  expect(await readLog()).toBe('a');
});

it('reports a file that cannot be opened once', async () => {
  const onError = jest.fn();
  const error = new Error('EACCES');
  const writer = createBufferedTextWriter(Promise.reject(error), onError);

  writer.append('a');
  await writer.close();

  expect(onError.mock.calls).toEqual([[error]]);
});
