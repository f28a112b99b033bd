import type {
  DirectoryEntry,
  ExternalFile,
  FileReader,
  FileStorage,
} from '@/services/file-storage';

interface StoredFile {
  blob: Blob;
  objectUrl?: string;
}

function createBlobReader(blob: Blob): FileReader {
  return {
    byteCount: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => {},
  };
}

export function createBlobExternalFile(blob: Blob, name: string): ExternalFile {
  return {
    name,
    openReader: async () => createBlobReader(blob),
    release: async () => {},
  };
}

const getCacheKey = (path: string): string => `/${encodeURIComponent(path)}`;

/** Keeps files in Cache Storage. They load up front: `getUri` is synchronous. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('keyplate-files');
  const files = new Map<string, StoredFile>();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    if (blob) {
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
      files.set(path, { blob });
    }
  }

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) {
      throw new Error(`file does not exist: ${path}`);
    }
    return file.blob;
  }

  async function putFile(path: string, blob: Blob): Promise<void> {
    await cache.put(getCacheKey(path), new Response(blob));
    files.set(path, { blob });
  }

  function listDescendants(path: string): string[] {
    return [...files.keys()].filter(key => key.startsWith(`${path}/`));
  }

  async function removePath(path: string): Promise<void> {
    for (const filePath of [path, ...listDescendants(path)]) {
      URL.revokeObjectURL(files.get(filePath)?.objectUrl ?? '');
      files.delete(filePath);
      await cache.delete(getCacheKey(filePath));
    }
  }

  return {
    removePath,
    openReader: async path => createBlobReader(getBlob(path)),
    async openWriter(path) {
      const parts: Blob[] = [];
      await putFile(path, new Blob());
      return {
        write: async bytes => void parts.push(new Blob([bytes.slice()])),
        close: () => putFile(path, new Blob(parts)),
      };
    },
    getByteCount: async path => files.get(path)?.blob.size ?? null,
    async listDirectory(path) {
      const entries = new Map<string, DirectoryEntry>();
      for (const filePath of listDescendants(path)) {
        const [name = '', ...rest] = filePath.slice(path.length + 1).split('/');
        entries.set(name, { name, isDirectory: rest.length > 0 });
      }
      return [...entries.values()];
    },
    async moveFile(sourcePath, targetPath) {
      if (files.has(targetPath)) {
        throw new Error(`targetPath already exists: ${targetPath}`);
      }
      await putFile(targetPath, getBlob(sourcePath));
      await removePath(sourcePath);
    },
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getUri(path) {
      const file = files.get(path);
      // An absent file gets a URI that fails to load, as on a phone.
      return file
        ? (file.objectUrl ??= URL.createObjectURL(file.blob))
        : `data:,${getCacheKey(path)}`;
    },
  };
}
