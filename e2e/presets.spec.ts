import JSZip from 'jszip';

import { mapMediaPaths, parseManifest } from '@/presets/schema';
import type { Setup } from '@/setup/schema';

import { INLINED_SAMPLE_SETUP, SAMPLE_SETUP } from '../test/fixtures/presets';
import { launchWithMedia } from './support/media';
import {
  exportArchive,
  importArchive,
  launchWithPresets,
  reinstallApp,
  saveCurrentSetup,
} from './support/presets';
import type { Preview } from './support/preview';
import { expect, test } from './support/test';

const STAGE_POINT = { x: 195, y: 100 };

/** The archive's setup, with each path replaced by its file's bytes. */
async function readInlinedSetup(bytes: Buffer): Promise<Setup> {
  const archive = await JSZip.loadAsync(bytes);
  const contents = new Map<string, string>();
  for (const entry of Object.values(archive.files)) {
    contents.set(entry.name, await entry.async('base64'));
  }
  const { setup } = parseManifest(
    Buffer.from(contents.get('preset.json') ?? '', 'base64').toString(),
  );
  return mapMediaPaths(setup, path => contents.get(path) ?? path);
}

/** Exports the sample, deletes all data, then imports and loads the file. */
async function moveSampleToFreshInstall(preview: Preview): Promise<void> {
  await preview.openTab('presets');
  await saveCurrentSetup(preview, 'Kitchen');
  const bytes = await exportArchive(preview, 'Kitchen');
  await reinstallApp(preview);
  await preview.openTab('presets');
  await importArchive(preview, bytes);
  await preview.tap('Kitchen');
}

test('lists no presets on a fresh install', async ({ preview, page }) => {
  await preview.launch();

  await preview.openTab('presets');

  await expect(
    page.getByText('No presets yet — save your current setup.'),
  ).toBeVisible();
});

test('blocks the 21st preset with a message', async ({ preview, page }) => {
  await launchWithPresets(preview, 19);
  await saveCurrentSetup(preview, 'Scene 20');

  await preview.tap('Save current');

  await expect(page.getByText('Delete a preset first')).toBeVisible();
});

test('restores the setup and its media byte for byte on a fresh install', async ({
  preview,
}) => {
  await launchWithMedia(preview, SAMPLE_SETUP);

  await moveSampleToFreshInstall(preview);

  await saveCurrentSetup(preview, 'Live setup');
  expect(
    await readInlinedSetup(await exportArchive(preview, 'Live setup')),
  ).toEqual(INLINED_SAMPLE_SETUP);
});

test('draws the imported overlay on a fresh install', async ({ preview }) => {
  await launchWithMedia(preview, SAMPLE_SETUP);

  await moveSampleToFreshInstall(preview);
  await preview.closeMenu();

  await preview.expectPixel({ x: 195, y: 85 }, '#F04438');
});

test('restores the previous setup after a relaunch', async ({ preview }) => {
  await launchWithPresets(preview, 2);
  await preview.tap('Scene 2');
  await preview.expectPixel(STAGE_POINT, '#00FF00');
  await preview.relaunch();
  await preview.openTab('presets');

  await preview.tap('Restore');

  await preview.expectPixel(STAGE_POINT, '#006A26');
});

test('keeps presets through a Reset', async ({ preview }) => {
  await launchWithPresets(preview, 2);
  await preview.openTab('settings');

  await preview.tap('Reset to defaults');
  await preview.tap('Reset');
  await preview.openTab('presets');
  await preview.tap('Scene 2');

  await preview.expectPixel(STAGE_POINT, '#00FF00');
});
