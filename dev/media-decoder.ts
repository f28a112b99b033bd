import type { MediaDecoder } from '@/services/media-decoder';

async function decodeImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** Resolves once the frame at `positionMs` is decoded. */
function loadVideo(uri: string, positionMs: number): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error(`failed to decode ${uri}`));
    video.onerror = fail;
    video.onloadeddata = () => {
      video.currentTime = positionMs / 1000;
    };
    video.onseeked = () => (video.videoWidth > 0 ? resolve(video) : fail());
    video.src = uri;
  });
}

export function createBrowserMediaDecoder(): MediaDecoder {
  return {
    async getImageSize(uri) {
      const { naturalWidth, naturalHeight } = await decodeImage(uri);
      return { width: naturalWidth, height: naturalHeight };
    },
    async preloadImages(uris) {
      await Promise.allSettled(uris.map(decodeImage));
    },
    // The browser's own image cache holds what was decoded.
    getPreloadedImage: () => undefined,
    async probeVideo(uri) {
      const video = await loadVideo(uri, 0);
      const frame = new VideoFrame(video);
      const { transfer } = frame.colorSpace;
      frame.close();
      return {
        width: video.videoWidth,
        height: video.videoHeight,
        durationMs: Math.round(video.duration * 1000),
        isHdr: ['hlg', 'pq'].includes(transfer ?? ''),
      };
    },
    async getVideoFrame(uri, positionMs, maxEdge = Infinity) {
      const video = await loadVideo(uri, positionMs);
      const { videoWidth, videoHeight } = video;
      const scale = Math.min(1, maxEdge / Math.max(videoWidth, videoHeight));
      const canvas = new OffscreenCanvas(
        videoWidth * scale,
        videoHeight * scale,
      );
      canvas
        .getContext('2d')
        ?.drawImage(video, 0, 0, canvas.width, canvas.height);
      const frameUri = URL.createObjectURL(await canvas.convertToBlob());
      return {
        source: { uri: frameUri },
        release: () => URL.revokeObjectURL(frameUri),
      };
    },
  };
}
