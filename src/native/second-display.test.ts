import { EventEmitter } from 'expo';

import { createNativeSecondDisplay } from './second-display';

const METRICS = {
  width: 960,
  height: 540,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const SCENE = { backgroundColor: '#00B140', shapeColor: '#FFFFFF', shapes: [] };

function createFixture() {
  const nativeModule = Object.assign(new EventEmitter(), {
    drawScene: jest.fn(),
  });
  const display = createNativeSecondDisplay(nativeModule);
  const listener = jest.fn();
  const unsubscribe = display.subscribeToMetrics(listener);
  return { nativeModule, display, listener, unsubscribe };
}

test('reports the metrics of a connected display', () => {
  const { nativeModule, listener } = createFixture();

  nativeModule.emit('onMetricsChange', { metrics: METRICS });

  expect(listener.mock.calls).toEqual([[METRICS]]);
});

test('reports null when the display is gone', () => {
  const { nativeModule, listener } = createFixture();

  nativeModule.emit('onMetricsChange', { metrics: null });

  expect(listener.mock.calls).toEqual([[null]]);
});

test('removes its listener on unsubscribing, which releases the display', () => {
  const { nativeModule, unsubscribe } = createFixture();

  unsubscribe();

  expect(nativeModule.listenerCount('onMetricsChange')).toBe(0);
});

test('passes a scene to the module', () => {
  const { nativeModule, display } = createFixture();

  display.drawScene(SCENE);

  expect(nativeModule.drawScene).toHaveBeenCalledWith(SCENE);
});

test('reports no display on a platform without the module', () => {
  const display = createNativeSecondDisplay(null);
  const listener = jest.fn();

  const unsubscribe = display.subscribeToMetrics(listener);
  display.drawScene(SCENE);
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});
