import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showOptionsDialog } from '@/commands/dialogs';
import { removeVideo } from '@/commands/video-file';
import { useApp } from '@/components/app/app-context';
import { formatByteCount, formatDuration } from '@/components/app/format';
import { confirmAndRemove } from '@/components/media/media-dialogs';
import { MediaSummary } from '@/components/media/media-summary';
import { ReplaceButton } from '@/components/media/replace-button';
import { useIsMissing } from '@/components/media/use-media';
import { Card, IconButton } from '@/components/ui';
import type { VideoFrame } from '@/services/media-decoder';
import type { VideoOverlay } from '@/setup/schema';

import { Scrubber } from './scrubber';
import { TransportControls } from './transport-controls';

const POSTER_EDGE = 256;

/** Many clips fade in from black, so the poster comes from a little later. */
const MAX_POSTER_POSITION_MS = 1000;

function usePosterFrame({
  fileUri,
  durationMs,
}: VideoOverlay): VideoFrame | null {
  const { fileStorage, mediaDecoder } = useApp().services;
  const [frame, setFrame] = useState<VideoFrame | null>(null);
  useEffect(() => {
    const positionMs = Math.min(MAX_POSTER_POSITION_MS, durationMs / 2);
    const pendingFrame = mediaDecoder
      .getVideoFrame(fileStorage.getUri(fileUri), positionMs, POSTER_EDGE)
      .catch(() => null);
    void pendingFrame.then(setFrame);
    return () => void pendingFrame.then(posterFrame => posterFrame?.release());
  }, [fileStorage, mediaDecoder, fileUri, durationMs]);
  return frame;
}

interface VideoCardProps {
  video: VideoOverlay;
  onReplace: () => void;
}

/** Give it the `fileUri` as its key: its poster frame belongs to one file. */
export function VideoCard({ video, onReplace }: VideoCardProps): ReactElement {
  const app = useApp();
  const { t, i18n } = useTranslation();
  const isMissing = useIsMissing(video);
  const posterFrame = usePosterFrame(video);

  async function showActions(): Promise<void> {
    const action = await showOptionsDialog(app, {
      title: video.fileName,
      options: [
        {
          id: 'replace',
          label: t('media.replace'),
          icon: 'swap-horizontal-outline',
        },
        {
          id: 'remove',
          label: t('media.remove'),
          icon: 'trash-outline',
          isDestructive: true,
        },
      ],
    });
    if (action === 'replace') {
      onReplace();
    } else if (action === 'remove') {
      await confirmAndRemove(
        app,
        { title: t('video.removeTitle'), label: t('media.remove') },
        () => removeVideo(app),
      );
    }
  }

  return (
    <Card hasDividers={false}>
      <View className="-mr-2 flex-row items-center gap-1">
        <MediaSummary
          file={video}
          thumbnail={posterFrame?.source ?? null}
          details={[
            formatDuration(video.durationMs),
            formatByteCount(video.byteCount, i18n.language),
          ]}
        />
        <IconButton
          variant="quiet"
          icon="ellipsis-horizontal"
          label={t('video.actions')}
          onPress={showActions}
        />
      </View>
      {isMissing && <ReplaceButton onPress={onReplace} />}
      {!isMissing && <Scrubber video={video} />}
      {!isMissing && <TransportControls video={video} />}
    </Card>
  );
}
