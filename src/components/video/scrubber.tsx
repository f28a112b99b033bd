import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getVideoPositionMs,
  pauseVideo,
  playVideo,
  seekVideo,
} from '@/commands/video';
import { useApp } from '@/components/app/app-context';
import { formatDuration } from '@/components/app/format';
import { Slider, Text, useHeldSlider } from '@/components/ui';
import type { VideoOverlay } from '@/setup/schema';

const POLL_INTERVAL_MS = 100;

/** Polls the player while it plays. The tab is mounted only while visible. */
function usePositionMs({ playing, positionMs }: VideoOverlay): number {
  const app = useApp();
  const [sample, setSample] = useState(() => ({
    startMs: positionMs,
    currentMs: getVideoPositionMs(app),
  }));
  useEffect(() => {
    if (playing) {
      const timer = setInterval(
        () =>
          setSample({
            startMs: positionMs,
            currentMs: getVideoPositionMs(app),
          }),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [app, playing, positionMs]);
  // A sample from before the latest seek or pause is out of date.
  return playing && sample.startMs === positionMs
    ? sample.currentMs
    : positionMs;
}

export function Scrubber({ video }: { video: VideoOverlay }): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const positionMs = usePositionMs(video);
  const [wasPlaying, setWasPlaying] = useState(false);

  function renderRow(
    onSlidingChange?: (isSliding: boolean) => void,
  ): ReactElement {
    return (
      <View className="flex-row items-center gap-2">
        <Text variant="mono" color="textSecondary">
          {formatDuration(positionMs)}
        </Text>
        <Slider
          label={t('video.position')}
          value={positionMs}
          valueText={formatDuration(positionMs)}
          range={{ min: 0, max: Math.max(1, video.durationMs) }}
          onChange={nextPositionMs => seekVideo(app, nextPositionMs)}
          onSlidingChange={onSlidingChange}
        />
        <Text variant="mono" color="textSecondary">
          {formatDuration(video.durationMs)}
        </Text>
      </View>
    );
  }

  const { rowRef, onSlidingChange } = useHeldSlider(renderRow);

  /** Playback pauses while the thumb is held, or it would pull the thumb along. */
  function handleSlidingChange(isSliding: boolean): void {
    onSlidingChange(isSliding);
    if (isSliding) {
      setWasPlaying(video.playing);
      pauseVideo(app);
    } else if (wasPlaying && getVideoPositionMs(app) < video.durationMs) {
      playVideo(app);
    }
  }

  return (
    <View ref={rowRef} collapsable={false}>
      {renderRow(handleSlidingChange)}
    </View>
  );
}
