import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { updateVideo, rewindVideo, toggleVideo } from '@/commands/video';
import { useApp } from '@/components/app/app-context';
import { Button, IconButton } from '@/components/ui';
import type { VideoOverlay } from '@/setup/schema';

/** Below this width, in points at the user's text size, Play has no label. */
const MIN_LABELED_WIDTH = 360;

export function TransportControls({
  video,
}: {
  video: VideoOverlay;
}): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const { playing, loop, muted } = video;
  const { width, fontScale } = useWindowDimensions();
  const playProps = {
    variant: 'primary',
    icon: playing ? 'pause' : 'play',
    label: t(playing ? 'video.pause' : 'video.play'),
    onPress: () => toggleVideo(app),
  } as const;
  return (
    <View className="flex-row items-center justify-between gap-2 pb-4 pt-1">
      <IconButton
        size="large"
        icon="play-skip-back"
        label={t('video.rewind')}
        onPress={() => rewindVideo(app)}
      />
      {width / fontScale < MIN_LABELED_WIDTH ? (
        <IconButton {...playProps} size="large" />
      ) : (
        <View className="flex-1">
          <Button {...playProps} />
        </View>
      )}
      <IconButton
        size="large"
        icon="repeat"
        label={t('video.loop')}
        isOn={loop}
        onPress={() => updateVideo(app, { loop: !loop })}
      />
      <IconButton
        size="large"
        icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={t('video.mute')}
        isOn={muted}
        onPress={() => updateVideo(app, { muted: !muted })}
      />
    </View>
  );
}
