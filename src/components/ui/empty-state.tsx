import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/config/icons';

import { IconTile } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  text: string;
  detail?: string;
  /** The next actions. */
  children?: ReactNode;
}

/** Fills the free height of its parent and centers its content there. */
export function EmptyState({
  icon,
  text,
  detail,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-4">
      <IconTile name={icon} size="large" />
      <View className="gap-1">
        <Text className="text-center">{text}</Text>
        {detail !== undefined && (
          <Text variant="note" color="textSecondary" className="text-center">
            {detail}
          </Text>
        )}
      </View>
      <View className="items-center gap-1">{children}</View>
    </View>
  );
}
