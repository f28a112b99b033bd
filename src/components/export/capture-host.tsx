import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { PixelRatio, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/app-context';
import { StageLayers } from '@/components/stage/stage-layers';
import { useViewport } from '@/components/stage/use-viewport';
import { listAwaitedUris } from '@/export/awaited-media';
import { getRenderedColor } from '@/setup/color';
import type { CaptureJob } from '@/stores/export';

import { VideoStill } from './video-still';

function CaptureSurface({ job }: { job: CaptureJob }): ReactElement {
  const { setup, viewport, videoFrame, onDrawn } = job;
  const { video } = setup;
  const viewRef = useRef<View>(null);
  const [pendingUris, setPendingUris] = useState(() =>
    listAwaitedUris(
      { ...setup, video: videoFrame && video },
      viewport,
      PixelRatio.get(),
    ),
  );
  const markSettled = useCallback(
    (fileUri: string) =>
      setPendingUris(uris => uris.filter(uri => uri !== fileUri)),
    [],
  );
  const isSettled = pendingUris.length === 0;

  useEffect(() => {
    const view = viewRef.current;
    if (!isSettled || !view) {
      return;
    }
    // Native views are mounted by the first frame and drawn by the second.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => onDrawn(view));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isSettled, onDrawn]);

  return (
    <View
      ref={viewRef}
      testID="capture"
      collapsable={false}
      className="absolute left-0 top-0"
      // Its own fill keeps an edge pixel opaque however the layers are rounded.
      style={{
        width: viewport.width,
        height: viewport.height,
        backgroundColor: getRenderedColor(setup),
      }}>
      <StageLayers
        setup={setup}
        viewport={viewport}
        videoElement={
          video &&
          videoFrame && (
            <VideoStill
              frame={videoFrame}
              onDisplay={() => markSettled(video.fileUri)}
            />
          )
        }
        onImageSettled={markSettled}
      />
    </View>
  );
}

/**
 * Draws the jobs of `captureStage`. A capture ignores the clip of an ancestor,
 * so a clip of zero size hides them, while their origin stays on a whole pixel.
 */
export function CaptureHost(): ReactElement | null {
  const { capture } = useApp().stores;
  const jobs = useStore(capture, state => state.jobs);
  const stageViewport = useViewport();

  useEffect(() => {
    capture.setState({ stageViewport });
    return () => capture.setState({ stageViewport: null });
  }, [capture, stageViewport]);

  return jobs.length === 0 ? null : (
    <View aria-hidden className="absolute left-0 top-0 h-0 w-0 overflow-hidden">
      {jobs.map(job => (
        <CaptureSurface key={job.id} job={job} />
      ))}
    </View>
  );
}
