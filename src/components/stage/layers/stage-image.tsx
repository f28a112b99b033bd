import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { useApp } from '@/components/app/app-context';
import { useIsMissing } from '@/components/media/use-media';
import { getViewScale } from '@/media/image-budget';
import type { BackgroundImage } from '@/setup/schema';
import type { Size } from '@/setup/stage-geometry';

import { MissingPlaceholder } from './missing-placeholder';

/** Called once an image is drawn, or has failed and shows its placeholder. */
export type ImageSettledListener = (fileUri: string) => void;

interface StageImageProps {
  image: BackgroundImage;
  /** The size of the parent, which the image covers. */
  size: Size;
  pixelBudgetRatio?: number;
  onSettled?: ImageSettledListener;
}

/** iOS decodes to fit inside the view, so the view has the image's shape. */
function getCoverSize(image: Size, size: Size): Size {
  const scale = Math.max(size.width / image.width, size.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Give it the `fileUri` as its key: its state belongs to one file. */
export function StageImage({
  image,
  size,
  pixelBudgetRatio = 1,
  onSettled,
}: StageImageProps): ReactElement {
  const { fileStorage, mediaDecoder } = useApp().services;
  const uri = fileStorage.getUri(image.fileUri);
  const isMissing = useIsMissing(image);
  const [hasFailed, setHasFailed] = useState(false);
  // A preloaded bitmap stays while the file decodes. iOS draws it on mount;
  // Android passes it through Glide, which can take a frame or more.
  const [preloadedImage, setPreloadedImage] = useState(() =>
    mediaDecoder.getPreloadedImage(uri),
  );

  const drawnSize = getCoverSize(image, size);
  const viewScale = getViewScale(
    { fileSize: image, drawnSize },
    pixelBudgetRatio,
    PixelRatio.get(),
  );

  function handleDisplay(): void {
    if (preloadedImage) {
      setPreloadedImage(undefined);
    } else {
      onSettled?.(image.fileUri);
    }
  }

  function handleError(): void {
    setHasFailed(true);
    onSettled?.(image.fileUri);
  }

  return (
    <View className="absolute inset-0 items-center justify-center">
      <Image
        testID="stage-image"
        accessibilityLabel=""
        source={preloadedImage ?? { uri }}
        autoplay={false}
        loading="eager"
        cachePolicy="memory"
        enforceEarlyResizing
        style={{
          width: drawnSize.width * viewScale,
          height: drawnSize.height * viewScale,
          transform: [{ scale: 1 / viewScale }],
          opacity: isMissing || hasFailed ? 0 : image.opacity,
        }}
        onDisplay={handleDisplay}
        onError={handleError}
      />
      {(isMissing || hasFailed) && (
        <MissingPlaceholder icon="image-outline" size={size} />
      )}
    </View>
  );
}
