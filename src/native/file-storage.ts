import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/file-storage';

import { openFileReader } from './file-reader';

/** Resolved at each launch: the iOS container moves when the app is updated. */
export function getStorageRoot(): Directory {
  return new Directory(Paths.document, 'keyplate');
}

export function createNativeFileStorage(): FileStorage {
  const root = getStorageRoot();
  root.create({ idempotent: true });
  const rootUri = root.uri;

  return {
    openReader: async path => openFileReader(new File(root, path)),

    async openWriter(path) {
      const file = new File(root, path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async bytes => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    async getByteCount(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },

    async listDirectory(path) {
      const directory = new Directory(root, path);
      return (directory.exists ? directory.list() : []).map(entry => ({
        name: entry.name,
        isDirectory: entry instanceof Directory,
      }));
    },

    async moveFile(sourcePath, targetPath) {
      const target = new File(root, targetPath);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(root, sourcePath).move(target);
    },

    async removePath(path) {
      [new File(root, path), new Directory(root, path)]
        .find(entry => entry.exists)
        ?.delete();
    },

    getFreeByteCount: async () => Paths.availableDiskSpace,

    // Layers call this while rendering, so it creates no native object.
    getUri: path => Paths.join(rootUri, path),
  };
}
