import { RESOLUTIONS } from '@/export/export-size';
import type { Setup } from '@/setup/schema';

import { CORNERS_AND_CENTER } from '../../test/support/marker-fixtures';
import { defineState } from '../support/define-state';
import type { Preview } from '../support/preview';
import { expect } from '../support/test';

const SETUP: Partial<Setup> = { markers: CORNERS_AND_CENTER };

async function openExportTab(preview: Preview, url?: string): Promise<void> {
  await preview.launch(SETUP, url);
  await preview.openTab('export');
}

/** A canvas that is out of memory encodes to null. */
async function setPngEncoder(
  preview: Preview,
  mode: 'stalled' | 'outOfMemory',
): Promise<void> {
  await preview.page.evaluate(isStalled => {
    HTMLCanvasElement.prototype.toBlob = callback =>
      isStalled || callback(null);
  }, mode === 'stalled');
}

async function expectText(preview: Preview, text: string): Promise<void> {
  await expect(preview.page.getByText(text)).toBeVisible();
}

for (const resolution of RESOLUTIONS) {
  defineState(`export-${resolution}`, async preview => {
    await openExportTab(preview);
    await preview.tap(preview.t(`export.resolutions.${resolution}`));
  });
}

defineState('export-portrait', async preview => {
  await openExportTab(preview);
  await preview.tap(preview.t('export.orientations.portrait'));
});

defineState('export-invalid-size', async preview => {
  await openExportTab(preview);
  await preview.tap(preview.t('export.resolutions.custom'));
  await preview.submitField(preview.t('export.width'), '12');
});

defineState('export-blackout', async preview => {
  await preview.launch({ blackout: true });
  await preview.openTab('export');
});

defineState('export-rendering', async preview => {
  await openExportTab(preview);
  await setPngEncoder(preview, 'stalled');
  await preview.tap(preview.t('export.share'));
});

defineState('export-too-large', async preview => {
  await openExportTab(preview);
  await setPngEncoder(preview, 'outOfMemory');
  await preview.tap(preview.t('export.resolutions.8k'));
  await preview.tap(preview.t('export.share'));
  await expectText(preview, preview.t('export.tooLarge.4k.title'));
});

defineState('export-interrupted', async preview => {
  await preview.seedStore('runningExport', {
    pixelSize: { width: 7680, height: 4320 },
  });
  await preview.launch(SETUP);
  await preview.page.keyboard.press('Control+k');
  await expectText(preview, preview.t('export.tooLarge.4k.title'));
});

defineState('export-photos-denied', async preview => {
  await openExportTab(preview, '/?photos=denied');
  await preview.tap(preview.t('export.save'));
});

defineState('export-saved', async preview => {
  await openExportTab(preview);
  await preview.tap(preview.t('export.resolutions.hd'));
  await preview.tap(preview.t('export.save'));
  await expectText(preview, preview.t('export.saved'));
});

defineState('export-takes-empty', async preview => {
  await openExportTab(preview);
  await preview.scrollTo(preview.t('takes.empty'));
});

defineState('export-takes-recording', async preview => {
  await openExportTab(preview);
  await preview.tap(preview.t('takes.record'));
  await preview.scrollTo(preview.t('takes.empty'));
});

defineState('export-takes-list', async preview => {
  await openExportTab(preview);
  await preview.tap(preview.t('takes.record'));
  await preview.tap(preview.t('takes.stop'));
  await preview.tap(preview.t('takes.record'));
  await preview.closeMenu();
  await preview.drag([{ x: 150, y: 300 }], [{ x: 150, y: 100 }]);
  await preview.openTab('export');
  await preview.tap(preview.t('takes.stop'));
  await preview.scrollTo(preview.t('takes.name', { number: 2 }));
});
