import { NO_INSETS } from '@/setup/stage-geometry';

import { defineState } from '../support/define-state';

defineState('settings-second-display', async preview => {
  await preview.launch({});
  await preview.page.evaluate(
    metrics => window.secondDisplay.setMetrics(metrics),
    { width: 960, height: 540, insets: NO_INSETS },
  );
  await preview.openTab('settings');
  await preview.page
    .getByText(preview.t('secondDisplay.detail'))
    .scrollIntoViewIfNeeded();
});
