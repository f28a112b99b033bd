import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  info: { icon: 'information-circle', color: 'primaryText' },
  warning: { icon: 'warning', color: 'warning' },
  danger: { icon: 'alert-circle', color: 'danger' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  text: string;
  /** The next action, usually one small Button. */
  children?: ReactNode;
}

/** A message that stays for as long as its cause does. */
export function Notice({ tone, text, children }: NoticeProps): ReactElement {
  const { icon, color } = TONES[tone];
  return (
    <View className="flex-row gap-3 rounded-card bg-card px-4 py-3">
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1 items-start gap-1">
        <Text role={tone === 'info' ? undefined : 'alert'} variant="note">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
