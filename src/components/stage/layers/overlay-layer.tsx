import { memo, type ReactElement } from 'react';

import type { Overlay } from '@/setup/schema';
import { getOverlayBox, type Viewport } from '@/setup/stage-geometry';

import type { ItemFrame } from '../item-frame';
import { StageImage, type ImageSettledListener } from './stage-image';

interface SharedProps {
  viewport: Viewport;
  Frame: ItemFrame;
  onImageSettled?: ImageSettledListener;
}

const OverlayItem = memo(function OverlayItem({
  overlay,
  viewport,
  Frame,
  onImageSettled,
}: SharedProps & { overlay: Overlay }): ReactElement {
  return (
    <Frame
      kind="overlay"
      id={overlay.id}
      box={getOverlayBox(overlay, viewport)}>
      <StageImage
        fileUri={overlay.fileUri}
        opacity={overlay.opacity}
        onSettled={onImageSettled}
      />
    </Frame>
  );
});

export const OverlayLayer = memo(function OverlayLayer({
  overlays,
  ...sharedProps
}: SharedProps & { overlays: Overlay[] }): ReactElement[] {
  return [...overlays]
    .sort((a, b) => a.z - b.z)
    .map(overlay => (
      <OverlayItem key={overlay.id} overlay={overlay} {...sharedProps} />
    ));
});
