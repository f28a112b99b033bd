import { readFile } from 'node:fs/promises';

import type { Preview } from './preview';

/** The share sheet's stand-in is a download. Resolves to the shared bytes. */
export async function shareFileByButton(
  { page }: Preview,
  buttonName: string,
): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    page.getByRole('button', { name: buttonName, exact: true }).tap(),
  ]);
  return readFile(await download.path());
}

/** Resolves to the rows of the first take, without the header, split into fields. */
export async function shareFirstTake(preview: Preview): Promise<string[][]> {
  const csv = await shareFileByButton(
    preview,
    preview.t('takes.share', { number: 1 }),
  );
  return csv
    .toString()
    .trimEnd()
    .split('\n')
    .slice(1)
    .map(row => row.split(','));
}
