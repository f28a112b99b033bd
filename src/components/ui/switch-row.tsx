import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/config/tokens';

import { useInteraction } from './interaction';
import { Row, type RowProps } from './row';

const THUMB_TRAVEL = 20;

function SwitchGraphic({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View
      className={`h-[30px] w-[50px] rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-track'}`}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { playTick } = useInteraction();
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      onPress={() => {
        playTick();
        onChange(!isOn);
      }}
      className="active:opacity-70">
      <Row {...rowProps}>
        <SwitchGraphic isOn={isOn} />
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: 'white',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
});
