import type { ImageProps } from 'expo-image';

export interface DecodedSize {
  /** Pixels as displayed, after any rotation in the file's metadata. */
  width: number;
  height: number;
}

export interface VideoInfo extends DecodedSize {
  durationMs: number;
  isHdr: boolean;
}

export interface VideoFrame {
  /** For expo-image's `source` prop. */
  source: ImageProps['source'];
  /** Frees the bitmap. Call it once nothing shows `source`. */
  release(): void;
}

/** Every `uri` comes from `FileStorage.getUri`. */
export interface MediaDecoder {
  /** Rejects when the device cannot decode the image. */
  getImageSize(uri: string): Promise<DecodedSize>;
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
