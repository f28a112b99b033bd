export const DEVICES = {
  phone: {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  smallPhone: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 0, right: 0, bottom: 0, left: 0 },
  },
  landscapePhone: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 0, right: 0, bottom: 20, left: 0 },
  },
};

export type Device = (typeof DEVICES)['phone'];

/** Every device in both themes, and the longest and the widest language. */
export const SCREENSHOT_VARIANTS = (
  [
    ['phone', 'dark', 'en'],
    ['phone', 'light', 'en'],
    ['phone', 'light', 'ja'],
    ['smallPhone', 'dark', 'de'],
    ['smallPhone', 'light', 'en'],
    ['landscapePhone', 'dark', 'en'],
    ['landscapePhone', 'light', 'de'],
    ['tablet', 'dark', 'ja'],
    ['tablet', 'light', 'en'],
  ] as const
).map(([device, colorScheme, locale]) => ({
  name: `${device}-${colorScheme}-${locale}`,
  ...DEVICES[device],
  colorScheme,
  locale,
}));
