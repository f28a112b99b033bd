import { defineState } from '../support/define-state';

defineState('color-swatch', async preview => {
  await preview.launch({});
  await preview.openTab('color');
});

defineState('color-custom', async preview => {
  await preview.launch({ bgColor: { r: 20, g: 90, b: 220 }, brightness: 70 });
  await preview.openTab('color');
});

defineState('color-blackout', async preview => {
  await preview.launch({ blackout: true });
  await preview.openTab('color');
});

defineState('color-invalid-hex', async preview => {
  await preview.launch({});
  await preview.openTab('color');
  await preview.submitField(preview.t('common.hexColor'), '#00B1G0');
});
