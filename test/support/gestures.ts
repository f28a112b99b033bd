import { act } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/setup/stage-geometry';

import { advanceTime } from './render-app';

export const STAGE_CENTER = { x: 195, y: 428.5 };
export const THREE_FINGERS = [120, 195, 270].map(x => ({ x, y: 400 }));
export const TOP_CORNERS = [30, 360].map(x => ({ x, y: 70 }));

type TouchHandlerName = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp';

function sendTouches(name: TouchHandlerName, points: Point[]): void {
  const changedTouches = points.map((point, id) => ({ ...point, id }));
  const numberOfTouches = name === 'onTouchesUp' ? 0 : points.length;
  const handler = Reflect.get(getByGestureTestId('stage-touch'), 'handlers')[
    name
  ];
  act(() => handler({ changedTouches, numberOfTouches }));
}

/** Puts fingers on the Stage, waits, and lifts them. */
export async function touchStage(
  points: Point[],
  durationMs = 50,
): Promise<void> {
  sendTouches('onTouchesDown', points);
  await advanceTime(durationMs);
  sendTouches('onTouchesUp', points);
  await advanceTime(50);
}

/** Plays a gesture from its beginning through `events` to its end. */
export async function playGesture(
  testId: string,
  events: object[],
): Promise<void> {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(50);
}

export function dragInEditMode(from: Point, to: Point): Promise<void> {
  const moved = {
    ...to,
    translationX: to.x - from.x,
    translationY: to.y - from.y,
  };
  return playGesture('edit-pan', [from, from, moved, moved]);
}
