import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/components/app/app-context';
import { getBackdropColor } from '@/setup/color';
import type { Setup } from '@/setup/schema';

interface SetupThumbnailProps {
  setup: Setup;
  thumbnailUri: string | null;
}

/** The backdrop color stands in for an image that is absent or still loading. */
export function SetupThumbnail({
  setup,
  thumbnailUri,
}: SetupThumbnailProps): ReactElement {
  const { fileStorage } = useApp().services;
  const backgroundColor = getBackdropColor(setup);
  return (
    <View
      aria-hidden
      className="my-1.5 h-16 w-9 overflow-hidden rounded-md"
      style={{ backgroundColor }}>
      {thumbnailUri && (
        <Image
          source={{ uri: fileStorage.getUri(thumbnailUri) }}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
