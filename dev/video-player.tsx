import type { ReactElement } from 'react';

import type { VideoPlayer } from '@/services/video-player';

export function createBrowserVideoPlayer(): VideoPlayer {
  const video = document.createElement('video');
  video.style.cssText =
    'position:absolute;width:100%;height:100%;object-fit:fill;pointer-events:none';

  function attachVideo(container: HTMLDivElement | null): void {
    container?.append(video);
  }

  function Surface(): ReactElement {
    return <div ref={attachVideo} style={{ position: 'absolute', inset: 0 }} />;
  }

  return {
    Surface,
    load(uri, positionMs) {
      if (uri === null) {
        video.removeAttribute('src');
      } else {
        video.src = uri;
      }
      video.load();
      video.currentTime = positionMs / 1000;
    },
    // It rejects when a pause interrupts it; real failures fire `error`.
    play: () => void video.play().catch(() => {}),
    pause: () => video.pause(),
    seekTo: positionMs => void (video.currentTime = positionMs / 1000),
    setLoop: isLooping => void (video.loop = isLooping),
    setMuted: isMuted => void (video.muted = isMuted),
    getPositionMs: () => Math.round(video.currentTime * 1000),
    subscribeToPlayback(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      video.addEventListener('ended', () => listener('ended'), options);
      video.addEventListener('error', () => listener('failed'), options);
      return () => controller.abort();
    },
  };
}
