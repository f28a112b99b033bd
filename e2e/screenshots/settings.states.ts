import { defineState } from '../support/define-state';
import type { Preview } from '../support/preview';

async function openSettings(preview: Preview): Promise<void> {
  await preview.launch({});
  await preview.openTab('settings');
}

defineState('settings-default', openSettings);

defineState('settings-last-gesture', async preview => {
  await openSettings(preview);
  await preview.tap(preview.t('settings.threeFinger'));
  await preview.tap(preview.t('settings.longPress'));
});

defineState('settings-brightness-hold', async preview => {
  await openSettings(preview);
  await preview.tap(preview.t('settings.holdBrightness'));
  await preview.scrollTo(preview.t('settings.reset'));
});

defineState('settings-appearance', async preview => {
  await openSettings(preview);
  await preview.tap(preview.t('settings.appearance'));
});

defineState('settings-reset', async preview => {
  await openSettings(preview);
  await preview.tap(preview.t('settings.reset'));
});

defineState('settings-storage-full', async preview => {
  await openSettings(preview);
  await preview.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await preview.tap(preview.t('settings.threeFinger'));
});
