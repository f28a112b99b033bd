import { DEFAULT_SETUP } from '@/setup/defaults';

import {
  CALL_BUTTON_OVERLAY,
  CLIP_VIDEO,
  MESSAGE_OVERLAY,
} from '../../test/fixtures/media/setups';
import { CORNERS_AND_CENTER } from '../../test/support/marker-fixtures';
import { defineState } from '../support/define-state';
import { editOverlay, editVideo } from '../support/edit-mode';
import { getCenter, type Preview } from '../support/preview';

async function requestLock(preview: Preview): Promise<void> {
  await preview.launch({ markers: CORNERS_AND_CENTER });
  await preview.openTab('color');
  await preview.tap(preview.t('menu.lock'));
}

defineState('stage-first-launch', preview => preview.launch());

defineState('stage-clean', preview =>
  preview.launch({
    markers: CORNERS_AND_CENTER.slice(0, 4),
    markerStyle: 'circleCross',
    markerTone: 'darker',
    frame: {
      ...DEFAULT_SETUP.frame,
      enabled: true,
      insetTop: 0.2,
      insetRight: 0.22,
      insetBottom: 0.2,
      insetLeft: 0.22,
    },
  }),
);

defineState('stage-blackout', preview =>
  preview.launch({ markers: CORNERS_AND_CENTER, blackout: true }),
);

defineState('stage-editing-marker', async preview => {
  await preview.launch({ markers: CORNERS_AND_CENTER });
  await preview.openTab('markers');
  await preview.tap(preview.t('markers.edit'));
  await preview.hold(
    [await getCenter(preview.page.getByTestId('marker'))],
    700,
  );
});

defineState('stage-editing-overlay', preview =>
  editOverlay(preview, {
    overlays: [
      { ...MESSAGE_OVERLAY, y: 0.35, scale: 0.8, rotation: -8 },
      CALL_BUTTON_OVERLAY,
    ],
  }),
);

defineState('stage-editing-video', preview =>
  editVideo(preview, { video: { ...CLIP_VIDEO, y: 0.4, sizePct: 45 } }),
);

defineState('stage-lock-explanation', requestLock);

defineState('stage-locked', async preview => {
  await requestLock(preview);
  await preview.tap(preview.t('lock.confirm'));
});

defineState('stage-crash-recovery', async preview => {
  await preview.launch({ markers: CORNERS_AND_CENTER });
  preview.expectedConsoleError = /injected render failure/;
  // The Color tab looks its swatch up with this method while it renders.
  await preview.page.evaluate(() => {
    const { find } = Array.prototype;
    Reflect.set(
      Array.prototype,
      'find',
      function (this: { id?: string }[], ...values: never[]) {
        if (this[0]?.id === 'chromaGreen') {
          throw new Error('injected render failure');
        }
        return Reflect.apply(find, this, values);
      },
    );
  });
  await preview.page.keyboard.press('Control+k');
  await preview.page.getByText(preview.t('recovery.title')).waitFor();
});
