import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/config/icons';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', color: 'onPrimary' },
  secondary: { fillClass: 'bg-control', color: 'text' },
  selected: { fillClass: 'bg-primarySoft', color: 'primaryText' },
  danger: { fillClass: 'bg-control', color: 'danger' },
  link: { fillClass: 'bg-transparent', color: 'primaryText' },
  quiet: { fillClass: 'bg-transparent', color: 'textSecondary' },
} as const;

type ButtonVariant = keyof typeof VARIANTS;

interface CommonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Makes the button a toggle, which is highlighted while true. */
  isOn?: boolean;
}

function getToggleProps(
  isOn: boolean | undefined,
): { role: 'button' } | { role: 'switch'; 'aria-checked': boolean } {
  return isOn === undefined
    ? { role: 'button' }
    : { role: 'switch', 'aria-checked': isOn };
}

interface ButtonProps extends CommonProps {
  icon?: IconName;
  size?: 'regular' | 'small';
  /** Looks disabled, yet takes a press so that the app can say why. */
  isUnavailable?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'secondary',
  size = 'regular',
  isDisabled = false,
  isUnavailable = false,
  isOn,
}: ButtonProps): ReactElement {
  const activeVariant = isOn ? 'selected' : variant;
  const { fillClass, color } =
    isDisabled || isUnavailable
      ? { ...VARIANTS.secondary, color: VARIANTS.quiet.color }
      : VARIANTS[activeVariant];
  const sizeClass = size === 'small' ? 'min-h-9 px-3.5' : 'min-h-12 px-4';
  return (
    <Pressable
      {...getToggleProps(isOn)}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink justify-center active:opacity-70">
      <View
        className={`flex-row items-center justify-center gap-2 rounded-full py-1.5 ${sizeClass} ${fillClass}`}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="button" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface IconButtonProps extends CommonProps {
  icon: IconName;
  size?: 'regular' | 'large';
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'secondary',
  size = 'regular',
  isDisabled = false,
  isOn,
}: IconButtonProps): ReactElement {
  const { fillClass, color } = VARIANTS[isOn ? 'selected' : variant];
  const sizeClass = size === 'large' ? 'h-12 w-12' : 'h-9 w-9';
  return (
    <Pressable
      {...getToggleProps(isOn)}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-70">
      <View
        className={`items-center justify-center rounded-full ${sizeClass} ${fillClass} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}>
        <Icon name={icon} color={color} />
      </View>
    </Pressable>
  );
}

/** Buttons side by side. They stack when their labels need the width. */
export function ButtonRow({
  children,
}: {
  children: ReactNode[];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {children.map(
        (child, index) =>
          child && (
            <View key={index} className="min-w-[46%] max-w-full grow">
              {child}
            </View>
          ),
      )}
    </View>
  );
}
