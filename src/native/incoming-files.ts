import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { ExternalFile } from '@/services/file-storage';
import type { IncomingFiles } from '@/services/incoming-files';

import { createExternalFile } from './external-file';

/** After AirDrop, a file in the iOS Inbox is the only copy on the device. */
function listInboxFiles(): ExternalFile[] {
  const inbox = new Directory(Paths.document, 'Inbox');
  return (inbox.exists ? inbox.list() : [])
    .filter(entry => entry instanceof File)
    .map(({ uri }) => createExternalFile(uri, { isTemporaryCopy: true }));
}

export function createNativeIncomingFiles(): IncomingFiles {
  return {
    subscribeToFiles(listener) {
      const receivedUrls = new Set<string>();
      const receivedNames = new Set<string>();
      // Keyed by name: iOS spells one path both as /var and as /private/var.
      const pendingFiles = new Map<string, ExternalFile>();

      function receiveUrl(url: string): void {
        if (/^(file|content):\/\//.test(url)) {
          // iOS hands over a copy in an inbox; Android, the original.
          const isTemporaryCopy =
            Platform.OS === 'ios' && url.includes('Inbox/');
          const file = createExternalFile(url, { isTemporaryCopy });
          receivedUrls.add(url);
          receivedNames.add(file.name);
          listener(pendingFiles.get(file.name) ?? file, 'opened');
          pendingFiles.delete(file.name);
        }
      }

      function reportPendingFiles(): void {
        for (const file of listInboxFiles()) {
          if (!receivedNames.has(file.name)) {
            pendingFiles.set(file.name, file);
            listener(file, 'pending');
          }
        }
      }

      async function receiveLaunchUrl(): Promise<void> {
        const url = await Linking.getInitialURL();
        // An iOS scene also sends the launch URL as an event.
        if (url && !receivedUrls.has(url)) {
          receiveUrl(url);
        }
      }

      const subscription = Linking.addEventListener('url', ({ url }) =>
        receiveUrl(url),
      );
      // A failure here must not affect the launch; the file can be opened again.
      receiveLaunchUrl()
        .then(reportPendingFiles)
        .catch(() => {});
      return () => subscription.remove();
    },
  };
}
