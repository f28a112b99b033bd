import type { Preview } from './preview';

/** Writes files into the preview's app storage. Call it before the launch. */
export async function seedFiles(
  { page }: Preview,
  files: { path: string; bytes: number[] }[],
): Promise<void> {
  // Cache Storage needs a page of the same origin that is not the app.
  await page.route('**/blank', route => route.fulfill({ body: '' }));
  await page.goto('/blank');
  await page.evaluate(async storedFiles => {
    const cache = await caches.open('keyplate-files');
    for (const { path, bytes } of storedFiles) {
      const content = new Response(new Uint8Array(bytes));
      await cache.put(`/${encodeURIComponent(path)}`, content);
    }
  }, files);
}
