import type { MediaPicker } from '@/services/media-picker';

import { createBlobExternalFile } from './file-storage';

/** Both sources open a file input. `?photos=denied` refuses the library. */
export function createBrowserMediaPicker(): MediaPicker {
  return {
    pickFiles: ({ source, allowsMultiple = false }) =>
      new Promise(resolve => {
        const photoAccess = new URLSearchParams(location.search).get('photos');
        if (source === 'library' && photoAccess === 'denied') {
          resolve({ status: 'permission_denied' });
          return;
        }
        const input = document.createElement('input');
        input.type = 'file';
        input.multiple = allowsMultiple;
        input.onchange = input.oncancel = () => {
          const [firstFile, ...rest] = Array.from(input.files ?? [], file =>
            createBlobExternalFile(file, file.name),
          );
          resolve(
            firstFile
              ? { status: 'picked', files: [firstFile, ...rest] }
              : { status: 'cancelled' },
          );
        };
        input.click();
      }),
  };
}
