import { memo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import { getPixelBudgetRatio } from '@/media/image-budget';
import { sortBottomFirst } from '@/setup/media-files';
import type { Overlay } from '@/setup/schema';
import { getOverlayBox, type Viewport } from '@/setup/stage-geometry';

import type { ItemFrame } from '../item-frame';
import { StageImage, type ImageSettledListener } from './stage-image';

interface SharedProps {
  viewport: Viewport;
  Frame: ItemFrame;
  onImageSettled?: ImageSettledListener;
}

interface OverlayItemProps extends SharedProps {
  overlay: Overlay;
  pixelBudgetRatio: number;
}

const OverlayItem = memo(function OverlayItem({
  overlay,
  pixelBudgetRatio,
  viewport,
  Frame,
  onImageSettled,
}: OverlayItemProps): ReactElement {
  const box = getOverlayBox(overlay, viewport);
  return (
    <Frame kind="overlay" id={overlay.id} box={box}>
      <StageImage
        key={overlay.fileUri}
        image={overlay}
        size={box}
        pixelBudgetRatio={pixelBudgetRatio}
        onSettled={onImageSettled}
      />
    </Frame>
  );
});

export const OverlayLayer = memo(function OverlayLayer({
  overlays,
  ...sharedProps
}: SharedProps & { overlays: Overlay[] }): ReactElement[] {
  const pixelBudgetRatio = getPixelBudgetRatio(
    overlays.map(overlay => ({
      fileSize: overlay,
      drawnSize: getOverlayBox(overlay, sharedProps.viewport),
    })),
    PixelRatio.get(),
  );
  return sortBottomFirst(overlays).map(overlay => (
    <OverlayItem
      key={overlay.id}
      overlay={overlay}
      pixelBudgetRatio={pixelBudgetRatio}
      {...sharedProps}
    />
  ));
});
