import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/components/app/app-context';
import { IconTile, Text } from '@/components/ui';
import type { MediaFile } from '@/setup/schema';

import { useIsMissing } from './use-media';

interface MediaSummaryProps {
  file: MediaFile;
  /** Follow the pixel size on the second line. */
  details?: string[];
  /** Defaults to the file itself. Null draws an empty tile. */
  thumbnail?: ImageProps['source'];
  thumbnailFit?: 'cover' | 'contain';
}

/** A file's thumbnail, name and size, or the warning that it is missing. */
export function MediaSummary({
  file,
  details = [],
  thumbnail,
  thumbnailFit = 'cover',
}: MediaSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useApp().services;
  const isMissing = useIsMissing(file);
  const detail = [`${file.width} × ${file.height}`, ...details].join(' · ');
  return (
    <View className="min-h-[72px] flex-1 flex-row items-center gap-3 py-2">
      {isMissing ? (
        <IconTile name="warning-outline" size="medium" tone="warning" />
      ) : (
        // Mid gray shows both white and black artwork, in either theme.
        <View className="h-12 w-12 overflow-hidden rounded-swatch bg-gray-500">
          <Image
            accessibilityLabel=""
            source={
              thumbnail === undefined
                ? { uri: fileStorage.getUri(file.fileUri) }
                : thumbnail
            }
            contentFit={thumbnailFit}
            autoplay={false}
            cachePolicy="memory"
            enforceEarlyResizing
            style={[
              StyleSheet.absoluteFill,
              thumbnailFit === 'contain' && styles.inset,
            ]}
          />
        </View>
      )}
      <View className="flex-1">
        <Text numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="note" color={isMissing ? 'warning' : 'textSecondary'}>
          {isMissing ? t('media.missing') : detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ inset: { margin: 4 } });
