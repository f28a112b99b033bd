import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { OSC_COMMANDS, type OscCommand } from '@/osc/address-table';

/** Stacked rather than in columns, so that no address wraps on a small phone. */
function CommandRow({ command }: { command: OscCommand }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-0.5 py-3">
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="mono" color="primaryText">
          {command.address}
        </Text>
        {command.parameters !== '' && (
          <Text variant="mono">{command.parameters}</Text>
        )}
      </View>
      <Text>{t(command.descriptionKey)}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="note" color="textSecondary">
          {t('guide.feedback')}
        </Text>
        <Text variant="mono" color="textSecondary">
          {command.feedback}
        </Text>
      </View>
    </View>
  );
}

/** Drawn from the table that the listener uses, so it cannot go out of date. */
export function CommandList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Text role="heading" variant="heading" className="px-1 pt-3">
        {t('guide.commands')}
      </Text>
      <Card>
        {OSC_COMMANDS.map(command => (
          <CommandRow key={command.address} command={command} />
        ))}
      </Card>
    </View>
  );
}
