import { memo, type ReactElement, type ReactNode } from 'react';

import type { VideoOverlay } from '@/setup/schema';
import { getVideoBox, type Viewport } from '@/setup/stage-geometry';

import { VIDEO_ITEM_ID, type ItemFrame } from '../item-frame';

interface VideoLayerProps {
  video: VideoOverlay;
  picture: ReactNode;
  viewport: Viewport;
  Frame: ItemFrame;
}

export const VideoLayer = memo(function VideoLayer({
  video,
  picture,
  viewport,
  Frame,
}: VideoLayerProps): ReactElement {
  return (
    <Frame kind="video" id={VIDEO_ITEM_ID} box={getVideoBox(video, viewport)}>
      {picture}
    </Frame>
  );
});
