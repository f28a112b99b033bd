import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUi } from '@/components/app/app-context';
import { formatByteCount } from '@/components/app/format';
import { Button, Card, IconTile, ProgressBar, Row } from '@/components/ui';
import type { MenuTab } from '@/stores/ui';

import { TAB_ICONS } from './tab-icons';

/** The progress of the running file task, if it belongs to `tab`. */
export function FileTaskCard({ tab }: { tab: MenuTab }): ReactElement | null {
  const { t, i18n } = useTranslation();
  const task = useUi(ui => (ui.fileTask?.tab === tab ? ui.fileTask : null));
  if (!task) {
    return null;
  }
  const { title, completedByteCount, totalByteCount, cancel } = task;
  const detail = totalByteCount
    ? t('common.byteProgress', {
        completed: formatByteCount(completedByteCount, i18n.language),
        total: formatByteCount(totalByteCount, i18n.language),
      })
    : t('common.preparing');
  return (
    <Card>
      <View className="gap-3 pb-4 pt-2">
        <Row
          label={title}
          detail={detail}
          leading={
            <IconTile name={`${TAB_ICONS[tab]}-outline`} size="medium" />
          }
        />
        <ProgressBar
          label={title}
          progress={totalByteCount ? completedByteCount / totalByteCount : 0}
        />
        <Button label={t('common.cancel')} onPress={cancel} />
      </View>
    </Card>
  );
}
