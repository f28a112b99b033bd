import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toggleBlackout } from '@/commands/backdrop';
import { explainAndLockStage } from '@/commands/lock';
import { closeMenu } from '@/commands/menu';
import { useApp, useSetup, useUi } from '@/components/app/app-context';
import { IconButton, Text } from '@/components/ui';

import { SheetDragContext } from './menu-panel';

export const MenuHeader = memo(function MenuHeader({
  counter,
}: {
  counter?: string;
}): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetDrag = use(SheetDragContext);
  const activeTab = useUi(ui => ui.activeTab);
  const isBlackout = useSetup(setup => setup.blackout);

  const titleRow = (
    <View className="flex-row items-center pb-1 pl-5 pr-3">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {t(`menu.tabs.${activeTab}`)}
        </Text>
        {counter !== undefined && (
          <Text variant="mono" color="textSecondary">
            {counter}
          </Text>
        )}
      </View>
      <IconButton
        label={t('menu.blackout')}
        icon={isBlackout ? 'moon' : 'moon-outline'}
        variant={isBlackout ? 'primary' : 'secondary'}
        onPress={() => toggleBlackout(app)}
      />
      <IconButton
        label={t('menu.lock')}
        icon="lock-closed-outline"
        onPress={() => explainAndLockStage(app)}
      />
      <IconButton
        label={t('menu.close')}
        icon="close"
        onPress={() => closeMenu(app)}
      />
    </View>
  );

  return sheetDrag ? (
    <GestureDetector gesture={sheetDrag}>
      <View collapsable={false}>
        <View className="mb-0.5 mt-2 h-[5px] w-9 self-center rounded-full bg-track" />
        {titleRow}
      </View>
    </GestureDetector>
  ) : (
    <View style={{ paddingTop: insets.top + 12 }}>{titleRow}</View>
  );
});
