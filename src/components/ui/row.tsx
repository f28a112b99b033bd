import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/config/icons';
import type { ColorToken } from '@/config/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

const MIN_LABEL_WIDTH = 120;

export interface RowProps {
  label: string;
  labelColor?: ColorToken;
  /** A second line: a string, or your own element. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Lets a wide trailing button drop to its own line before it squeezes the label. */
  canWrap?: boolean;
  /** Trailing controls. */
  children?: ReactNode;
}

export function Row({
  label,
  labelColor = 'text',
  detail,
  leading,
  canWrap = false,
  children,
}: RowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className={`min-h-[52px] flex-row items-center justify-end gap-x-3 py-1 ${canWrap ? 'flex-wrap content-center' : ''}`}>
      {leading}
      <View
        className="flex-1 py-1.5"
        style={{ minWidth: canWrap ? MIN_LABEL_WIDTH * fontScale : 0 }}>
        <Text color={labelColor}>{label}</Text>
        {typeof detail === 'string' ? (
          <Text variant="note" color="textSecondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {children}
    </View>
  );
}

export function RowValue({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="note"
      color="textSecondary"
      className="max-w-[50%] text-right">
      {text}
    </Text>
  );
}

interface PressableRowProps extends RowProps {
  onPress: () => void;
  value?: string;
  /** Set for a row that expands in place. */
  isExpanded?: boolean;
  /** Null for a row that acts at once. */
  trailingIcon?: IconName | null;
}

export function PressableRow({
  onPress,
  value,
  isExpanded,
  trailingIcon = isExpanded ? 'chevron-down' : 'chevron-forward',
  children,
  ...rowProps
}: PressableRowProps): ReactElement {
  const isValueBelow = useHasLargeText();
  return (
    <Pressable
      role="button"
      aria-label={rowProps.label}
      aria-expanded={isExpanded}
      accessibilityHint={value}
      onPress={onPress}
      className="active:opacity-60">
      <Row detail={isValueBelow ? value : undefined} {...rowProps}>
        {value !== undefined && !isValueBelow && <RowValue text={value} />}
        {children}
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} color="textSecondary" />
        )}
      </Row>
    </Pressable>
  );
}
