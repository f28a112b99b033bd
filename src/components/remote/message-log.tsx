import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { clearOscLog } from '@/commands/remote';
import { useApp } from '@/components/app/app-context';
import { Button, Card, Section, Text } from '@/components/ui';
import { findOscCommand } from '@/osc/address-table';
import type { OscLogEntry } from '@/stores/osc';

import { useLogEntries } from './use-log-entries';

const TEST_ADDRESS = '/screen/toggle';

const RESULT_COLORS = {
  ok: 'success',
  unknown: 'textSecondary',
  ignored: 'textSecondary',
  badArgs: 'warning',
} as const;

/** Local time as "14:02:11". */
function formatLogTime(isoTime: string): string {
  return new Date(isoTime).toTimeString().slice(0, 8);
}

function LogRow({ entry }: { entry: OscLogEntry }): ReactElement {
  const { t } = useTranslation();
  const { at, address, args, reason } = entry;
  const result = reason?.code === 'otherSender' ? 'ignored' : entry.result;
  return (
    <View accessible className="flex-row gap-2.5 py-2.5">
      <Text variant="mono" color="textSecondary">
        {formatLogTime(at)}
      </Text>
      <View className="flex-1">
        <View className="flex-row gap-2.5">
          <Text variant="mono" numberOfLines={2} className="min-w-0 flex-1">
            {[address || t('remote.log.noAddress'), ...args].join(' ')}
          </Text>
          <Text variant="note" color={RESULT_COLORS[result]}>
            {t(`remote.results.${result}`)}
          </Text>
        </View>
        {reason && (
          <Text variant="note" color="textSecondary">
            {t(`remote.reasons.${reason.code}`, {
              ...reason,
              parameters: findOscCommand(address)?.parameters,
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

function EmptyLog(): ReactElement {
  const { t } = useTranslation();
  const { enabled, listenPort } = useStore(useApp().stores.oscSettings);
  return (
    <Text variant="note" color="textSecondary" className="py-5 text-center">
      {enabled
        ? t('remote.log.emptyListening', {
            address: TEST_ADDRESS,
            port: listenPort,
          })
        : t('remote.log.emptyOff')}
    </Text>
  );
}

export function MessageLog(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const entries = useLogEntries();
  const isEmpty = entries.length === 0;
  return (
    <Section
      title={t('remote.log.title')}
      accessory={
        !isEmpty && (
          <Button
            label={t('remote.log.clear')}
            variant="link"
            size="small"
            onPress={() => clearOscLog(app)}
          />
        )
      }>
      <Card>
        {isEmpty && <EmptyLog />}
        {entries.map((entry, index) => (
          // With index keys a flood updates the rows and mounts no new ones.
          <LogRow key={index} entry={entry} />
        ))}
      </Card>
    </Section>
  );
}
