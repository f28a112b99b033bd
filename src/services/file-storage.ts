export interface FileReader {
  byteCount: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends. Rejects when the volume is full. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** A file outside app storage: picked, shared to the app or just captured. */
export interface ExternalFile {
  /** For display only. */
  name: string;
  openReader(): Promise<FileReader>;
  /** Present for a temporary copy only. Renames it, creating parents. */
  moveToUri?(targetUri: string): Promise<void>;
  /** Deletes the temporary copy, if there is one, and never the original. */
  release(): Promise<void>;
}

/** App storage. Every path is relative to its root and separated by `/`. */
export interface FileStorage {
  /** Rejects when the file is absent. */
  openReader(path: string): Promise<FileReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(path: string): Promise<FileWriter>;
  /** Resolves to null when the file is absent. */
  getByteCount(path: string): Promise<number | null>;
  /** Resolves to an empty list when the directory is absent. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Renames a file atomically, creating parents. `targetPath` must be absent. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. An absent path is not an error. */
  removePath(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** The absolute URI for image views, the video player and the share sheet. */
  getUri(path: string): string;
}
