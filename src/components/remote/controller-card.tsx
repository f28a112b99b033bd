import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { setFeedbackEnabled, setSenderRestricted } from '@/commands/remote';
import { useApp } from '@/components/app/app-context';
import { Card, FieldError, SwitchRow, Text, ValueField } from '@/components/ui';

import { PortField } from './port-field';
import { useEndpointDraft } from './use-endpoint-draft';

function ControllerRow(): ReactElement {
  const { t } = useTranslation();
  const { feedbackEnabled, isSenderRestricted } = useStore(
    useApp().stores.oscSettings,
  );
  const hostDraft = useEndpointDraft('feedbackHost');
  const portDraft = useEndpointDraft('feedbackPort');
  const isHostMissing =
    hostDraft.text === '' && (feedbackEnabled || isSenderRestricted);
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1">
        <Text className="py-1.5">{t('remote.controller')}</Text>
        <View className="shrink flex-row flex-wrap gap-x-2">
          <ValueField
            label={t('remote.controllerAddress')}
            draft={hostDraft}
            placeholder={t('remote.addressPlaceholder')}
            characterCount={15}
            keyboardType="decimal-pad"
          />
          <PortField label={t('remote.feedbackPort')} draft={portDraft} />
        </View>
      </View>
      <FieldError message={hostDraft.error} />
      <FieldError message={portDraft.error} />
      {isHostMissing && (
        <Text role="alert" variant="note" color="warning" className="pb-2.5">
          {isSenderRestricted
            ? t('remote.restrictionNeedsAddress')
            : t('remote.feedbackNeedsAddress')}
        </Text>
      )}
    </View>
  );
}

export function ControllerCard(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { feedbackEnabled, isSenderRestricted } = useStore(
    app.stores.oscSettings,
  );
  return (
    <Card>
      <SwitchRow
        label={t('remote.feedback')}
        isOn={feedbackEnabled}
        onChange={isOn => setFeedbackEnabled(app, isOn)}
      />
      <ControllerRow />
      <SwitchRow
        label={t('remote.restrictSender')}
        detail={t('remote.restrictSenderDetail')}
        isOn={isSenderRestricted}
        onChange={isOn => setSenderRestricted(app, isOn)}
      />
    </Card>
  );
}
