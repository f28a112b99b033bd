import type { ImageProps } from 'expo-image';

import type { Size } from '@/setup/stage-geometry';

export interface VideoInfo extends Size {
  durationMs: number;
  isHdr: boolean;
}

export interface VideoFrame {
  /** For expo-image's `source` prop. */
  source: ImageProps['source'];
  /** Frees the bitmap. Call it once nothing shows `source`. */
  release(): void;
}

/**
 * Every `uri` comes from `FileStorage.getUri`. Sizes are pixels as displayed,
 * after any rotation in the file's metadata.
 */
export interface MediaDecoder {
  /** Rejects when the device cannot decode the image. */
  getImageSize(uri: string): Promise<Size>;
  /** Decodes images ahead of their first display. Never rejects. */
  preloadImages(uris: string[]): Promise<void>;
  /** A bitmap from the latest `preloadImages`, for expo-image's `source`. */
  getPreloadedImage(uri: string): ImageProps['source'];
  /** Rejects when the file has no video track that the device can decode. */
  probeVideo(uri: string): Promise<VideoInfo>;
  /** `maxEdge` bounds the frame's width and height, in pixels. */
  getVideoFrame(
    uri: string,
    positionMs: number,
    maxEdge?: number,
  ): Promise<VideoFrame>;
}
