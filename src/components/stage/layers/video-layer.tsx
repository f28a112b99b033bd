import { memo, type ReactElement, type ReactNode } from 'react';

import { useIsMissing } from '@/components/media/use-media';
import type { VideoOverlay } from '@/setup/schema';
import { getVideoBox, type Viewport } from '@/setup/stage-geometry';

import { VIDEO_ITEM_ID, type ItemFrame } from '../item-frame';
import { MissingPlaceholder } from './missing-placeholder';

interface VideoLayerProps {
  video: VideoOverlay;
  videoElement: ReactNode;
  viewport: Viewport;
  Frame: ItemFrame;
}

export const VideoLayer = memo(function VideoLayer({
  video,
  videoElement,
  viewport,
  Frame,
}: VideoLayerProps): ReactElement {
  const isMissing = useIsMissing(video);
  const box = getVideoBox(video, viewport);
  return (
    <Frame kind="video" id={VIDEO_ITEM_ID} box={box}>
      {isMissing ? (
        <MissingPlaceholder icon="videocam-off-outline" size={box} />
      ) : (
        videoElement
      )}
    </Frame>
  );
});
