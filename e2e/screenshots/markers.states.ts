import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup } from '@/setup/schema';

import {
  CORNERS_AND_CENTER,
  TWELVE_MARKERS,
} from '../../test/support/marker-fixtures';
import { defineState } from '../support/define-state';
import { getCenter, type Preview } from '../support/preview';

async function openMarkers(
  preview: Preview,
  setup: Partial<Setup> = {},
): Promise<void> {
  await preview.launch({ markers: CORNERS_AND_CENTER, ...setup });
  await preview.openTab('markers');
}

defineState('markers-none', preview => openMarkers(preview, { markers: [] }));

defineState('markers-some', preview => openMarkers(preview));

defineState('markers-full', async preview => {
  await openMarkers(preview, {
    markers: TWELVE_MARKERS,
    markerStyle: 'checker',
  });
  await preview.tap(preview.t('markers.add'));
});

defineState('markers-hidden', preview =>
  openMarkers(preview, { markersHidden: true }),
);

defineState('markers-color-picker', async preview => {
  await openMarkers(preview, { markerStyle: 'triangle' });
  await preview.tap(preview.t('markers.markerColor'));
  await preview.tap(preview.t('markers.tones.darker'));
});

defineState('markers-layouts', async preview => {
  await openMarkers(preview);
  await preview.tap(preview.t('markers.layout'));
  await preview.tap(preview.t('markers.layouts.grid3x3'));
  await preview.scrollTo(preview.t('markers.layouts.grid3x3'));
});

defineState('markers-frame-insets', async preview => {
  await openMarkers(preview, {
    frame: { ...DEFAULT_SETUP.frame, enabled: true },
  });
  await preview.scrollTo(preview.t('markers.insets.insetRight'));
});

defineState('markers-swipe', async preview => {
  await openMarkers(preview, { markerStyle: 'dot' });
  await preview.tap(preview.t('markers.swipeAxes.vertical'));
});

defineState('markers-low-contrast', async preview => {
  await openMarkers(preview, { bgColor: { r: 118, g: 118, b: 118 } });
  await preview.tap(preview.t('markers.invert'));
});

defineState('markers-slider-held', async preview => {
  await openMarkers(preview);
  await preview.scrollTo(preview.t('markers.size'));
  const thumb = await getCenter(
    preview.page.getByTestId('slider-thumb').first(),
  );
  await preview.touch('touchStart', [thumb]);
  await preview.moveFingers([thumb], [{ x: thumb.x + 20, y: thumb.y }]);
});
