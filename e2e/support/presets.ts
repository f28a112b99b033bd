import { expect } from '@playwright/test';

import { getManifestPath } from '@/presets/repository';
import { serializeManifest } from '@/presets/schema';
import { DEFAULT_SETUP } from '@/setup/defaults';
import { SWATCHES } from '@/setup/swatches';

import { shareFileByButton } from './export';
import type { Preview } from './preview';
import { seedFiles } from './seed-files';

/** Launches with only the directories of "Scene 1" and up, and no index. */
export async function launchWithPresets(
  preview: Preview,
  presetCount: number,
): Promise<void> {
  const files = SWATCHES.slice(0, presetCount).map(({ r, g, b }, index) => {
    const timestamp = new Date(Date.now() - index * 86_400_000).toISOString();
    const text = serializeManifest({
      name: `Scene ${index + 1}`,
      createdAt: timestamp,
      updatedAt: timestamp,
      thumbnailUri: null,
      setup: { ...DEFAULT_SETUP, bgColor: { r, g, b } },
    });
    return {
      path: getManifestPath(`scene${index}`, 1),
      bytes: [...Buffer.from(text)],
    };
  });
  await seedFiles(preview, files);
  await preview.launch({ brightness: 60 });
  await preview.openTab('presets');
}

export async function submitPresetName(
  preview: Preview,
  name: string,
): Promise<void> {
  await preview.tap(preview.t('presets.saveCurrent'));
  await preview.submitField(preview.t('presets.name.label'), name);
}

export async function saveCurrentSetup(
  preview: Preview,
  name: string,
): Promise<void> {
  await submitPresetName(preview, name);
  await expect(
    preview.page.getByRole('button', { name, exact: true }),
  ).toBeVisible();
}

export async function showPresetActions(
  preview: Preview,
  name: string,
): Promise<void> {
  await preview.tap(preview.t('presets.more', { name }));
}

/** Imports through the empty Presets tab. */
export async function importArchive(
  preview: Preview,
  bytes: Uint8Array,
): Promise<void> {
  const pendingChooser = preview.page.waitForEvent('filechooser');
  await preview.tap(preview.t('presets.importFile'));
  await (
    await pendingChooser
  ).setFiles({
    name: 'Scene.gspreset',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

export async function exportArchive(
  preview: Preview,
  name: string,
): Promise<Buffer> {
  await showPresetActions(preview, name);
  return shareFileByButton(preview, preview.t('presets.actions.export'));
}

/** Deletes all settings and files, and launches again. */
export async function reinstallApp(preview: Preview): Promise<void> {
  await preview.page.addInitScript(() => localStorage.clear());
  await preview.page.evaluate(() => caches.delete('keyplate-files'));
  await preview.launch();
}
