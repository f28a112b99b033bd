import { expect } from '@playwright/test';

import { readVersion1Archive, SAMPLE_SETUP } from '../../test/fixtures/presets';
import {
  createManifestText,
  createSampleArchive,
} from '../../test/fixtures/presets/archives';
import { defineState } from '../support/define-state';
import { launchWithMedia } from '../support/media';
import {
  importArchive,
  launchWithPresets,
  saveCurrentSetup,
  showPresetActions,
  submitPresetName,
} from '../support/presets';
import type { Preview } from '../support/preview';

const LONG_NAME = 'Sc. 104A Wohnzimmerfernseherübertragung!';

/** Holds the next file task once it has written its first file. */
async function stallFileWrites({ page }: Preview): Promise<void> {
  await page.evaluate(() => {
    const { put } = Cache.prototype;
    let callCount = 0;
    Cache.prototype.put = function (...args) {
      callCount += 1;
      return callCount > 1 ? new Promise(() => {}) : put.apply(this, args);
    };
  });
}

async function waitForRole(
  { page }: Preview,
  role: 'progressbar' | 'dialog',
): Promise<void> {
  await expect(page.getByRole(role)).toBeVisible();
}

defineState('presets-empty', preview => launchWithPresets(preview, 0));

defineState('presets-list', async preview => {
  await launchWithMedia(preview, SAMPLE_SETUP);
  await preview.openTab('presets');
  await saveCurrentSetup(preview, LONG_NAME);
  await preview.openTab('color');
  await preview.tap(preview.t('color.swatches.chromaGreen'));
  await preview.openTab('presets');
  await saveCurrentSetup(preview, 'Sc. 12 kitchen call');
});

defineState('presets-previous-setup', async preview => {
  await launchWithPresets(preview, 3);
  await preview.tap('Scene 1');
});

defineState('presets-full', preview => launchWithPresets(preview, 20));

defineState('presets-limit', async preview => {
  await launchWithPresets(preview, 20);
  await preview.tap(preview.t('presets.saveCurrent'));
});

defineState('presets-naming', async preview => {
  await launchWithPresets(preview, 3);
  await submitPresetName(preview, ' ');
});

defineState('presets-name-clash', async preview => {
  await launchWithPresets(preview, 3);
  await submitPresetName(preview, 'scene 2');
});

defineState('presets-row-actions', async preview => {
  await launchWithPresets(preview, 3);
  await showPresetActions(preview, 'Scene 1');
});

defineState('presets-delete', async preview => {
  await launchWithPresets(preview, 3);
  await showPresetActions(preview, 'Scene 1');
  await preview.tap(preview.t('common.delete'));
});

defineState('presets-saving', async preview => {
  await launchWithMedia(preview, SAMPLE_SETUP);
  await preview.openTab('presets');
  await stallFileWrites(preview);
  await submitPresetName(preview, LONG_NAME);
  await waitForRole(preview, 'progressbar');
});

defineState('presets-exporting', async preview => {
  await launchWithPresets(preview, 3);
  await stallFileWrites(preview);
  await showPresetActions(preview, 'Scene 1');
  await preview.tap(preview.t('presets.actions.export'));
  await waitForRole(preview, 'progressbar');
});

defineState('presets-importing', async preview => {
  await launchWithPresets(preview, 0);
  await stallFileWrites(preview);
  await importArchive(preview, readVersion1Archive());
  await waitForRole(preview, 'progressbar');
});

defineState('presets-unreadable-file', async preview => {
  await launchWithPresets(preview, 0);
  await importArchive(preview, readVersion1Archive().slice(0, 20_000));
  await waitForRole(preview, 'dialog');
});

defineState('presets-newer-version', async preview => {
  const entries = { 'preset.json': createManifestText({ version: 2 }) };
  await launchWithPresets(preview, 0);
  await importArchive(preview, await createSampleArchive({ entries }));
  await waitForRole(preview, 'dialog');
});
