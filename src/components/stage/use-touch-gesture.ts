import { useEffect, useMemo } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type GestureType,
} from 'react-native-gesture-handler';

import type { AppInstance } from '@/commands/app-instance';
import { closeMenu, isMenuVisible, openMenu } from '@/commands/menu';
import { recordTouch } from '@/commands/takes';
import { handleTypingTap } from '@/commands/typing';
import { useApp } from '@/components/app/app-context';
import type { GestureConfig } from '@/setup/schema';
import type { Viewport } from '@/setup/stage-geometry';

import type { StageMotion } from './stage-motion';
import {
  TouchRecognizer,
  type StageGesture,
  type TouchPhase,
} from './touch-recognizer';

function isMenuGesture(gesture: StageGesture, config: GestureConfig): boolean {
  switch (gesture.kind) {
    case 'tap':
      return gesture.tapCount === config.multiTapCount;
    case 'threeFingerTap':
      return config.threeFinger;
    case 'longPress':
      return config.longPress;
    case 'cornerHold':
      return true;
  }
}

function handleGesture(
  app: AppInstance,
  gesture: StageGesture,
  wasMenuVisibleAtTouch: boolean,
): void {
  const { isMenuOpen, isLocked, dialogs } = app.stores.ui.getState();
  const { gesture: config } = app.stores.setup.getState();
  const opensMenu =
    gesture.kind === 'cornerHold' ||
    (!isMenuOpen && !isLocked && isMenuGesture(gesture, config));
  if (opensMenu) {
    openMenu(app);
  } else if (gesture.kind === 'tap' && !isMenuOpen) {
    handleTypingTap(app);
  } else if (
    // The taps that opened the Menu, and one too many, must not close it.
    gesture.kind === 'tap' &&
    gesture.tapCount === 1 &&
    wasMenuVisibleAtTouch &&
    dialogs.length === 0
  ) {
    closeMenu(app);
  }
}

function createTouchTracker(
  app: AppInstance,
  viewport: Viewport,
  swipeOffset: StageMotion['swipeOffset'],
): { gesture: GestureType; recognizer: TouchRecognizer } {
  let wasMenuVisibleAtTouch = false;
  const recognizer = new TouchRecognizer(viewport, gesture =>
    handleGesture(app, gesture, wasMenuVisibleAtTouch),
  );

  function handleTouches(phase: TouchPhase, event: GestureTouchEvent): void {
    if (
      phase === 'down' &&
      event.numberOfTouches === event.changedTouches.length
    ) {
      wasMenuVisibleAtTouch = isMenuVisible(app.stores.ui.getState());
      recognizer.reset();
    }
    const { x: scrollX, y: scrollY } = swipeOffset.get();
    for (const { id, x, y } of event.changedTouches) {
      recordTouch(app, { phase, pointerId: id, x, y, scrollX, scrollY });
      recognizer.handleTouch(phase, { id, x, y });
    }
  }

  // On the JavaScript thread: a mounted worklet gesture keeps a timer running.
  const gesture = Gesture.Manual()
    .withTestId('stage-touch')
    .runOnJS(true)
    .onTouchesDown(event => handleTouches('down', event))
    .onTouchesMove(event => handleTouches('move', event))
    .onTouchesUp(event => handleTouches('up', event))
    .onTouchesCancelled(event => handleTouches('cancel', event));
  return { gesture, recognizer };
}

/** Watches every touch on the Stage: menu gestures, taps and the touch log. */
export function useTouchGesture(
  viewport: Viewport,
  swipeOffset: StageMotion['swipeOffset'],
): GestureType {
  const app = useApp();
  const { gesture, recognizer } = useMemo(
    () => createTouchTracker(app, viewport, swipeOffset),
    [app, viewport, swipeOffset],
  );
  useEffect(() => () => recognizer.reset(), [recognizer]);
  return gesture;
}
