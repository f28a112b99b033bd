import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/config/icons';
import type { ColorToken } from '@/config/tokens';

import { useThemeColors } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

const TILE_SIZES = {
  small: { className: 'h-10 w-10 rounded-swatch', iconSize: 20 },
  medium: { className: 'h-12 w-12 rounded-swatch', iconSize: 22 },
  large: { className: 'h-[72px] w-[72px] rounded-[24px]', iconSize: 32 },
};

interface IconTileProps {
  name: IconName;
  size?: keyof typeof TILE_SIZES;
  tone?: 'primary' | 'warning';
}

export function IconTile({
  name,
  size = 'small',
  tone = 'primary',
}: IconTileProps): ReactElement {
  const { className, iconSize } = TILE_SIZES[size];
  const isPrimary = tone === 'primary';
  return (
    <View
      className={`items-center justify-center ${className} ${isPrimary ? 'bg-primarySoft' : 'bg-control'}`}>
      <Icon
        name={name}
        size={iconSize}
        color={isPrimary ? 'primaryText' : 'warning'}
      />
    </View>
  );
}
