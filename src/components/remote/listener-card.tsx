import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { refreshIpAddress, setRemoteEnabled } from '@/commands/remote';
import { useApp } from '@/components/app/app-context';
import {
  Button,
  Card,
  FieldError,
  Notice,
  Row,
  SwitchRow,
  Text,
} from '@/components/ui';

import { PortField } from './port-field';
import { useEndpointDraft } from './use-endpoint-draft';

const IP_ADDRESS_POLL_INTERVAL_MS = 2000;

const STATUS_DOT_CLASSES = {
  off: 'bg-textSecondary',
  starting: 'bg-warning',
  listening: 'bg-success',
};

/** Polls, since Android sends no event for joining a Wi-Fi without internet. */
function useIpAddress(): string | null | undefined {
  const app = useApp();
  useEffect(() => {
    refreshIpAddress(app);
    const timer = setInterval(
      () => refreshIpAddress(app),
      IP_ADDRESS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [app]);
  return useStore(app.stores.oscStatus, status => status.ipAddress);
}

function StatusLine({
  status,
}: {
  status: keyof typeof STATUS_DOT_CLASSES;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${STATUS_DOT_CLASSES[status]}`} />
      <Text variant="note" color="textSecondary" className="shrink">
        {t(`remote.status.${status}`)}
      </Text>
    </View>
  );
}

function ListenPortRow(): ReactElement {
  const { t } = useTranslation();
  const draft = useEndpointDraft('listenPort');
  return (
    <View>
      <Row label={t('remote.listenPort')}>
        <PortField label={t('remote.listenPort')} draft={draft} />
      </Row>
      <FieldError message={draft.error} />
    </View>
  );
}

export function ListenerCard(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { oscSettings, oscStatus } = app.stores;
  const isEnabled = useStore(oscSettings, settings => settings.enabled);
  const isListening = useStore(oscStatus, status => status.isListening);
  const error = useStore(oscStatus, status => status.error);
  const ipAddress = useIpAddress();
  const enabledStatus = isListening ? 'listening' : 'starting';
  return (
    <>
      <Card>
        <SwitchRow
          label={t('remote.enabled')}
          detail={<StatusLine status={isEnabled ? enabledStatus : 'off'} />}
          isOn={isEnabled}
          onChange={isOn => setRemoteEnabled(app, isOn)}
        />
        <Row label={t('remote.device')}>
          {ipAddress === null ? (
            <Text variant="note" color="warning">
              {t('remote.noNetwork')}
            </Text>
          ) : (
            <Text variant="mono" selectable>
              {ipAddress}
            </Text>
          )}
        </Row>
        <ListenPortRow />
      </Card>
      {error && (
        <Notice
          tone="danger"
          text={t(`remote.errors.${error.code}`, { port: error.port })}>
          <Button
            label={t('remote.retry')}
            size="small"
            onPress={() => setRemoteEnabled(app, true)}
          />
        </Notice>
      )}
      {ipAddress === null && (
        <Notice tone="warning" text={t('remote.noNetworkHelp')} />
      )}
    </>
  );
}
