import { PixelRatio, type View } from 'react-native';

import { scaleViewport } from '@/export/export-viewport';
import { assertExactPng } from '@/export/png-check';
import { copyFile } from '@/media/copy-file';
import { withReader } from '@/media/file-io';
import { type Size, type Viewport } from '@/setup/stage-geometry';
import type { ExternalFile } from '@/services/file-storage';
import type { VideoFrame } from '@/services/media-decoder';
import { createId } from '@/setup/id';
import type { Setup, VideoOverlay } from '@/setup/schema';
import type { CaptureJob } from '@/stores/export';

import type { AppInstance } from './app-instance';

const DRAW_TIMEOUT_MS = 20_000;
const ENCODE_TIMEOUT_MS = 120_000;

/** No frame starts at the very end of a video, where playback comes to rest. */
const VIDEO_END_MARGIN_MS = 10;

export class VideoFrameError extends Error {}

export interface CaptureRequest {
  setup: Setup;
  pixelSize: Size;
  /** Keeps markers and text inside this display's safe area. */
  hasSafeArea?: boolean;
  /** The FileStorage path of the PNG. Nothing is left there on failure. */
  targetPath: string;
}

function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The frame on the Stage for the live video, the stored one for any other. */
export async function loadVideoFrame(
  app: AppInstance,
  video: VideoOverlay,
  maxEdge?: number,
): Promise<VideoFrame> {
  const { fileStorage, mediaDecoder, videoPlayer } = app.services;
  const isLive = app.stores.setup.getState().video?.fileUri === video.fileUri;
  const positionMs = Math.min(
    isLive ? videoPlayer.getPositionMs() : video.positionMs,
    Math.max(0, video.durationMs - VIDEO_END_MARGIN_MS),
  );
  const uri = fileStorage.getUri(video.fileUri);
  try {
    return await withTimeout(
      mediaDecoder.getVideoFrame(uri, positionMs, maxEdge),
      DRAW_TIMEOUT_MS,
      'getVideoFrame',
    );
  } catch (cause) {
    throw new VideoFrameError(`no frame at ${positionMs} ms of ${uri}`, {
      cause,
    });
  }
}

/** Sized in points, so that the view's bitmap needs no resampling. */
function getCaptureViewport(
  app: AppInstance,
  { pixelSize, hasSafeArea = false }: CaptureRequest,
): Viewport {
  const { stageViewport } = app.stores.capture.getState();
  if (!stageViewport) {
    throw new Error('captureStage requires a mounted CaptureHost');
  }
  const size = {
    width: pixelSize.width / PixelRatio.get(),
    height: pixelSize.height / PixelRatio.get(),
  };
  return scaleViewport(stageViewport, size, hasSafeArea);
}

async function capturePngFile(
  app: AppInstance,
  request: CaptureRequest,
): Promise<ExternalFile> {
  const { setup, pixelSize } = request;
  const { capture } = app.stores;
  const id = createId();
  const viewport = getCaptureViewport(app, request);
  const { missingPaths } = app.stores.media.getState();
  const videoFrame =
    setup.video && !missingPaths.includes(setup.video.fileUri)
      ? await loadVideoFrame(app, setup.video)
      : null;
  try {
    const pendingView = new Promise<View>(onDrawn => {
      const job: CaptureJob = { id, setup, viewport, videoFrame, onDrawn };
      capture.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
    });
    const view = await withTimeout(pendingView, DRAW_TIMEOUT_MS, 'drawing');
    return await withTimeout(
      app.services.viewCapture.capturePng(view, pixelSize),
      ENCODE_TIMEOUT_MS,
      'capturePng',
    );
  } finally {
    capture.setState(({ jobs }) => ({
      jobs: jobs.filter(job => job.id !== id),
    }));
    videoFrame?.release();
  }
}

/** Draws `setup` out of sight and stores it as a PNG of exactly `pixelSize`. */
export async function captureStage(
  app: AppInstance,
  request: CaptureRequest,
): Promise<void> {
  const file = await capturePngFile(app, request);
  try {
    await withReader(file.openReader(), async reader => {
      await assertExactPng(reader, request.pixelSize);
      await copyFile(reader, app.services.fileStorage, request.targetPath);
    });
  } finally {
    await file.release();
  }
}
