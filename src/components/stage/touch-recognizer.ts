import type { Point, Viewport } from '@/setup/stage-geometry';

const LONG_PRESS_MS = 800;
export const CORNER_HOLD_MS = 2000;
const MAX_TAP_MS = 400;
const MAX_TAP_INTERVAL_MS = 400;
/** Three fingers must land within this time, so a resting grip is not one. */
const THREE_FINGER_WINDOW_MS = 700;

/** A finger that travels less than this many points is still. */
const MAX_STILL_DISTANCE = 12;
const MAX_TAP_SPREAD = 80;
/** A long press this close to an edge is a hand holding the device. */
const GRIP_MARGIN = 36;
const CORNER_SIZE = 96;

export type StageGesture =
  | { kind: 'tap'; tapCount: number }
  | { kind: 'threeFingerTap' | 'longPress' | 'cornerHold' };

export interface Touch extends Point {
  id: number;
}

export type TouchPhase = 'down' | 'move' | 'up' | 'cancel';

interface Pointer {
  origin: Point;
  position: Point;
  downTime: number;
  hasMoved: boolean;
  /** No other finger has been down at the same time. */
  isAlone: boolean;
}

type Timer = ReturnType<typeof setTimeout>;

function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Turns raw touches into gestures. It runs a timer only during a hold. */
export class TouchRecognizer {
  private readonly pointers = new Map<number, Pointer>();
  private lastTap = { time: -Infinity, origin: { x: 0, y: 0 }, tapCount: 0 };
  private hold: { kind: 'longPress' | 'cornerHold'; timer: Timer } | null =
    null;

  constructor(
    private readonly viewport: Viewport,
    private readonly onGesture: (gesture: StageGesture) => void,
  ) {}

  handleTouch(phase: TouchPhase, touch: Touch): void {
    const pointer = this.pointers.get(touch.id);
    if (phase === 'down') {
      this.addPointer(touch);
    } else if (pointer && phase === 'move') {
      pointer.position = touch;
      pointer.hasMoved ||=
        getDistance(pointer.origin, touch) > MAX_STILL_DISTANCE;
    } else if (pointer) {
      this.pointers.delete(touch.id);
      if (phase === 'up') {
        this.recognizeTap(pointer);
      }
    }
    this.updateHold();
  }

  reset(): void {
    this.pointers.clear();
    this.updateHold();
  }

  private addPointer(touch: Touch): void {
    const downTime = Date.now();
    this.pointers.set(touch.id, {
      origin: touch,
      position: touch,
      downTime,
      hasMoved: false,
      isAlone: true,
    });
    const pointers = [...this.pointers.values()];
    for (const pointer of pointers) {
      pointer.isAlone &&= pointers.length === 1;
    }
    const recentPointers = pointers.filter(
      pointer => downTime - pointer.downTime <= THREE_FINGER_WINDOW_MS,
    );
    if (recentPointers.length === 3) {
      this.onGesture({ kind: 'threeFingerTap' });
    }
  }

  /** A tap counts beside resting fingers, as when two thumbs type. */
  private recognizeTap({ origin, downTime, hasMoved, isAlone }: Pointer): void {
    const time = Date.now();
    if (hasMoved || time - downTime > MAX_TAP_MS) {
      return;
    }
    const continuesSeries =
      isAlone &&
      downTime - this.lastTap.time <= MAX_TAP_INTERVAL_MS &&
      getDistance(origin, this.lastTap.origin) <= MAX_TAP_SPREAD;
    const tapCount = continuesSeries ? this.lastTap.tapCount + 1 : 1;
    this.lastTap = { time, origin, tapCount };
    this.onGesture({ kind: 'tap', tapCount });
  }

  private updateHold(): void {
    const kind = this.getHoldKind();
    if (kind === this.hold?.kind) {
      return;
    }
    clearTimeout(this.hold?.timer);
    const durationMs = kind === 'longPress' ? LONG_PRESS_MS : CORNER_HOLD_MS;
    this.hold = kind
      ? { kind, timer: setTimeout(() => this.onGesture({ kind }), durationMs) }
      : null;
  }

  private getHoldKind(): 'longPress' | 'cornerHold' | undefined {
    const { width, height, insets } = this.viewport;
    const pointers = [...this.pointers.values()];
    const topPositions = pointers
      .map(pointer => pointer.position)
      .filter(({ y }) => y <= insets.top + CORNER_SIZE);
    if (
      topPositions.some(({ x }) => x <= insets.left + CORNER_SIZE) &&
      topPositions.some(({ x }) => x >= width - insets.right - CORNER_SIZE)
    ) {
      return 'cornerHold';
    }
    const isLongPress = pointers.some(
      ({ origin: { x, y }, isAlone, hasMoved }) =>
        isAlone &&
        !hasMoved &&
        Math.min(x, y, width - x, height - y) >= GRIP_MARGIN,
    );
    return isLongPress ? 'longPress' : undefined;
  }
}
