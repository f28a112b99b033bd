import { AppState, Platform } from 'react-native';

import { createBrightnessHold } from './brightness-hold';

const mockScreen = { level: 0.4, onChange: null };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.level,
  setBrightnessAsync: async level => {
    mockScreen.level = level;
  },
  restoreSystemBrightnessAsync: async () => {
    mockScreen.level = 0.4;
  },
  addBrightnessListener: listener => {
    mockScreen.onChange = listener;
  },
}));

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function holdLevel(os, level) {
  jest.replaceProperty(Platform, 'OS', os);
  mockScreen.level = 0.4;
  AppState.currentState = 'active';
  const holdBrightness = createBrightnessHold();
  holdBrightness(level);
  await flushPromises();
  return holdBrightness;
}

async function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
  await flushPromises();
}

describe.each(['ios', 'android'])('on %s', os => {
  test('sets the held level', async () => {
    await holdLevel(os, 0.9);

    expect(mockScreen.level).toBe(0.9);
  });

  test("restores the user's level after several held ones", async () => {
    const holdBrightness = await holdLevel(os, 0.9);

    holdBrightness(0.7);
    holdBrightness(null);
    await flushPromises();

    expect(mockScreen.level).toBe(0.4);
  });
});

describe('on iOS, where the level is system-wide', () => {
  test("restores the user's level on leaving the app", async () => {
    await holdLevel('ios', 0.9);

    await setAppState('inactive');

    expect(mockScreen.level).toBe(0.4);
  });

  test('holds the level again on returning', async () => {
    await holdLevel('ios', 0.9);
    await setAppState('background');

    await setAppState('active');

    expect(mockScreen.level).toBe(0.9);
  });

  test('undoes a change by auto-brightness', async () => {
    await holdLevel('ios', 0.9);

    mockScreen.level = 0.6;
    mockScreen.onChange({ brightness: 0.6 });
    await flushPromises();

    expect(mockScreen.level).toBe(0.9);
  });
});
