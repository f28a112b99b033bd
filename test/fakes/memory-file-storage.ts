import type {
  DirectoryEntry,
  FileReader,
  FileStorage,
  FileWriter,
} from '@/services/file-storage';

export function createBytesReader(bytes: Uint8Array): FileReader {
  return {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => {},
  };
}

export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array>();
  capacityByteCount = 64 * 2 ** 30;

  async openReader(path: string): Promise<FileReader> {
    return createBytesReader(this.getBytes(path));
  }

  async openWriter(path: string): Promise<FileWriter> {
    this.files.set(path, new Uint8Array());
    return {
      write: async bytes => {
        if (bytes.length > (await this.getFreeByteCount())) {
          throw new Error('write failed: ENOSPC (No space left on device)');
        }
        const content = Buffer.concat([this.getBytes(path), bytes]);
        this.files.set(path, new Uint8Array(content));
      },
      close: async () => {},
    };
  }

  async getByteCount(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    const entries = new Map<string, DirectoryEntry>();
    for (const filePath of this.listDescendants(path)) {
      const [name = '', ...rest] = filePath.slice(path.length + 1).split('/');
      entries.set(name, { name, isDirectory: rest.length > 0 });
    }
    return [...entries.values()];
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    if (this.files.has(targetPath)) {
      throw new Error(`targetPath already exists: ${targetPath}`);
    }
    this.files.set(targetPath, this.getBytes(sourcePath));
    this.files.delete(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    for (const filePath of [path, ...this.listDescendants(path)]) {
      this.files.delete(filePath);
    }
  }

  async getFreeByteCount(): Promise<number> {
    return [...this.files.values()].reduce(
      (freeByteCount, bytes) => freeByteCount - bytes.length,
      this.capacityByteCount,
    );
  }

  getUri(path: string): string {
    return `file:///app/${path}`;
  }

  getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`file does not exist: ${path}`);
    }
    return bytes;
  }

  private listDescendants(path: string): string[] {
    return [...this.files.keys()].filter(key => key.startsWith(`${path}/`));
  }
}
