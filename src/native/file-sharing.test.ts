import { shareAsync } from 'expo-sharing';

import { MemoryFileStorage } from '../../test/fakes/memory-file-storage';
import { createNativeFileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the absolute URI with a MIME type and an iPad anchor', async () => {
  const fileSharing = createNativeFileSharing(new MemoryFileStorage());

  await fileSharing.shareFile('takes/1.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///app/takes/1.csv', {
    mimeType: 'text/csv',
    anchor: { x: 375, y: 667, width: 1, height: 1 },
  });
});
