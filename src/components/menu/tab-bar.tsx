import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectTab } from '@/commands/menu';
import { useApp, useUi } from '@/components/app/app-context';
import { Icon, Text, useInteraction } from '@/components/ui';
import { MENU_TABS, type MenuTab } from '@/stores/ui';

import { TAB_ICONS } from './tab-icons';

const MIN_TAB_WIDTH = 64;
const MIN_TAB_HEIGHT = 56;
const LABEL_PADDING = 8;
/** Tab bars keep their size under large text, as the platforms' own do. */
const MAX_LABEL_SCALE = 1.3;

/** Fits whole tabs and one half, so that a cut tab shows there are more. */
function getTabLength(barLength: number, minTabLength: number): number {
  if (barLength >= minTabLength * MENU_TABS.length) {
    return minTabLength;
  }
  const wholeTabCount = Math.floor(barLength / minTabLength - 0.5);
  return Math.max(minTabLength, barLength / (wholeTabCount + 0.5));
}

/** Brings the active tab near the middle, and cuts a tab in half at one edge. */
function getScrollOffset(
  activeIndex: number,
  tabLength: number,
  barLength: number,
): number {
  const firstIndex = Math.floor(activeIndex + 0.5 - barLength / tabLength / 2);
  const isInSecondHalf = activeIndex >= MENU_TABS.length / 2;
  return Math.max(0, firstIndex + (isInSecondHalf ? 0.5 : 0)) * tabLength;
}

interface TabButtonProps {
  tab: MenuTab;
  minWidth: number;
  minHeight: number;
  onLabelWidth: (width: number) => void;
}

function TabButton({
  tab,
  minWidth,
  minHeight,
  onLabelWidth,
}: TabButtonProps): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const { playTick } = useInteraction();
  const isActive = useUi(ui => ui.activeTab === tab);
  const label = t(`menu.tabs.${tab}`);
  const color = isActive ? 'primaryText' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={() => {
        playTick();
        selectTab(app, tab);
      }}
      className="items-center justify-center gap-0.5 active:opacity-70"
      style={{ minWidth, minHeight }}>
      <View
        className={`h-[30px] w-[52px] items-center justify-center rounded-full ${isActive ? 'bg-primarySoft' : 'bg-transparent'}`}>
        <Icon
          name={isActive ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
          color={color}
        />
      </View>
      <Text
        variant="tab"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        onLayout={event => onLabelWidth(event.nativeEvent.layout.width)}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A strip under the sheet, or a rail beside the side panel. */
export function TabBar({ isRail }: { isRail: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const activeIndex = useUi(ui => MENU_TABS.indexOf(ui.activeTab));
  const scrollRef = useRef<ScrollView>(null);
  const [barLength, setBarLength] = useState(0);
  const [labelWidth, setLabelWidth] = useState(0);
  const minWidth = Math.max(MIN_TAB_WIDTH, labelWidth + LABEL_PADDING);
  const tabLength = getTabLength(barLength, isRail ? MIN_TAB_HEIGHT : minWidth);
  const offset = getScrollOffset(activeIndex, tabLength, barLength);

  function revealActiveTab(animated: boolean): void {
    scrollRef.current?.scrollTo({ [isRail ? 'y' : 'x']: offset, animated });
  }
  const revealOnSelect = useEffectEvent(() => revealActiveTab(true));
  useEffect(() => revealOnSelect(), [activeIndex]);

  return (
    <View
      className={`border-control ${isRail ? 'border-l' : 'border-t'}`}
      style={
        isRail
          ? { paddingTop: insets.top, paddingRight: insets.right }
          : { paddingBottom: insets.bottom }
      }>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal={!isRail}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={
          isRail ? { paddingTop: 6, paddingBottom: insets.bottom } : undefined
        }
        onLayout={({ nativeEvent: { layout } }) =>
          setBarLength(isRail ? layout.height : layout.width)
        }
        onContentSizeChange={() => revealActiveTab(false)}>
        {MENU_TABS.map(tab => (
          <TabButton
            key={tab}
            tab={tab}
            minWidth={isRail ? minWidth + LABEL_PADDING : tabLength}
            minHeight={isRail ? tabLength : MIN_TAB_HEIGHT + 4}
            onLabelWidth={width => setLabelWidth(max => Math.max(max, width))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
