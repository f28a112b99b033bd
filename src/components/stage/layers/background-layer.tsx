import { memo, type ReactElement } from 'react';

import type { BackgroundImage } from '@/setup/schema';
import type { Viewport } from '@/setup/stage-geometry';

import { StageImage, type ImageSettledListener } from './stage-image';

interface BackgroundLayerProps {
  background: BackgroundImage;
  viewport: Viewport;
  onImageSettled?: ImageSettledListener;
}

export const BackgroundLayer = memo(function BackgroundLayer({
  background,
  viewport,
  onImageSettled,
}: BackgroundLayerProps): ReactElement {
  return (
    <StageImage
      key={background.fileUri}
      image={background}
      size={viewport}
      onSettled={onImageSettled}
    />
  );
});
