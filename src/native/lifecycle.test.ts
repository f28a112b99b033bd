import { AppState, BackHandler } from 'react-native';

import { lifecycle } from './lifecycle';

test('reports only changes between foreground and background', () => {
  AppState.currentState = 'active';
  const changes = [];
  lifecycle.subscribeToForeground(isInForeground =>
    changes.push(isInForeground),
  );
  const [, sendState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(sendState);

  expect(changes).toEqual([false, true]);
});

test('consumes Back, so that it does not leave the app', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  lifecycle.subscribeToBackButton(() => {});
  const [, pressBack] = addListener.mock.lastCall;

  expect(pressBack()).toBe(true);
});
