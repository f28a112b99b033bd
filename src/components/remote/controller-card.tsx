import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { setFeedbackEnabled, setSenderRestricted } from '@/commands/remote';
import { useApp } from '@/components/app/app-context';
import { Card, Notice, SwitchRow } from '@/components/ui';

import { HostRow, PortRow } from './endpoint-rows';

export function ControllerCard(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { feedbackEnabled, feedbackHost, isSenderRestricted } = useStore(
    app.stores.oscSettings,
  );
  const isHostMissing =
    feedbackHost === '' && (feedbackEnabled || isSenderRestricted);
  return (
    <>
      <Card>
        <SwitchRow
          label={t('remote.feedback')}
          isOn={feedbackEnabled}
          onChange={isOn => setFeedbackEnabled(app, isOn)}
        />
        <HostRow />
        <PortRow setting="feedbackPort" />
        <SwitchRow
          label={t('remote.restrictSender')}
          detail={t('remote.restrictSenderDetail')}
          isOn={isSenderRestricted}
          onChange={isOn => setSenderRestricted(app, isOn)}
        />
      </Card>
      {isHostMissing && (
        <Notice
          tone="warning"
          text={t(
            isSenderRestricted
              ? 'remote.restrictionNeedsAddress'
              : 'remote.feedbackNeedsAddress',
          )}
        />
      )}
    </>
  );
}
