import type { Size } from '@/setup/stage-geometry';

/** Lengths are in points, from the Stage's top left corner. */
export type TouchSample = { scrollX: number; scrollY: number } & (
  | {
      phase: 'down' | 'move' | 'up' | 'cancel';
      pointerId: number;
      x: number;
      y: number;
    }
  | { phase: 'momentum' }
);

export interface Screen {
  pixelSize: Size;
  pixelRatio: number;
}

/** Every row repeats the screen size, which changes when the device rotates. */
export const TOUCH_LOG_HEADER =
  'time_ms,pointer,phase,x_px,y_px,scroll_x_px,scroll_y_px,screen_width_px,screen_height_px\n';

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatTouchRow(
  timeMs: number,
  sample: TouchSample,
  { pixelSize, pixelRatio }: Screen,
): string {
  const toPixels = (points: number): number =>
    roundToTenth(points * pixelRatio);
  const touch = sample.phase === 'momentum' ? null : sample;
  const fields = [
    roundToTenth(timeMs),
    touch?.pointerId,
    sample.phase,
    touch && toPixels(touch.x),
    touch && toPixels(touch.y),
    toPixels(sample.scrollX),
    toPixels(sample.scrollY),
    pixelSize.width,
    pixelSize.height,
  ];
  return `${fields.join(',')}\n`;
}

/** Returns the time of the last whole row in `csvTail`, or null without one. */
export function getLastTimeMs(csvTail: string): number | null {
  const match = /\n([\d.]+),.*\n.*$/.exec(csvTail);
  return match ? Number(match[1]) : null;
}
