import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  confirmDeleteTake,
  shareTake,
  startTake,
  stopTake,
} from '@/commands/takes';
import { useApp } from '@/components/app/app-context';
import { formatDuration } from '@/components/app/format';
import {
  Button,
  Card,
  Footnote,
  IconButton,
  Row,
  Section,
} from '@/components/ui';
import { MAX_TAKE_COUNT, type Take } from '@/export/take-files';

const TAKE_DATE_FORMAT: Intl.DateTimeFormatOptions = {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

function RecorderRow(): ReactElement {
  const app = useApp();
  const { t, i18n } = useTranslation();
  const startedAt = useStore(
    app.stores.takes,
    state => state.recording?.startedAt,
  );
  return startedAt ? (
    <Row
      canWrap
      label={t('takes.recording')}
      labelColor="danger"
      detail={t('takes.recordingDetail', {
        time: startedAt.toLocaleTimeString(i18n.language),
      })}>
      <Button
        size="small"
        variant="danger"
        icon="stop"
        label={t('takes.stop')}
        onPress={() => stopTake(app)}
      />
    </Row>
  ) : (
    <Row canWrap label={t('takes.idle')} detail={t('takes.idleDetail')}>
      <Button
        size="small"
        variant="selected"
        icon="radio-button-on"
        label={t('takes.record')}
        onPress={() => startTake(app)}
      />
    </Row>
  );
}

function TakeRow({ take }: { take: Take }): ReactElement {
  const app = useApp();
  const { t, i18n } = useTranslation();
  const { takeNumber: number, startedAt, durationMs } = take;
  const date = startedAt.toLocaleString(i18n.language, TAKE_DATE_FORMAT);
  return (
    <Row
      label={t('takes.name', { number })}
      detail={
        durationMs === null
          ? t('takes.detailWithoutTouches', { date })
          : t('takes.detail', { date, duration: formatDuration(durationMs) })
      }>
      <View className="-mr-2 flex-row">
        <IconButton
          variant="link"
          icon="share-outline"
          label={t('takes.share', { number })}
          onPress={() => shareTake(app, take)}
        />
        <IconButton
          variant="quiet"
          icon="trash-outline"
          label={t('takes.delete', { number })}
          onPress={() => confirmDeleteTake(app, take)}
        />
      </View>
    </Row>
  );
}

export function TouchLogSection(): ReactElement {
  const { t } = useTranslation();
  const takes = useStore(useApp().stores.takes, state => state.takes);
  return (
    <Section title={t('takes.title')}>
      <Card>
        <RecorderRow />
        {takes.map(take => (
          <TakeRow key={take.path} take={take} />
        ))}
      </Card>
      <Footnote
        text={
          takes.length === 0
            ? t('takes.empty')
            : t('takes.retention', { max: MAX_TAKE_COUNT })
        }
      />
    </Section>
  );
}
