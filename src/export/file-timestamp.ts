const TIMESTAMP_PATTERN = /(\d{4}-\d\d-\d\d)_(\d\d)-(\d\d)-(\d\d)/;

/** Formats local time for a file name: `2027-01-11_14-02-09`. */
export function formatFileTimestamp(date: Date): string {
  const offsetMs = date.getTimezoneOffset() * 60_000;
  return new Date(date.getTime() - offsetMs)
    .toISOString()
    .slice(0, 19)
    .replace('T', '_')
    .replaceAll(':', '-');
}

/** Returns null when `fileName` contains no valid timestamp. */
export function parseFileTimestamp(fileName: string): Date | null {
  const match = TIMESTAMP_PATTERN.exec(fileName);
  // Without an offset, a date-time string is read as local time.
  const date = match && new Date(`${match[1]}T${match.slice(2).join(':')}`);
  return date && !Number.isNaN(date.getTime()) ? date : null;
}
