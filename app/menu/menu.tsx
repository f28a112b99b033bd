import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  useLayoutEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useApp, useUi } from '@/components/app/app-context';
import { MenuLayer, Sheet, SidePanel } from '@/components/menu/menu-panel';
import { getSidePanelWidth } from '@/components/menu/side-panel-width';
import { TabBar } from '@/components/menu/tab-bar';
import { useViewport } from '@/components/stage/use-viewport';
import { useKeyboardHeight } from '@/components/ui';
import { MENU_TABS, type MenuTab } from '@/stores/ui';

import { ColorTab } from './color-tab';
import { ExportTab } from './export-tab';
import { GuideTab } from './guide-tab';
import { KeyboardTab } from './keyboard-tab';
import { MarkersTab } from './markers-tab';
import { OverlaysTab } from './overlays-tab';
import { PresetsTab } from './presets-tab';
import { RemoteTab } from './remote-tab';
import { SettingsTab } from './settings-tab';
import { VideoTab } from './video-tab';

const TAB_SCREENS: Record<MenuTab, ComponentType> = {
  color: ColorTab,
  markers: MarkersTab,
  overlays: OverlaysTab,
  video: VideoTab,
  presets: PresetsTab,
  export: ExportTab,
  remote: RemoteTab,
  keyboard: KeyboardTab,
  guide: GuideTab,
  settings: SettingsTab,
};

const Tabs = createBottomTabNavigator<Record<MenuTab, undefined>>();

/** Unmounts a hidden tab, which would otherwise render on every cue. */
function FocusedScreen({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

/** The store holds the active tab, since commands select tabs too. */
function ActiveTabSync({
  navigation,
}: Pick<BottomTabBarProps, 'navigation'>): null {
  const { ui } = useApp().stores;
  useLayoutEffect(
    () =>
      ui.subscribe(({ activeTab }, previous) => {
        if (activeTab !== previous.activeTab) {
          navigation.navigate(activeTab);
        }
      }),
    [ui, navigation],
  );
  return null;
}

function OpenMenu(): ReactElement {
  const { activeTab } = useApp().stores.ui.getState();
  const keyboardHeight = useKeyboardHeight();
  const isSidePanel = getSidePanelWidth(useViewport()) > 0;
  const Panel = isSidePanel ? SidePanel : Sheet;
  return (
    <MenuLayer>
      <Panel keyboardHeight={keyboardHeight}>
        <Tabs.Navigator
          initialRouteName={activeTab}
          backBehavior="none"
          detachInactiveScreens={false}
          screenOptions={{
            headerShown: false,
            tabBarPosition: isSidePanel ? 'right' : 'bottom',
            sceneStyle: { backgroundColor: 'transparent' },
          }}
          screenLayout={({ children }) => (
            <FocusedScreen>{children}</FocusedScreen>
          )}
          tabBar={({ navigation }) => (
            <>
              <ActiveTabSync navigation={navigation} />
              {(isSidePanel || keyboardHeight === 0) && (
                <TabBar isRail={isSidePanel} />
              )}
            </>
          )}>
          {MENU_TABS.map(tab => (
            <Tabs.Screen key={tab} name={tab} component={TAB_SCREENS[tab]} />
          ))}
        </Tabs.Navigator>
      </Panel>
    </MenuLayer>
  );
}

/** Closing unmounts it at once, so the next frame is a clean Stage. */
export function Menu(): ReactElement | null {
  return useUi(ui => ui.isMenuOpen) ? <OpenMenu /> : null;
}
