import { PNG } from 'pngjs';

import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup } from '@/setup/schema';

import { shareFileByButton } from './support/export';
import { launchWithMedia } from './support/media';
import {
  findBounds,
  getColorError,
  getMinAlpha,
  listRgbaColors,
  type Channels,
} from './support/png';
import type { Preview } from './support/preview';
import { expect, test } from './support/test';

const GREEN = 0x00b140;
const WHITE = 0xffffff;
const YELLOW = 0xffff00;

const CENTER_MARKER = { id: 'center', x: 0.5, y: 0.5, isCorner: false };

const LAYERED_SETUP: Partial<Setup> = {
  background: {
    fileUri: 'media/sunset.jpg',
    fileName: 'sunset.jpg',
    width: 1280,
    height: 720,
    opacity: 0.5,
  },
  overlays: [
    {
      id: 'button',
      fileUri: 'media/call-button.png',
      fileName: 'call-button.png',
      width: 256,
      height: 256,
      x: 0.8,
      y: 0.75,
      scale: 0.2,
      rotation: 90,
      opacity: 1,
      z: 0,
    },
  ],
  video: {
    fileUri: 'media/clip.mp4',
    fileName: 'clip.mp4',
    width: 640,
    height: 360,
    format: 'mp4',
    byteCount: 1,
    durationMs: 6000,
    isHdr: false,
    playing: false,
    loop: false,
    muted: true,
    sizePct: 20,
    x: 0.25,
    y: 0.6,
    positionMs: 2000,
  },
  markerColor: '#FF00FF',
  markers: [{ id: 'over-video', x: 0.25, y: 0.68, isCorner: false }],
  frame: { ...DEFAULT_SETUP.frame, enabled: true },
  typedText: {
    ...DEFAULT_SETUP.typedText,
    enabled: true,
    content: 'HI',
    color: '#FFFF00',
  },
};

/** Positions are shares of a 16:9 image's width and height. */
const LAYER_PROBES: [string, number, number, Channels][] = [
  ['background over the backdrop', 0.5, 0.97, [14, 99, 55]],
  ["background's sun", 0.664, 0.57, [128, 200, 114]],
  ['overlay', 0.84, 0.75, [240, 68, 56]],
  ["overlay's handset, turned upright", 0.805, 0.79, [255, 255, 255]],
  ["video's sun at 2 s", 0.248, 0.578, [255, 224, 163]],
  ['marker over the video', 0.25, 0.68, [255, 0, 255]],
  ['left frame guide', 0.102, 0.5, [255, 0, 255]],
  ['bottom frame guide', 0.5, 0.897, [255, 0, 255]],
  ['crosshair', 0.5, 0.5, [255, 0, 255]],
];

/** `size` is a resolution's label, or a custom width and height. */
async function exportPng(
  preview: Preview,
  size: string | [number, number],
): Promise<PNG> {
  await preview.openTab('export');
  if (typeof size === 'string') {
    await preview.tap(size);
  } else {
    await preview.tap('Custom');
    await preview.submitField('Width', String(size[0]));
    await preview.submitField('Height', String(size[1]));
  }
  return PNG.sync.read(await shareFileByButton(preview, 'Export'));
}

test.describe('at a pixel ratio of 2.625', () => {
  test.use({ deviceScaleFactor: 2.625 });

  const cases: [string | [number, number], number, number][] = [
    ['4K', 3840, 2160],
    ['8K', 7680, 4320],
    [[1001, 333], 1001, 333],
    [[16, 7680], 16, 7680],
  ];
  for (const [size, width, height] of cases) {
    test(`fills exactly ${width}x${height} with the opaque backdrop color`, async ({
      preview,
    }) => {
      await preview.launch({ bgColor: { r: 0, g: 0, b: 255 }, brightness: 50 });

      const png = await exportPng(preview, size);

      expect([png.width, png.height]).toEqual([width, height]);
      expect(listRgbaColors(png)).toEqual(['#000080FF']);
    });
  }

  for (const size of ['4K', '8K']) {
    test(`draws every layer where it belongs at ${size}`, async ({
      preview,
    }) => {
      await launchWithMedia(preview, LAYERED_SETUP);

      const png = await exportPng(preview, size);

      for (const [name, x, y, expectedColor] of LAYER_PROBES) {
        const point = { x: x * png.width, y: y * png.height };
        expect
          .soft(getColorError(png, point, expectedColor), name)
          .toBeLessThan(12);
      }
      const text = findBounds(png, color => color === YELLOW);
      expect(
        text.height / png.height,
        'capital height of 26 pt text',
      ).toBeCloseTo(0.047, 2);
      expect(text.left + text.width, 'text at the left').toBeLessThan(
        png.width / 8,
      );
      expect(getMinAlpha(png)).toBe(255);
    });
  }
});

test.describe('at a pixel ratio of 3', () => {
  test.use({ deviceScaleFactor: 3 });

  /** A 39 pt dot is a tenth of the Stage's short edge: 216 px at 4K. */
  async function exportDot(preview: Preview): Promise<PNG> {
    await preview.launch({
      markerStyle: 'dot',
      markerSize: 39,
      markers: [CENTER_MARKER],
    });
    return exportPng(preview, '4K');
  }

  test('keeps a dot round and centered in a landscape export', async ({
    preview,
  }) => {
    const png = await exportDot(preview);

    expect(findBounds(png, color => color !== GREEN)).toMatchObject({
      left: 1812,
      top: 972,
      width: 216,
      height: 216,
    });
  });

  test("blends only about one pixel of a dot's edge", async ({ preview }) => {
    const png = await exportDot(preview);

    const { pixelCount } = findBounds(
      png,
      color => color !== GREEN && color !== WHITE,
    );
    expect(pixelCount / (Math.PI * 216)).toBeLessThan(1.5);
  });

  test('puts a marker where the display has it in the Screen size', async ({
    preview,
  }) => {
    await preview.launch({
      markers: [{ id: 'corner', x: 0, y: 0, isCorner: true }],
    });
    const screenshot = PNG.sync.read(await preview.page.screenshot());

    const png = await exportPng(preview, 'Screen');

    expect([png.width, png.height]).toEqual([1170, 2532]);
    expect(findBounds(png, color => color === WHITE)).toEqual(
      findBounds(screenshot, color => color === WHITE),
    );
  });
});

test('shows nothing of a running capture on the Stage', async ({ preview }) => {
  const { page } = preview;
  await preview.launch({ markers: [CENTER_MARKER] });
  const cleanStage = await page.screenshot();
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {};
  });

  await preview.openTab('export');
  await page.getByRole('button', { name: 'Export' }).tap();
  await preview.closeMenu();

  await expect(page.getByTestId('capture')).toBeAttached();
  expect((await page.screenshot()).equals(cleanStage)).toBe(true);
});
