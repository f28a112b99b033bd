import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { DEVICES, SCREENSHOT_VARIANTS } from './e2e/support/devices';
import type { PreviewOptions } from './e2e/support/test';

/** Not the preview's default, so tests run beside `npm run dev`. */
const port = process.env.PREVIEW_PORT ?? '8091';

export default defineConfig<PreviewOptions>({
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: true,
  use: {
    ...DEVICES.phone,
    baseURL: `http://localhost:${port}`,
    colorScheme: 'dark',
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npx tsx dev/start.ts --release',
    env: { PREVIEW_PORT: port },
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: /\.(spec|states)\.ts$/ },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 1_200_000,
    },
    ...SCREENSHOT_VARIANTS.map(({ name, ...use }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.states.ts',
      use: { ...use, screenshotDirectory: `screenshots/${name}` },
    })),
  ],
});
