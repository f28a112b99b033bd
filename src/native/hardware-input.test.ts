import { EventEmitter } from 'expo';

import { createNativeHardwareInput } from './hardware-input';

const TAB = { key: 'Tab', hasCommandModifier: false };
const SPACE = { key: 'Space', hasCommandModifier: false };

function createFixture() {
  const nativeModule = Object.assign(new EventEmitter(), {
    setCapturedKeys: jest.fn(),
    hasPointer: () => true,
  });
  return { nativeModule, input: createNativeHardwareInput(nativeModule) };
}

function getRepeatFlags(events) {
  const { nativeModule, input } = createFixture();
  const repeatFlags = [];
  input.subscribeToKeys(press => repeatFlags.push(press.isRepeat));
  events.forEach(event => nativeModule.emit('onKey', event));
  return repeatFlags;
}

test('passes the captured keys to the module', () => {
  const { nativeModule, input } = createFixture();

  input.setCapturedKeys([TAB]);

  expect(nativeModule.setCapturedKeys).toHaveBeenCalledWith([
    { key: 'Tab', hasCommandModifier: false },
  ]);
});

test('reports a key with its modifier', () => {
  const { nativeModule, input } = createFixture();
  const listener = jest.fn();
  input.subscribeToKeys(listener);

  nativeModule.emit('onKey', {
    key: 'k',
    hasCommandModifier: true,
    pressId: 1,
  });

  expect(listener.mock.calls).toEqual([
    [{ key: 'k', hasCommandModifier: true, isRepeat: false }],
  ]);
});

test('reports the later events of a held key as repeats', () => {
  const event = { ...TAB, pressId: 1 };

  expect(getRepeatFlags([event, event, event])).toEqual([false, true, true]);
});

test('reports a second press of the same key as a new press', () => {
  const events = [
    { ...TAB, pressId: 1 },
    { ...TAB, pressId: 3 },
  ];

  expect(getRepeatFlags(events)).toEqual([false, false]);
});

test('reports two keys pressed at the same instant as two presses', () => {
  const events = [
    { ...TAB, pressId: 1 },
    { ...SPACE, pressId: 1 },
  ];

  expect(getRepeatFlags(events)).toEqual([false, false]);
});

test('reports Shift+click', () => {
  const { nativeModule, input } = createFixture();
  const listener = jest.fn();
  input.subscribeToShiftClick(listener);

  nativeModule.emit('onShiftClick');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['onKey', 'subscribeToKeys'],
  ['onShiftClick', 'subscribeToShiftClick'],
])('stops reporting %s after unsubscribing', (eventName, methodName) => {
  const { nativeModule, input } = createFixture();
  const listener = jest.fn();
  const unsubscribe = input[methodName](listener);

  unsubscribe();
  nativeModule.emit(eventName, TAB);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a connected pointer', () => {
  expect(createFixture().input.hasPointer()).toBe(true);
});
