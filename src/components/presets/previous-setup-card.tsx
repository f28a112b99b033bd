import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { runCue } from '@/commands/cue';
import { restorePreviousSetup } from '@/commands/load-preset';
import { useApp } from '@/components/app/app-context';
import { Button, Card, Row } from '@/components/ui';

import { SetupThumbnail } from './setup-thumbnail';

export function PreviousSetupCard(): ReactElement | null {
  const app = useApp();
  const { t } = useTranslation();
  const setup = useStore(app.stores.previousSetup, state => state.setup);
  return (
    setup && (
      <Card>
        <Row
          canWrap
          label={t('presets.previous.title')}
          detail={t('presets.previous.detail')}
          leading={<SetupThumbnail setup={setup} thumbnailUri={null} />}>
          <Button
            label={t('presets.previous.restore')}
            size="small"
            onPress={() => runCue(app, () => restorePreviousSetup(app))}
          />
        </Row>
      </Card>
    )
  );
}
