import { act } from '@testing-library/react-native';
import { State, type GestureType } from 'react-native-gesture-handler';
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
  const { handlers } = getByGestureTestId('stage-touch') as GestureType;
  const handler = handlers[name] as (event: object) => void;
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

/** Plays a gesture that activates at `start`, updates, and ends. */
export async function playGesture(
  testId: string,
  start: object,
  update: object = start,
): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...update, state: State.ACTIVE },
      { ...update, state: State.END },
    ]),
  );
  await advanceTime(50);
}

export function dragInEditMode(from: Point, to: Point): Promise<void> {
  return playGesture(
    'edit-pan',
    { ...from, translationX: 0, translationY: 0 },
    { ...to, translationX: to.x - from.x, translationY: to.y - from.y },
  );
}
