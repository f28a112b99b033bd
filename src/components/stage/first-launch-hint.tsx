import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  useApp,
  usePreferences,
  useSetup,
  useUi,
} from '@/components/app/app-context';
import { IconTile, Text } from '@/components/ui';

const VISIBLE_MS = 6000;
const FADE_MS = 400;
const BOTTOM_MARGIN = 24;

function HintCard(): ReactElement {
  const { t } = useTranslation();
  const hasPointer = useApp().services.hardwareInput.hasPointer();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withDelay(
        VISIBLE_MS,
        withTiming(0, { duration: FADE_MS }),
        ReduceMotion.Never,
      ),
    );
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // The Menu has never been open, so the gestures are still the defaults.
  return (
    <Animated.View style={[{ maxWidth: '100%' }, fadeStyle]}>
      <View className="max-w-[420px] flex-row items-center gap-3 rounded-[24px] bg-background p-3.5 pr-5">
        <IconTile name="hand-left-outline" />
        <View className="shrink">
          <Text variant="button">{t('stage.hint.title')}</Text>
          <Text variant="note" color="textSecondary">
            {t(hasPointer ? 'stage.hint.withPointer' : 'stage.hint.touchOnly')}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

export function FirstLaunchHint(): ReactElement | null {
  const bottom = useSafeAreaInsets().bottom + BOTTOM_MARGIN;
  const hasOpenedMenu = usePreferences(state => state.hasOpenedMenu);
  const isLocked = useUi(ui => ui.isLocked);
  const isBlackout = useSetup(setup => setup.blackout);
  const [hasExpired, setHasExpired] = useState(false);
  const isPending = !hasOpenedMenu && !hasExpired;

  useEffect(() => {
    if (isPending) {
      const timer = setTimeout(() => setHasExpired(true), VISIBLE_MS + FADE_MS);
      return () => clearTimeout(timer);
    }
  }, [isPending]);

  return isPending && !isLocked && !isBlackout ? (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom }}>
      <HintCard />
    </View>
  ) : null;
}
