/**
 * FileStorage over real files. Reads and writes block the thread, as they do on
 * a phone. It imports nothing from React Native, so Node scripts can bundle it.
 */
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type {
  DirectoryEntry,
  FileReader,
  FileStorage,
  FileWriter,
} from '@/services/file-storage';

async function openNodeFileReader(absolutePath: string): Promise<FileReader> {
  const descriptor = fs.openSync(absolutePath, 'r');
  return {
    byteCount: fs.fstatSync(descriptor).size,
    read: async (offset, length) => {
      const bytes = new Uint8Array(length);
      const readCount = fs.readSync(descriptor, bytes, 0, length, offset);
      return bytes.subarray(0, readCount);
    },
    close: async () => fs.closeSync(descriptor),
  };
}

export class NodeFileStorage implements FileStorage {
  constructor(private readonly rootDirectory: string) {
    fs.mkdirSync(rootDirectory, { recursive: true });
  }

  openReader(path: string): Promise<FileReader> {
    return openNodeFileReader(this.getAbsolutePath(path));
  }

  async openWriter(path: string): Promise<FileWriter> {
    const descriptor = fs.openSync(this.createParentDirectory(path), 'w');
    return {
      write: async bytes => fs.writeFileSync(descriptor, bytes),
      close: async () => fs.closeSync(descriptor),
    };
  }

  async getByteCount(path: string): Promise<number | null> {
    const stats = this.getStats(path);
    return stats?.isFile() ? stats.size : null;
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    if (!this.getStats(path)) {
      return [];
    }
    return fs
      .readdirSync(this.getAbsolutePath(path), { withFileTypes: true })
      .map(entry => ({ name: entry.name, isDirectory: entry.isDirectory() }));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    if (this.getStats(targetPath)) {
      throw new Error(`targetPath already exists: ${targetPath}`);
    }
    fs.renameSync(
      this.getAbsolutePath(sourcePath),
      this.createParentDirectory(targetPath),
    );
  }

  async removePath(path: string): Promise<void> {
    fs.rmSync(this.getAbsolutePath(path), { recursive: true, force: true });
  }

  async getFreeByteCount(): Promise<number> {
    const { bavail, bsize } = fs.statfsSync(this.rootDirectory);
    return bavail * bsize;
  }

  getUri(path: string): string {
    return pathToFileURL(this.getAbsolutePath(path)).href;
  }

  getAbsolutePath(path: string): string {
    return join(this.rootDirectory, path);
  }

  private getStats(path: string): fs.Stats | undefined {
    return fs.statSync(this.getAbsolutePath(path), { throwIfNoEntry: false });
  }

  private createParentDirectory(path: string): string {
    const absolutePath = this.getAbsolutePath(path);
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }
}
