import { NO_INSETS } from '@/setup/stage-geometry';

import { TouchRecognizer } from './touch-recognizer';

const VIEWPORT = { width: 390, height: 844, insets: NO_INSETS, pointScale: 1 };
const CENTER = { id: 0, x: 195, y: 400 };
const SECOND = { id: 1, x: 250, y: 400 };
const THIRD = { id: 2, x: 300, y: 400 };
const TOP_LEFT = { id: 0, x: 20, y: 20 };
const TOP_RIGHT = { id: 1, x: 370, y: 20 };

/** Each step is a touch, or a number of milliseconds to wait. */
function recognizeGestures(...steps) {
  const gestures = [];
  const recognizer = new TouchRecognizer(VIEWPORT, gesture =>
    gestures.push(gesture.tapCount ?? gesture.kind),
  );
  for (const step of steps) {
    if (typeof step === 'number') {
      jest.advanceTimersByTime(step);
    } else {
      recognizer.handleTouch(...step);
    }
  }
  return gestures;
}

const createTap = touch => [['down', touch], 50, ['up', touch]];

beforeEach(() => jest.useFakeTimers());

test('recognizes a long press at 800 ms', () => {
  expect(recognizeGestures(['down', CENTER], 800)).toEqual(['longPress']);
});

test.each([
  ['released early', [['down', CENTER], 799, ['up', CENTER], 2000]],
  ['that moves', [['down', CENTER], ['move', { ...CENTER, y: 440 }], 2000]],
  ['at the edge', [['down', { ...CENTER, x: 10 }], 2000]],
  ['with two fingers', [['down', CENTER], ['down', SECOND], 2000]],
  ['that the system cancels', [['down', CENTER], ['cancel', CENTER], 2000]],
])('ignores a press %s', (_name, steps) => {
  expect(recognizeGestures(...steps)).toEqual([]);
});

test('recognizes three fingers that land apart in time', () => {
  expect(
    recognizeGestures(['down', CENTER], 200, ['down', SECOND], 200, [
      'down',
      THIRD,
    ]),
  ).toEqual(['threeFingerTap']);
});

test('does not count a resting grip among the three fingers', () => {
  expect(
    recognizeGestures(['down', CENTER], ['down', SECOND], 3000, [
      'down',
      THIRD,
    ]),
  ).toEqual([]);
});

test('counts quick taps on one spot', () => {
  expect(
    recognizeGestures(...createTap(CENTER), 100, ...createTap(CENTER)),
  ).toEqual([1, 2]);
});

test.each([
  ['after a pause', 600, CENTER],
  ['on another spot', 100, { ...CENTER, y: 700 }],
])('starts a new count %s', (_name, pauseMs, touch) => {
  expect(
    recognizeGestures(...createTap(CENTER), pauseMs, ...createTap(touch)),
  ).toEqual([1, 1]);
});

test('recognizes both top corners held for 2 s', () => {
  expect(
    recognizeGestures(['down', TOP_LEFT], ['down', TOP_RIGHT], 2000),
  ).toEqual(['cornerHold']);
});

test('ignores the corners when one finger lifts early', () => {
  expect(
    recognizeGestures(
      ['down', TOP_LEFT],
      ['down', TOP_RIGHT],
      1900,
      ['up', TOP_RIGHT],
      2000,
    ),
  ).toEqual([]);
});
