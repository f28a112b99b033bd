const BYTES_PER_MB = 1e6;
const BYTES_PER_GB = 1e9;

/** "86 MB" or "1.9 GB", with the language's decimal separator. */
export function formatByteCount(byteCount: number, language: string): string {
  const [unitByteCount, unit] =
    byteCount >= BYTES_PER_GB ? [BYTES_PER_GB, 'GB'] : [BYTES_PER_MB, 'MB'];
  const amount = byteCount / unitByteCount;
  const maximumFractionDigits = amount < 10 ? 1 : 0;
  // Rounds up, so that a small file never reads "0 MB".
  const shownAmount = byteCount > 0 ? Math.max(amount, 0.1) : 0;
  return `${shownAmount.toLocaleString(language, { maximumFractionDigits })} ${unit}`;
}

/** "0:42", "12:05" or "1:02:03". */
export function formatDuration(durationMs: number): string {
  return new Date(durationMs)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
}
