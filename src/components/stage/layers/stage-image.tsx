import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '@/components/app/app-context';

/** Called once an image is drawn, or has failed and shows its placeholder. */
export type ImageSettledListener = (fileUri: string) => void;

interface StageImageProps {
  fileUri: string;
  opacity: number;
  onSettled?: ImageSettledListener;
}

export function StageImage({
  fileUri,
  opacity,
  onSettled,
}: StageImageProps): ReactElement {
  const { fileStorage } = useApp().services;
  return (
    <Image
      source={{ uri: fileStorage.getUri(fileUri) }}
      contentFit="cover"
      style={[StyleSheet.absoluteFill, { opacity }]}
      onDisplay={() => onSettled?.(fileUri)}
      onError={() => onSettled?.(fileUri)}
    />
  );
}
