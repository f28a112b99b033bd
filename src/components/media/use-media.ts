import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/app-context';
import { useViewport } from '@/components/stage/use-viewport';
import { getPixelSize } from '@/export/export-viewport';
import type { MediaFile } from '@/setup/schema';
import type { Size } from '@/setup/stage-geometry';
import type { MediaState } from '@/stores/media';

export function useMedia<Value>(selector: (media: MediaState) => Value): Value {
  return useStore(useApp().stores.media, selector);
}

export function useIsMissing({ fileUri }: MediaFile): boolean {
  return useMedia(media => media.missingPaths.includes(fileUri));
}

export function useStagePixelSize(): Size {
  return getPixelSize(useViewport(), useWindowDimensions().scale);
}
