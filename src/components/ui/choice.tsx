import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useInteraction } from './interaction';

interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  className?: string;
  children: ReactNode;
}

/** One option of a radio group, drawn by its children. */
export function Choice({
  label,
  isSelected,
  onSelect,
  className = '',
  children,
}: ChoiceProps): ReactElement {
  const { playTick } = useInteraction();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playTick();
        onSelect();
      }}
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}>
      {children}
    </Pressable>
  );
}

/** A Choice with a ring around it while selected, for grids of tiles. */
export function TileChoice({
  className = '',
  children,
  ...props
}: ChoiceProps): ReactElement {
  const ringClass = props.isSelected
    ? 'border-primaryText'
    : 'border-transparent';
  return (
    <Choice
      {...props}
      className={`rounded-card border-2 p-0.5 ${ringClass} ${className}`}>
      {children}
    </Choice>
  );
}

interface ChoiceGroupProps {
  label: string;
  className?: string;
  children: ReactNode;
}

export function ChoiceGroup({
  label,
  className,
  children,
}: ChoiceGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={className}>
      {children}
    </View>
  );
}
