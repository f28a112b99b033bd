import { Image, type ImageRef } from 'expo-image';
import {
  createVideoPlayer,
  type SourceLoadEventPayload,
  type VideoPlayer,
  type VideoThumbnail,
} from 'expo-video';
import { Dimensions, Image as ReactNativeImage } from 'react-native';

import type { MediaDecoder, VideoInfo } from '@/services/media-decoder';
import type { Size } from '@/setup/stage-geometry';

const VIDEO_LOAD_TIMEOUT_MS = 20_000;
const TEST_DECODE_EDGE = 64;

/** 64 MB of bitmaps, shared by all the images of one preload. */
const PRELOAD_PIXEL_COUNT = 16_000_000;
const PRELOAD_RETENTION_MS = 5000;

function decodeImage(uri: string, maxEdge: number): Promise<ImageRef> {
  return Image.loadAsync(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
}

/** React Native reads the size from the header; expo-image would decode it all. */
async function getImageSize(uri: string): Promise<Size> {
  const size = await ReactNativeImage.getSize(uri);
  (await decodeImage(uri, TEST_DECODE_EDGE)).release();
  return size;
}

function getPreloadEdge(imageCount: number): number {
  const { width, height, scale } = Dimensions.get('screen');
  return Math.round(
    Math.min(
      Math.max(width, height) * scale,
      Math.sqrt(PRELOAD_PIXEL_COUNT / imageCount),
    ),
  );
}

/** Loads `uri` into a temporary player, which leaves the Stage's undisturbed. */
async function withLoadedVideo<Result>(
  uri: string,
  readVideo: (
    player: VideoPlayer,
    metadata: SourceLoadEventPayload,
  ) => Promise<Result>,
): Promise<Result> {
  // On iOS, a player created empty can cancel a load requested in the same tick.
  const player = createVideoPlayer(uri);
  player.audioMixingMode = 'mixWithOthers';
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const metadata = await new Promise<SourceLoadEventPayload>(
      (resolve, reject) => {
        player.addListener('sourceLoad', event => {
          if (event.videoSource) {
            resolve(event);
          }
        });
        player.addListener('statusChange', ({ status, error }) => {
          if (status === 'error') {
            reject(new Error(`failed to load ${uri}: ${error?.message}`));
          }
        });
        timer = setTimeout(
          () => reject(new Error(`timed out loading ${uri}`)),
          VIDEO_LOAD_TIMEOUT_MS,
        );
      },
    );
    return await readVideo(player, metadata);
  } finally {
    clearTimeout(timer);
    player.release();
  }
}

async function generateFrame(
  player: VideoPlayer,
  positionMs: number,
  maxEdge?: number,
): Promise<VideoThumbnail> {
  const [frame] = await player.generateThumbnailsAsync(
    [positionMs / 1000],
    maxEdge ? { maxWidth: maxEdge, maxHeight: maxEdge } : undefined,
  );
  if (!frame) {
    throw new Error(`no video frame at positionMs ${positionMs}`);
  }
  return frame;
}

function probeVideo(uri: string): Promise<VideoInfo> {
  return withLoadedVideo(uri, async (player, metadata) => {
    // An unsupported codec can load without an error and play only its sound.
    const track = metadata.availableVideoTracks.find(item => item.isSupported);
    if (!track) {
      throw new Error(`no supported video track in ${uri}`);
    }
    // `track.size` ignores rotation; a decoded frame has the displayed shape.
    const frame = await generateFrame(player, 0);
    const { width, height } = frame;
    frame.release();
    return {
      width,
      height,
      durationMs: Math.max(0, Math.round(metadata.duration * 1000) || 0),
      isHdr: track.videoRange === 'hlg' || track.videoRange === 'pq',
    };
  });
}

export function createNativeMediaDecoder(): MediaDecoder {
  let preloadedImages = new Map<string, ImageRef>();

  return {
    getImageSize,
    probeVideo,

    // `Image.prefetch` decodes at full size, and only http URLs on Android.
    async preloadImages(uris) {
      const images = new Map<string, ImageRef>();
      const maxEdge = getPreloadEdge(uris.length);
      // One at a time, so that only one large decode is ever in memory.
      for (const uri of uris) {
        const image = await decodeImage(uri, maxEdge).catch(() => null);
        if (image) {
          images.set(uri, image);
        }
      }
      preloadedImages = images;
      // A view may still hold a bitmap, so the garbage collector frees them.
      setTimeout(() => images.clear(), PRELOAD_RETENTION_MS);
    },

    getPreloadedImage: uri => preloadedImages.get(uri),

    getVideoFrame: (uri, positionMs, maxEdge) =>
      withLoadedVideo(uri, async player => {
        const frame = await generateFrame(player, positionMs, maxEdge);
        return { source: frame, release: () => frame.release() };
      }),
  };
}
