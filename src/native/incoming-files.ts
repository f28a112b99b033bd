import { Directory, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { IncomingFiles } from '@/services/incoming-files';

import { createExternalFile } from './external-file';

/** Removes the copies left by a run that ended before it released them. */
function removeStaleInboxFiles(currentNames: Set<string>): void {
  const inbox = new Directory(Paths.document, 'Inbox');
  for (const entry of inbox.exists ? inbox.list() : []) {
    if (!currentNames.has(entry.name)) {
      entry.delete();
    }
  }
}

export function createNativeIncomingFiles(): IncomingFiles {
  return {
    subscribeToFiles(listener) {
      const receivedUrls = new Set<string>();
      const receivedNames = new Set<string>();

      function receiveUrl(url: string): void {
        if (/^(file|content):\/\//.test(url)) {
          // iOS hands over a copy in an inbox; Android, the original.
          const isTemporaryCopy =
            Platform.OS === 'ios' && url.includes('Inbox/');
          const file = createExternalFile(url, { isTemporaryCopy });
          receivedUrls.add(url);
          receivedNames.add(file.name);
          listener(file);
        }
      }

      async function receiveLaunchUrl(): Promise<void> {
        const url = await Linking.getInitialURL();
        // An iOS scene also sends the launch URL as an event.
        if (url && !receivedUrls.has(url)) {
          receiveUrl(url);
        }
        removeStaleInboxFiles(receivedNames);
      }

      const subscription = Linking.addEventListener('url', ({ url }) =>
        receiveUrl(url),
      );
      // A failure here must not affect the launch; the file can be opened again.
      receiveLaunchUrl().catch(() => {});
      return () => subscription.remove();
    },
  };
}
