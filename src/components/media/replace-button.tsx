import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';

/** Goes under a missing file's summary, which leaves its name the whole line. */
export function ReplaceButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pb-2">
      <Button
        size="small"
        icon="swap-horizontal-outline"
        label={t('media.replace')}
        onPress={onPress}
      />
    </View>
  );
}
