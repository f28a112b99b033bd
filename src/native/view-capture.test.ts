import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { OutOfMemoryError } from '@/services/view-capture';

import { createExternalFile } from './external-file';
import { createNativeViewCapture } from './view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./external-file', () => ({ createExternalFile: jest.fn() }));

const VIEW = {} as View;

function capturePng() {
  return createNativeViewCapture().capturePng(VIEW, {
    width: 3840,
    height: 2160,
  });
}

it('captures in pixels, through the iOS path that handles large views', async () => {
  jest.mocked(captureRef).mockResolvedValue('/tmp/a.png');

  await capturePng();

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
    format: 'png',
    result: 'tmpfile',
    width: 3840,
    height: 2160,
    sizeUnit: 'px',
    useRenderInContext: true,
  });
});

it.each(['/tmp/a.png', 'file:///tmp/a.png'])(
  'returns %s as a temporary file with a URI',
  async location => {
    jest.mocked(captureRef).mockResolvedValue(location);

    await capturePng();

    expect(createExternalFile).toHaveBeenLastCalledWith('file:///tmp/a.png', {
      isTemporaryCopy: true,
    });
  },
);

it.each([
  'Failed to capture view snapshot: java.lang.OutOfMemoryError',
  'Failed to capture view snapshot: Failed to allocate a 132710412 byte allocation',
  'Failed to capture view snapshot. UIGraphicsImageRenderer returned nil!',
])('reports %j as out of memory', async message => {
  jest.mocked(captureRef).mockRejectedValue(new Error(message));

  await expect(capturePng()).rejects.toBeInstanceOf(OutOfMemoryError);
});

it('passes any other failure on unchanged', async () => {
  const error = new Error('No view found with reactTag: 12');
  jest.mocked(captureRef).mockRejectedValue(error);

  await expect(capturePng()).rejects.toBe(error);
});
