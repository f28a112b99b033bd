import type { Setup } from '@/setup/schema';

import { shareFirstTake } from './support/export';
import type { Preview } from './support/preview';
import { expect, test } from './support/test';

test.use({ deviceScaleFactor: 2 });

async function recordTake(
  preview: Preview,
  performTouches: () => Promise<void>,
  setup: Partial<Setup> = {},
): Promise<void> {
  await preview.launch(setup);
  await preview.openTab('export');
  await preview.tap('Record');
  await preview.closeMenu();
  await performTouches();
  await preview.openTab('export');
  await preview.tap('Stop');
}

test('logs a tap in screen pixels', async ({ preview }) => {
  await recordTake(preview, () => preview.hold([{ x: 100, y: 300 }], 50));

  const rows = await shareFirstTake(preview);

  expect(rows.map(row => row.slice(2).join())).toEqual([
    'down,200,600,0,0,780,1688',
    'up,200,600,0,0,780,1688',
  ]);
});

test('tells two fingers apart', async ({ preview }) => {
  const fingers = [
    { x: 100, y: 300 },
    { x: 250, y: 500 },
  ];
  await recordTake(preview, () => preview.hold(fingers, 50));

  const rows = await shareFirstTake(preview);

  expect(new Set(rows.map(([, pointer]) => pointer)).size).toBe(2);
});

test('logs the scroll offset of a swipe', async ({ preview }) => {
  await recordTake(
    preview,
    () => preview.drag([{ x: 200, y: 700 }], [{ x: 200, y: 300 }]),
    { markerSwipeAxis: 'vertical' },
  );

  const upRow = (await shareFirstTake(preview)).find(
    ([, , phase]) => phase === 'up',
  );

  expect(Number(upRow?.[6])).toBeLessThan(-600);
});

test('shares a take after a relaunch', async ({ preview }) => {
  await recordTake(preview, () => preview.hold([{ x: 100, y: 300 }], 50));

  await preview.relaunch();
  await preview.openTab('export');

  expect(await shareFirstTake(preview)).toHaveLength(2);
});
