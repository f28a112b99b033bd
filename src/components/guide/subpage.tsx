import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabFrame } from '@/components/menu/tab-page';
import { IconButton, ScrollArea, Text } from '@/components/ui';

interface SubpageProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** Content one level below the contents. Its back button does not scroll. */
export function Subpage({
  title,
  onBack,
  children,
}: SubpageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TabFrame>
      <View className="flex-row items-center gap-2 px-3 pb-1">
        <IconButton
          label={t('guide.back')}
          icon="chevron-back"
          onPress={onBack}
        />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <ScrollArea>{children}</ScrollArea>
    </TabFrame>
  );
}
