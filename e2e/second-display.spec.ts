import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { DEFAULT_SETUP } from '@/setup/defaults';
import { MARKER_STYLES } from '@/setup/schema';

import { DEVICES } from './support/devices';
import { expect, test } from './support/test';

/** Views snap to whole pixels and paths are antialiased, so edges may differ. */
const MAX_EDGE_DIFFERENCE = 160;

async function captureSecondDisplay(page: Page): Promise<PNG> {
  const { viewport, safeAreaInsets } = DEVICES.phone;
  const dataUrl = await page.evaluate(
    metrics => {
      window.secondDisplay.setMetrics(metrics);
      return window.secondDisplay.canvas.toDataURL();
    },
    { ...viewport, insets: safeAreaInsets },
  );
  return PNG.sync.read(Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64'));
}

function countDifferentChannels(first: PNG, second: PNG): number {
  return first.data.filter(
    (value, offset) =>
      Math.abs(value - second.data.readUInt8(offset)) > MAX_EDGE_DIFFERENCE,
  ).length;
}

for (const markerStyle of MARKER_STYLES) {
  test(`a second display of the same size matches the Stage with ${markerStyle} markers`, async ({
    preview,
  }) => {
    await preview.launch({
      markerStyle,
      markerSize: 80,
      markerStroke: 6,
      markers: [
        { id: 'corner', x: 1, y: 0, isCorner: true },
        { id: 'free', x: 0.3, y: 0.7, isCorner: false },
      ],
      frame: { ...DEFAULT_SETUP.frame, enabled: true },
    });

    const secondDisplay = await captureSecondDisplay(preview.page);

    expect(
      countDifferentChannels(secondDisplay, await preview.captureScreen()),
    ).toBe(0);
  });
}
