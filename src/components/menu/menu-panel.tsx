import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { closeMenu } from '@/commands/menu';
import { useApp, useUi } from '@/components/app/app-context';
import { useViewport } from '@/components/stage/use-viewport';
import { useIsSliderHeld } from '@/components/ui';
import { MOTION_DURATION_MS } from '@/config/tokens';

import { getSidePanelWidth } from './side-panel-width';

const TIMING = { duration: MOTION_DURATION_MS };

/** The share of the Stage that stays visible above the sheet. */
const PREVIEW_RATIO = 0.265;
const EXPANDED_MARGIN = 12;
const CLOSE_DISTANCE = 110;
/** A released sheet travels on at its velocity for this many seconds. */
const FLING_SECONDS = 0.12;
const DRAG_THRESHOLD = 8;

const PANEL_SLIDE_DISTANCE = 48;

/** The gesture that the header attaches. Null in the side panel. */
export const SheetDragContext = createContext<GestureType | null>(null);

interface PanelProps {
  keyboardHeight: number;
  children: ReactNode;
}

function useSliderFadeStyle(): AnimatedStyle<ViewStyle> {
  const isSliderHeld = useIsSliderHeld();
  return useAnimatedStyle(() => ({
    opacity: withTiming(isSliderHeld ? 0 : 1, TIMING),
  }));
}

/** The Menu on a portrait phone. Its header drags it up, down or away. */
export function Sheet({ keyboardHeight, children }: PanelProps): ReactElement {
  const app = useApp();
  const { height, insets } = useViewport();
  const isGuideActive = useUi(ui => ui.activeTab === 'guide');
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedTop = insets.top + EXPANDED_MARGIN;
  const collapsedTop = height * PREVIEW_RATIO;
  const mustExpand = isGuideActive || keyboardHeight > 0;
  const targetTop = isExpanded || mustExpand ? expandedTop : collapsedTop;
  const top = useSharedValue(height);
  const fadeStyle = useSliderFadeStyle();

  useEffect(() => top.set(withTiming(targetTop, TIMING)), [top, targetTop]);

  const drag = useMemo(() => {
    function settleSheet(projectedTop: number): void {
      if (projectedTop > collapsedTop + CLOSE_DISTANCE) {
        closeMenu(app);
        return;
      }
      const isNearerTop = projectedTop < (expandedTop + collapsedTop) / 2;
      setIsExpanded(isNearerTop);
      top.set(
        withTiming(
          isNearerTop || mustExpand ? expandedTop : collapsedTop,
          TIMING,
        ),
      );
    }
    return Gesture.Pan()
      .withTestId('sheet-drag')
      .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onChange(({ changeY }) => {
        top.set(Math.max(expandedTop, top.get() + changeY));
      })
      .onEnd(({ velocityY }) => {
        scheduleOnRN(settleSheet, top.get() + velocityY * FLING_SECONDS);
      });
  }, [app, top, expandedTop, collapsedTop, mustExpand]);

  // Below its collapsed height the sheet slides, and no longer shrinks.
  const positionStyle = useAnimatedStyle(() => ({
    top: Math.min(top.get(), collapsedTop),
    transform: [{ translateY: Math.max(0, top.get() - collapsedTop) }],
  }));

  return (
    <Animated.View style={[styles.sheet, positionStyle, fadeStyle]}>
      <View
        testID="menu-surface"
        className="flex-1 overflow-hidden rounded-t-sheet bg-background"
        style={{ paddingBottom: keyboardHeight }}>
        <SheetDragContext value={drag}>{children}</SheetDragContext>
      </View>
    </Animated.View>
  );
}

/** The Menu in landscape and on tablets. */
export function SidePanel({
  keyboardHeight,
  children,
}: PanelProps): ReactElement {
  const panelWidth = getSidePanelWidth(useViewport());
  const fadeStyle = useSliderFadeStyle();
  const offset = useSharedValue(PANEL_SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <Animated.View
      style={[styles.panel, { width: panelWidth }, slideStyle, fadeStyle]}>
      <View
        testID="menu-surface"
        className="flex-1 overflow-hidden rounded-l-sheet bg-background"
        style={{ paddingBottom: keyboardHeight }}>
        {children}
      </View>
    </Animated.View>
  );
}

/** Edit mode moves the Menu off screen, where it keeps its scroll position. */
export function MenuLayer({ children }: { children: ReactNode }): ReactElement {
  const isEditing = useUi(ui => ui.editTarget !== null);
  const hasDialog = useUi(ui => ui.dialogs.length > 0);
  return (
    <View
      testID="menu"
      aria-hidden={isEditing || hasDialog}
      className={`absolute top-0 h-full w-full ${isEditing ? 'left-full' : 'left-0'}`}
      style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  layer: { pointerEvents: 'box-none' },
});
