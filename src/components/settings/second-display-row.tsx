import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/app-context';
import { Card, IconTile, Row } from '@/components/ui';

export function SecondDisplayRow(): ReactElement | null {
  const { t } = useTranslation();
  const isPresent = useStore(
    useApp().stores.secondDisplay,
    state => state.metrics !== null,
  );
  if (!isPresent) {
    return null;
  }
  return (
    <Card>
      <Row
        leading={<IconTile name="tv-outline" />}
        label={t('secondDisplay.connected')}
        detail={t('secondDisplay.detail')}
      />
    </Card>
  );
}
