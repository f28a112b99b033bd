import { test as base, expect } from '@playwright/test';

import { createI18n } from '@/locales/i18n';

import { DEVICES, type Device } from './devices';
import { Preview } from './preview';

export interface PreviewOptions {
  safeAreaInsets: Device['safeAreaInsets'];
  screenshotDirectory: string | null;
}

/** Any uncaught error in the page fails the test. */
export const test = base.extend<PreviewOptions & { preview: Preview }>({
  safeAreaInsets: [DEVICES.phone.safeAreaInsets, { option: true }],
  screenshotDirectory: [null, { option: true }],
  preview: async ({ page, viewport, safeAreaInsets, locale }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    const { t } = await createI18n(null, [locale ?? 'en']);
    const cdp = await page.context().newCDPSession(page);
    const preview = new Preview(page, cdp, t);
    await preview.setDevice({
      viewport: viewport ?? DEVICES.phone.viewport,
      safeAreaInsets,
    });
    await provide(preview);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
