import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoFrame } from '@/services/media-decoder';

interface VideoStillProps {
  frame: VideoFrame;
  onDisplay?: () => void;
}

/** Stands in for the player, whose view captures blank or above every layer. */
export function VideoStill({
  frame,
  onDisplay,
}: VideoStillProps): ReactElement {
  return (
    <Image
      testID="video-still"
      source={frame.source}
      contentFit="fill"
      loading="eager"
      style={StyleSheet.absoluteFill}
      onDisplay={onDisplay}
    />
  );
}
