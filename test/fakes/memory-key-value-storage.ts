import type { KeyValueStorage } from '@/services/key-value-storage';

export class MemoryKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  writeCount = 0;
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.writeCount += 1;
    this.values.set(key, value);
  }
}
