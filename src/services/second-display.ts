import type { Insets, Size } from '@/setup/stage-geometry';

import type { Unsubscribe } from './subscription';

/** Lengths are in the display's own points. */
export interface DisplayMetrics extends Size {
  insets: Insets;
}

export interface DisplayShape {
  /** SVG path data, relative to `x` and `y`. */
  pathData: string;
  x: number;
  y: number;
  /** The path is filled at 0, and otherwise stroked with round joins. */
  strokeWidth: number;
}

/** Colors are `#RRGGBB`. */
export interface DisplayScene {
  backgroundColor: string;
  shapeColor: string;
  shapes: DisplayShape[];
}

/** An external display, or the outer panel of an open foldable. */
export interface SecondDisplay {
  /**
   * Reports a display that is already present, and then each change. Null
   * means that the display is gone.
   */
  subscribeToMetrics(
    listener: (metrics: DisplayMetrics | null) => void,
  ): Unsubscribe;
  /** A display that has just appeared is black until its first scene. */
  drawScene(scene: DisplayScene): void;
}
