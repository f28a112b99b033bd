import { GUIDE_PAGE_IDS } from '@/locales/guide-pages';

import { defineState } from '../support/define-state';
import type { Preview } from '../support/preview';

async function openGuide(preview: Preview): Promise<void> {
  await preview.launch({});
  await preview.openTab('guide');
}

defineState('guide-contents', openGuide);

for (const pageId of GUIDE_PAGE_IDS) {
  defineState(`guide-page-${pageId}`, async preview => {
    await openGuide(preview);
    await preview.tap(preview.t(`guide.pages.${pageId}.title`));
    await preview.page.getByTestId('markdown').waitFor();
  });
}

defineState('guide-commands', async preview => {
  await openGuide(preview);
  await preview.tap(preview.t('guide.pages.remote.title'));
  await preview.page
    .getByRole('heading', { name: preview.t('guide.commands'), exact: true })
    .evaluate(heading => heading.scrollIntoView());
});

defineState('guide-languages', async preview => {
  await openGuide(preview);
  await preview.tap(preview.t('guide.language'));
});
