import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/key-value-storage';

const STORAGE_VERSION = 1;
const WRITE_DEBOUNCE_MS = 300;
const MAX_WRITE_DELAY_MS = 2000;

const recordSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  state: z.unknown(),
});

type Timer = ReturnType<typeof setTimeout>;

function getStorageKey(name: string): string {
  return `keyplate.${name}`;
}

function getBackupKey(name: string): string {
  return `${getStorageKey(name)}.unreadable`;
}

/** Loads each store from its own key and writes its changes back. */
export class Persistence {
  readonly status = createStore(() => ({ hasWriteFailed: false }));

  /** The stores that fell back to their defaults at this launch. */
  readonly unreadableNames: string[] = [];

  private readonly unsavedStates = new Map<string, unknown>();
  private lastWrite: Promise<boolean> = Promise.resolve(true);
  private debounceTimer: Timer | undefined;
  private maxDelayTimer: Timer | undefined;

  constructor(private readonly storage: KeyValueStorage) {}

  async loadStore<State extends object>(
    name: string,
    schema: z.ZodType<State>,
    defaultState: State,
  ): Promise<StoreApi<State>> {
    const initialState = await this.readState(name, schema, defaultState);
    const store = createStore<State>(() => initialState);
    store.subscribe(state => this.scheduleWrite(name, state));
    return store;
  }

  /** Writes every pending change. Resolves to false when one was not stored. */
  flush(): Promise<boolean> {
    this.cancelScheduledWrite();
    this.lastWrite = this.lastWrite.then(() => this.writeUnsavedStates());
    return this.lastWrite;
  }

  cancelScheduledWrite(): void {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.maxDelayTimer);
    this.maxDelayTimer = undefined;
  }

  /** The unreadable values kept aside at this launch or an earlier one. */
  async readBackupTexts(names: string[]): Promise<string[]> {
    const texts = await Promise.all(
      names.map(name => this.storage.getItem(getBackupKey(name))),
    );
    return texts.filter(text => text !== null);
  }

  private async readState<State>(
    name: string,
    schema: z.ZodType<State>,
    defaultState: State,
  ): Promise<State> {
    // A second attempt, since the defaults would soon overwrite a good value.
    const readText = (): Promise<string | null> =>
      this.storage.getItem(getStorageKey(name));
    let text: string | null = null;
    try {
      text = await readText().catch(readText);
      return text === null
        ? defaultState
        : schema.parse(recordSchema.parse(JSON.parse(text)).state);
    } catch {
      this.unreadableNames.push(name);
      if (text !== null) {
        await this.storage.setItem(getBackupKey(name), text).then(
          () => this.scheduleWrite(name, defaultState),
          // Without a backup, the unreadable value stays under its own key.
          () => {},
        );
      }
      return defaultState;
    }
  }

  private scheduleWrite(name: string, state: unknown): void {
    // Stores are written in the order of their last change.
    this.unsavedStates.delete(name);
    this.unsavedStates.set(name, state);
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => this.flush(), WRITE_DEBOUNCE_MS);
    this.maxDelayTimer ??= setTimeout(() => this.flush(), MAX_WRITE_DELAY_MS);
  }

  /** A state that fails to store stays pending for the next write. */
  private async writeUnsavedStates(): Promise<boolean> {
    let hasWriteFailed = false;
    for (const [name, state] of [...this.unsavedStates]) {
      try {
        const text = JSON.stringify({ version: STORAGE_VERSION, state });
        await this.storage.setItem(getStorageKey(name), text);
        if (this.unsavedStates.get(name) === state) {
          this.unsavedStates.delete(name);
        }
      } catch {
        hasWriteFailed = true;
      }
    }
    this.status.setState({ hasWriteFailed });
    return !hasWriteFailed;
  }
}
