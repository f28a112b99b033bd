import {
  MESSAGE_OVERLAY,
  STATUS_BAR_OVERLAY,
  SUNSET_BACKGROUND,
  THREE_OVERLAYS,
} from '../../test/fixtures/media/setups';
import { defineState } from '../support/define-state';
import { launchWithMedia, pickOverlays } from '../support/media';
import { getCenter } from '../support/preview';

defineState('overlays-empty', async preview => {
  await preview.launch({});
  await preview.openTab('overlays');
});

defineState('overlays-list', async preview => {
  await launchWithMedia(preview, {
    background: { ...SUNSET_BACKGROUND, opacity: 0.8 },
    overlays: THREE_OVERLAYS,
  });
  await preview.openTab('overlays');
});

defineState('overlays-selected', async preview => {
  await launchWithMedia(preview, { overlays: THREE_OVERLAYS });
  await preview.openTab('overlays');
  await preview.tap('message.png');
});

defineState('overlays-reordering', async preview => {
  await launchWithMedia(preview, { overlays: THREE_OVERLAYS });
  await preview.openTab('overlays');
  const handle = preview.page.getByTestId('drag-handle').nth(1);
  await handle.scrollIntoViewIfNeeded();
  const start = await getCenter(handle);
  await preview.touch('touchStart', [start]);
  await preview.moveFingers([start], [{ x: start.x, y: start.y - 50 }]);
});

defineState('overlays-source', async preview => {
  await preview.launch({});
  await preview.openTab('overlays');
  await preview.tap(preview.t('overlays.add'));
});

defineState('overlays-wrong-type', async preview => {
  await preview.launch({});
  await preview.openTab('overlays');
  await pickOverlays(preview, 'sunset.jpg');
});

defineState('overlays-several-refused', async preview => {
  await preview.launch({});
  await preview.openTab('overlays');
  await pickOverlays(preview, 'sunset.jpg', 'message.png', 'truncated.png');
  await preview.page.getByText(preview.t('media.refusedSeveral')).waitFor();
});

defineState('overlays-missing', async preview => {
  await launchWithMedia(
    preview,
    {
      background: SUNSET_BACKGROUND,
      overlays: [MESSAGE_OVERLAY, STATUS_BAR_OVERLAY],
    },
    ['sunset.jpg', 'message.png'],
  );
  await preview.openTab('overlays');
});

defineState('overlays-permission-denied', async preview => {
  await preview.launch({}, '/?photos=denied');
  await preview.openTab('overlays');
  await preview.tap(preview.t('overlays.add'));
  await preview.tap(preview.t('media.library'));
});

defineState('stage-missing-media', async preview => {
  await launchWithMedia(preview, { overlays: THREE_OVERLAYS }, ['message.png']);
});
