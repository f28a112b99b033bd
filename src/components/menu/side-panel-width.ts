import type { Viewport } from '@/setup/stage-geometry';

const MIN_TABLET_WIDTH = 600;
const PANEL_WIDTH = 440;
const MAX_PANEL_RATIO = 0.72;

/** 0 on a portrait phone, where the Menu is a sheet. */
export function getSidePanelWidth({ width, height, insets }: Viewport): number {
  return width > height || width >= MIN_TABLET_WIDTH
    ? Math.min(PANEL_WIDTH + insets.right, width * MAX_PANEL_RATIO)
    : 0;
}
