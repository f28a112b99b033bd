import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { loadVideoFrame } from '@/commands/capture';
import type { ExportFormat } from '@/commands/export-png';
import { useApp, useSetup } from '@/components/app/app-context';
import { StageLayers } from '@/components/stage/stage-layers';
import { useViewport } from '@/components/stage/use-viewport';
import { Card, Text, useThemeColors } from '@/components/ui';
import { scaleViewport } from '@/export/export-viewport';
import type { VideoFrame } from '@/services/media-decoder';
import type { VideoOverlay } from '@/setup/schema';
import type { Viewport } from '@/setup/stage-geometry';

import { VideoStill } from './video-still';

const MAX_PREVIEW_HEIGHT = 162;
/** Leaves a short screen room for the controls. */
const MAX_SCREEN_HEIGHT_RATIO = 0.2;
const MAX_VIDEO_FRAME_EDGE = 640;

/** Reloads when the video changes, which playback does only on pause. */
function PreviewVideo({ video }: { video: VideoOverlay }): ReactElement | null {
  const app = useApp();
  const [frame, setFrame] = useState<VideoFrame | null>(null);

  useEffect(() => {
    let isCurrent = true;
    loadVideoFrame(app, video, MAX_VIDEO_FRAME_EDGE).then(
      nextFrame => (isCurrent ? setFrame(nextFrame) : nextFrame.release()),
      // The export itself reports an unreadable video.
      () => isCurrent && setFrame(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [app, video]);
  useEffect(() => () => frame?.release(), [frame]);

  return frame && <VideoStill frame={frame} />;
}

function PreviewLayers({ viewport }: { viewport: Viewport }): ReactElement {
  const setup = useSetup(state => state);
  return (
    <StageLayers
      testID="export-preview"
      setup={setup}
      viewport={viewport}
      videoElement={setup.video && <PreviewVideo video={setup.video} />}
    />
  );
}

export function ExportPreview({
  pixelSize,
  hasSafeArea,
}: ExportFormat): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isRendering = useStore(
    useApp().stores.runningExport,
    state => state.pixelSize !== null,
  );
  const stageViewport = useViewport();
  const [maxWidth, setMaxWidth] = useState(Infinity);
  const maxHeight = Math.min(
    MAX_PREVIEW_HEIGHT,
    stageViewport.height * MAX_SCREEN_HEIGHT_RATIO,
  );
  const { width, height } = pixelSize;
  const scale = Math.min(maxWidth / width, maxHeight / height);
  const viewport = useMemo(
    () =>
      scaleViewport(
        stageViewport,
        {
          width: Math.max(1, width * scale),
          height: Math.max(1, height * scale),
        },
        hasSafeArea,
      ),
    [stageViewport, width, height, scale, hasSafeArea],
  );

  return (
    <Card>
      <View className="gap-2.5 py-3.5">
        <View
          accessible
          role="img"
          aria-label={t('export.preview')}
          className="items-center justify-center overflow-hidden"
          style={{ height: maxHeight }}
          onLayout={event => setMaxWidth(event.nativeEvent.layout.width)}>
          <View className="overflow-hidden rounded-lg">
            <PreviewLayers viewport={viewport} />
          </View>
        </View>
        <View className="min-h-5 flex-row items-center justify-center gap-2">
          {isRendering && (
            <ActivityIndicator
              aria-hidden
              size="small"
              color={colors.primaryText}
            />
          )}
          <Text
            aria-live="polite"
            variant="mono"
            color={isRendering ? 'text' : 'textSecondary'}
            className="shrink text-center">
            {t(isRendering ? 'export.rendering' : 'export.caption', {
              width,
              height,
            })}
          </Text>
        </View>
      </View>
    </Card>
  );
}
