import type { FileStorage } from '@/services/file-storage';
import type { KeyValueStorage } from '@/services/key-value-storage';

/**
 * `fail` rejects one operation. `kill` also rejects every later one, so that
 * storage stays as it would be had the process ended there.
 */
export type FaultMode = 'fail' | 'kill';

export const FAULT_MODES: FaultMode[] = ['fail', 'kill'];

/** Counts the operations of the storages it wraps, and rejects a chosen one. */
export class FaultInjector {
  hasInjected = false;
  private mode: FaultMode = 'fail';
  private remainingCount = Infinity;

  /** Lets `operationIndex` operations pass, starting now. */
  scheduleFault(mode: FaultMode, operationIndex: number): void {
    this.mode = mode;
    this.remainingCount = operationIndex;
    this.hasInjected = false;
  }

  wrapFileStorage(storage: FileStorage): FileStorage {
    return {
      openReader: this.wrap(async (path: string) => {
        const reader = await storage.openReader(path);
        return {
          byteCount: reader.byteCount,
          read: this.wrap(reader.read),
          close: this.wrap(reader.close),
        };
      }),
      openWriter: this.wrap(async (path: string) => {
        const writer = await storage.openWriter(path);
        const writePart = this.wrap(writer.write);
        return {
          // Two operations, so that a fault can leave half of a write behind.
          write: async (bytes: Uint8Array) => {
            await writePart(bytes.subarray(0, bytes.length >> 1));
            await writePart(bytes.subarray(bytes.length >> 1));
          },
          close: this.wrap(writer.close),
        };
      }),
      getByteCount: this.wrap(storage.getByteCount.bind(storage)),
      listDirectory: this.wrap(storage.listDirectory.bind(storage)),
      moveFile: this.wrap(storage.moveFile.bind(storage)),
      removePath: this.wrap(storage.removePath.bind(storage)),
      getFreeByteCount: this.wrap(storage.getFreeByteCount.bind(storage)),
      getUri: path => storage.getUri(path),
    };
  }

  wrapKeyValueStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: this.wrap(storage.getItem.bind(storage)),
      setItem: this.wrap(storage.setItem.bind(storage)),
    };
  }

  private wrap<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      const isKilled = this.hasInjected && this.mode === 'kill';
      if (this.remainingCount-- === 0 || isKilled) {
        this.hasInjected = true;
        throw new Error(`injected fault: ${this.mode}`);
      }
      return operation(...args);
    };
  }
}
