import { createMarkers } from '../../test/support/marker-fixtures';
import { defineState } from '../support/define-state';
import { launchTyping } from '../support/typing';

const LINE = 'On my way. Don’t wait up';
const FULL_TEXT = `${LINE}. `.repeat(100).slice(0, 2000);

const CORNER_MARKERS = createMarkers('corners');

defineState('keyboard-off', async preview => {
  await preview.launch({});
  await preview.openTab('keyboard');
});

defineState('keyboard-on', async preview => {
  await launchTyping(preview, { content: LINE }, { markers: CORNER_MARKERS });
  await preview.openTab('keyboard');
});

defineState('keyboard-color-picker', async preview => {
  await launchTyping(preview, { content: LINE, color: '#FFD60A' });
  await preview.openTab('keyboard');
  await preview.tap(preview.t('keyboard.textColor'));
});

defineState('keyboard-full', async preview => {
  await launchTyping(preview, { content: FULL_TEXT });
  await preview.openTab('keyboard');
  await preview.page
    .getByRole('button', { name: preview.t('keyboard.clear') })
    .scrollIntoViewIfNeeded();
});

defineState('keyboard-scripted', async preview => {
  await launchTyping(preview, { content: 'On my w', script: LINE });
  await preview.openTab('keyboard');
  await preview.tap(preview.t('keyboard.hideKeyboard'));
});

defineState('stage-typing', async preview => {
  await launchTyping(preview, {}, { markers: CORNER_MARKERS });
  await preview.page.keyboard.type(`${LINE}\nSee you at 8 🎬`);
});

defineState('stage-typing-full', async preview => {
  await launchTyping(
    preview,
    { content: FULL_TEXT },
    { markers: CORNER_MARKERS },
  );
});
