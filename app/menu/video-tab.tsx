import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startEditing } from '@/commands/edit-mode';
import { updateVideo } from '@/commands/video';
import { importVideo } from '@/commands/video-file';
import { useApp, useSetup, useUi } from '@/components/app/app-context';
import {
  askSourceAndImport,
  runImport,
} from '@/components/media/media-dialogs';
import {
  useIsMissing,
  useMedia,
  useStagePixelSize,
} from '@/components/media/use-media';
import { FileTaskCard } from '@/components/menu/file-task-card';
import { TabPage } from '@/components/menu/tab-page';
import {
  Button,
  Card,
  EmptyState,
  Footnote,
  Notice,
  SliderRow,
} from '@/components/ui';
import { VideoCard } from '@/components/video/video-card';
import type { PickSource } from '@/services/media-picker';
import { VIDEO_SIZE_RANGE } from '@/setup/limits';
import type { VideoOverlay } from '@/setup/schema';

function VideoControls({ video }: { video: VideoOverlay }): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const stageSize = useStagePixelSize();
  const isMissing = useIsMissing(video);
  const hasPlaybackFailed = useMedia(media => media.hasPlaybackFailed);
  const replaceVideo = (): Promise<void> =>
    askSourceAndImport(
      app,
      t('media.replaceTitle', { name: video.fileName }),
      source => importVideo(app, source, stageSize),
    );
  return (
    <>
      <VideoCard key={video.fileUri} video={video} onReplace={replaceVideo} />
      {hasPlaybackFailed && !isMissing && (
        <Notice tone="danger" text={t('video.playbackFailed')}>
          <Button
            size="small"
            label={t('media.replace')}
            onPress={replaceVideo}
          />
        </Notice>
      )}
      {video.isHdr && !isMissing && (
        <Notice tone="warning" text={t('video.hdr')} />
      )}
      <Card>
        <SliderRow
          label={t('video.size')}
          unit="percent"
          range={VIDEO_SIZE_RANGE}
          value={video.sizePct}
          onChange={sizePct => updateVideo(app, { sizePct })}
        />
      </Card>
      <Button
        icon="move-outline"
        label={t('media.place')}
        onPress={() => startEditing(app, { kind: 'video' })}
      />
      {!isMissing && <Footnote text={t('video.keys')} />}
    </>
  );
}

function NoVideo(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const stageSize = useStagePixelSize();
  const addVideo = (firstSource: PickSource): Promise<void> =>
    runImport(app, firstSource, source => importVideo(app, source, stageSize));
  return (
    <EmptyState
      icon="videocam-outline"
      text={t('video.empty')}
      detail={t('video.emptyHint')}>
      <Button
        variant="primary"
        icon="images-outline"
        label={t('video.chooseFromLibrary')}
        onPress={() => addVideo('library')}
      />
      <Button
        variant="link"
        label={t('media.chooseFile')}
        onPress={() => addVideo('files')}
      />
    </EmptyState>
  );
}

export function VideoTab(): ReactElement {
  const video = useSetup(setup => setup.video);
  const isImporting = useUi(ui => ui.fileTask?.tab === 'video');
  return (
    <TabPage>
      <FileTaskCard tab="video" />
      {video && <VideoControls video={video} />}
      {!video && !isImporting && <NoVideo />}
    </TabPage>
  );
}
