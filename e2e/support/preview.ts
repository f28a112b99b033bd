import {
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';
import { PNG } from 'pngjs';

import { formatHexColor } from '@/setup/color';
import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup } from '@/setup/schema';
import type { Point } from '@/setup/stage-geometry';
import type { MenuTab } from '@/stores/ui';

import type { Device } from './devices';

const DRAG_STEP_COUNT = 10;
const STOP_MS = 200;

/** Comfortably longer than the app's animations, and than its write debounce. */
const SETTLE_MS = 450;
const WRITE_SETTLE_MS = 1000;

export function readPngPixel(png: PNG, { x, y }: Point): string {
  const offset = 4 * (Math.floor(y) * png.width + Math.floor(x));
  const [r = 0, g = 0, b = 0] = png.data.subarray(offset, offset + 3);
  return formatHexColor({ r, g, b });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`locator has no bounding box: ${locator}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drives the preview as an operator would: real touches, keys and pixels. */
export class Preview {
  /** Matches the console errors that a test provokes on purpose. */
  expectedConsoleError: RegExp | null = null;

  constructor(
    readonly page: Page,
    readonly cdp: CDPSession,
    /** Translates into the test's language. */
    readonly t: TFunction,
  ) {}

  async setDevice({ viewport, safeAreaInsets }: Device): Promise<void> {
    await this.cdp.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });
    await this.page.setViewportSize(viewport);
  }

  /** Stores `state` under a store's name, unless a launch already stored it. */
  async seedStore(name: string, state: object): Promise<void> {
    await this.page.addInitScript(
      ({ key, text }) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? text),
      { key: `keyplate.${name}`, text: JSON.stringify({ version: 1, state }) },
    );
  }

  /** A fresh install, or with `setup` a device that has been used before. */
  async launch(setup?: Partial<Setup>, url = '/'): Promise<void> {
    if (setup) {
      await this.seedStore('setup', { ...DEFAULT_SETUP, ...setup });
      await this.seedStore('preferences', { hasOpenedMenu: true });
    }
    await this.page.goto(url);
    await expect(this.page.getByTestId('stage')).toBeVisible();
  }

  async relaunch(): Promise<void> {
    await this.page.waitForTimeout(WRITE_SETTLE_MS);
    await this.launch();
  }

  async readStoredSetup(): Promise<Setup> {
    await this.page.waitForTimeout(WRITE_SETTLE_MS);
    return this.page.evaluate(
      () => JSON.parse(localStorage['keyplate.setup']).state,
    );
  }

  async waitUntilSettled(): Promise<void> {
    await this.page.waitForTimeout(SETTLE_MS);
  }

  async openTab(tab: MenuTab): Promise<void> {
    if ((await this.page.getByTestId('menu').count()) === 0) {
      await this.page.keyboard.press('Control+k');
    }
    const name = this.t(`menu.tabs.${tab}`);
    await this.page.getByRole('tab', { name, exact: true }).tap();
    await this.waitUntilSettled();
  }

  async closeMenu(): Promise<void> {
    await this.tap(this.t('menu.close'));
  }

  /** Taps the button, switch or radio with this accessible name. */
  async tap(name: string): Promise<void> {
    const options = { name, exact: true };
    await this.page
      .getByRole('button', options)
      .or(this.page.getByRole('switch', options))
      .or(this.page.getByRole('radio', options))
      .last()
      .tap();
  }

  /** Scrolls this text to the middle of its tab. */
  async scrollTo(text: string): Promise<void> {
    await this.page
      .getByText(text, { exact: true })
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  }

  async submitField(name: string, text: string): Promise<void> {
    const field = this.page.getByRole('textbox', { name, exact: true });
    await field.fill(text);
    await field.press('Enter');
  }

  /** `points` lists every finger on the screen; an empty list lifts them all. */
  async touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[] = [],
  ): Promise<void> {
    await this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  async hold(points: Point[], durationMs: number): Promise<void> {
    await this.touch('touchStart', points);
    await this.page.waitForTimeout(durationMs);
    await this.touch('touchEnd');
  }

  /** Moves fingers that are already down in straight lines. */
  async moveFingers(from: Point[], to: Point[]): Promise<void> {
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const ratio = step / DRAG_STEP_COUNT;
      const points = from.map(({ x, y }, index) => ({
        x: x + ((to[index]?.x ?? x) - x) * ratio,
        y: y + ((to[index]?.y ?? y) - y) * ratio,
      }));
      await this.touch('touchMove', points);
    }
  }

  /** Lifts the fingers while they move. */
  async fling(from: Point[], to: Point[]): Promise<void> {
    await this.touch('touchStart', from);
    await this.moveFingers(from, to);
    await this.touch('touchEnd');
  }

  /** Stops before lifting, since Chromium ignores the tap that follows a fling. */
  async drag(from: Point[], to: Point[]): Promise<void> {
    await this.touch('touchStart', from);
    await this.moveFingers(from, to);
    await this.page.waitForTimeout(STOP_MS);
    await this.touch('touchEnd');
  }

  async captureScreen(): Promise<PNG> {
    return PNG.sync.read(await this.page.screenshot({ scale: 'css' }));
  }

  async readPixel(point: Point): Promise<string> {
    return readPngPixel(await this.captureScreen(), point);
  }

  async expectPixel(point: Point, expectedColor: string): Promise<void> {
    await expect.poll(() => this.readPixel(point)).toBe(expectedColor);
  }

  /** Every distinct color on the screen. */
  async listColors(): Promise<string[]> {
    const { data } = await this.captureScreen();
    const colors = new Set<number>();
    for (let offset = 0; offset < data.length; offset += 4) {
      colors.add(data.readUIntBE(offset, 3));
    }
    return [...colors].map(
      color => `#${color.toString(16).padStart(6, '0').toUpperCase()}`,
    );
  }
}
