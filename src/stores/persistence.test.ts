import fc from 'fast-check';

import { DEFAULT_SETUP } from '@/setup/defaults';
import { setupSchema } from '@/setup/schema';

import { MemoryKeyValueStorage } from '../../test/fakes/memory-key-value-storage';
import { Persistence } from './persistence';
import { DEFAULT_PREFERENCES, preferencesSchema } from './preferences';

const SETUP_KEY = 'keyplate.setup';

function serializeState(state) {
  return JSON.stringify({ version: 1, state });
}

async function loadSetup(storedText, storage = new MemoryKeyValueStorage()) {
  if (storedText !== undefined) {
    storage.values.set(SETUP_KEY, storedText);
  }
  const persistence = new Persistence(storage);
  const store = await persistence.loadStore(
    'setup',
    setupSchema,
    DEFAULT_SETUP,
  );
  return { storage, persistence, store };
}

function getStoredBrightness(storage) {
  return JSON.parse(storage.values.get(SETUP_KEY)).state.brightness;
}

beforeEach(() => jest.useFakeTimers());

describe('writing', () => {
  test('writes 300 ms after the last change', async () => {
    const { storage, store } = await loadSetup();

    store.setState({ brightness: 10 });
    await jest.advanceTimersByTimeAsync(299);
    expect(storage.writeCount).toBe(0);
    await jest.advanceTimersByTimeAsync(1);

    expect(getStoredBrightness(storage)).toBe(10);
  });

  test('writes every 2 s during continuous change', async () => {
    const { storage, store } = await loadSetup();

    for (let brightness = 0; brightness < 50; brightness += 1) {
      store.setState({ brightness });
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(storage.writeCount).toBe(2);
  });

  test('leaves no timer running after a write', async () => {
    const { store } = await loadSetup();

    store.setState({ brightness: 10 });
    await jest.advanceTimersByTimeAsync(300);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('stores a failed write once there is space again', async () => {
    const { storage, persistence, store } = await loadSetup();
    storage.isFull = true;
    store.setState({ brightness: 10 });
    expect(await persistence.flush()).toBe(false);

    storage.isFull = false;
    await persistence.flush();

    expect(getStoredBrightness(storage)).toBe(10);
  });
});

describe('reading', () => {
  test('falls back to the defaults on a corrupt value', async () => {
    const { store } = await loadSetup('{"version":1,');

    expect(store.getState()).toEqual(DEFAULT_SETUP);
  });

  test('keeps a corrupt value aside', async () => {
    const { persistence } = await loadSetup('{"version":1,');
    await persistence.flush();

    expect(await persistence.readBackupTexts(['setup'])).toEqual([
      '{"version":1,',
    ]);
  });

  test('keeps the other stores when one is corrupt', async () => {
    const { storage, persistence } = await loadSetup('corrupt');
    storage.values.set(
      'keyplate.preferences',
      serializeState({ appearance: 'light' }),
    );

    const preferences = await persistence.loadStore(
      'preferences',
      preferencesSchema,
      DEFAULT_PREFERENCES,
    );

    expect(preferences.getState().appearance).toBe('light');
  });

  test('reads again after a transient error', async () => {
    const storage = new MemoryKeyValueStorage();
    jest
      .spyOn(storage, 'getItem')
      .mockRejectedValueOnce(new Error('database is locked'));

    const { store } = await loadSetup(
      serializeState({ ...DEFAULT_SETUP, brightness: 10 }),
      storage,
    );

    expect(store.getState().brightness).toBe(10);
  });

  test('loads any stored text as a valid setup', async () => {
    const validText = serializeState(DEFAULT_SETUP);
    const storedText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      fc.nat(validText.length).map(length => validText.slice(0, length)),
      fc
        .tuple(fc.constantFrom(...Object.keys(DEFAULT_SETUP)), fc.jsonValue())
        .map(([key, value]) =>
          serializeState({ ...DEFAULT_SETUP, [key]: value }),
        ),
    );

    await fc.assert(
      fc.asyncProperty(storedText, async text => {
        const { store } = await loadSetup(text);
        expect(setupSchema.safeParse(store.getState()).success).toBe(true);
      }),
      { numRuns: 500 },
    );
  });
});
