import { test as base, expect } from '@playwright/test';

import { createI18n } from '@/locales/i18n';

import { DEVICES, type Device } from './devices';
import { Preview } from './preview';

export interface PreviewOptions {
  safeAreaInsets: Device['safeAreaInsets'];
  screenshotDirectory: string | null;
}

/** Any uncaught error, console error or console warning fails the test. */
export const test = base.extend<PreviewOptions & { preview: Preview }>({
  safeAreaInsets: [DEVICES.phone.safeAreaInsets, { option: true }],
  screenshotDirectory: [null, { option: true }],
  preview: async ({ page, viewport, safeAreaInsets, locale }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(String(error)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    const { t } = await createI18n(null, [locale ?? 'en']);
    const cdp = await page.context().newCDPSession(page);
    const preview = new Preview(page, cdp, t);
    await preview.setDevice({
      viewport: viewport ?? DEVICES.phone.viewport,
      safeAreaInsets,
    });
    await provide(preview);
    expect(
      problems.filter(text => !preview.expectedConsoleError?.test(text)),
    ).toEqual([]);
  },
});

export { expect };
