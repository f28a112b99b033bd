import { formatByteCount, formatDuration } from './format';

test.each([
  [1200, 'en', '0.1 MB'],
  [86_400_000, 'en', '86 MB'],
  [1_940_000_000, 'en', '1.9 GB'],
  [1_940_000_000, 'de', '1,9 GB'],
])('formats %d bytes in %s as %s', (byteCount, language, expectedText) => {
  expect(formatByteCount(byteCount, language)).toBe(expectedText);
});

test.each([
  [0, '0:00'],
  [42_900, '0:42'],
  [725_000, '12:05'],
  [3_723_000, '1:02:03'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
