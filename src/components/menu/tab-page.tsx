import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/app-context';
import { Notice, ScrollArea } from '@/components/ui';

import { MenuHeader } from './menu-header';
import { SheetDragContext } from './menu-panel';

interface TabPageProps {
  /** Shown beside the title, such as "5/12". */
  counter?: string;
  children: ReactNode;
}

/** The header above content that brings its own scrolling, such as a list. */
export function TabFrame({ counter, children }: TabPageProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useApp().persistence;
  const hasWriteFailed = useStore(status, state => state.hasWriteFailed);
  const insets = useSafeAreaInsets();
  // In the sheet, the tab strip keeps the content clear of the home bar.
  const paddingBottom = use(SheetDragContext) ? 0 : insets.bottom;
  return (
    <View className="flex-1" style={{ paddingBottom }}>
      <MenuHeader counter={counter} />
      {hasWriteFailed && (
        <View className="px-4 pb-2">
          <Notice tone="danger" text={t('storage.writeFailed')} />
        </View>
      )}
      {children}
    </View>
  );
}

/** The header above a scrolling column of cards. */
export function TabPage({ counter, children }: TabPageProps): ReactElement {
  return (
    <TabFrame counter={counter}>
      <ScrollArea>{children}</ScrollArea>
    </TabFrame>
  );
}
