import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface CardProps {
  children: ReactNode;
  hasDividers?: boolean;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-control" />;
}

/** A group of rows. */
export function Card({
  children,
  hasDividers = true,
}: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card bg-card px-4">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {hasDividers && index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** Sits opposite the title: a count or a small link button. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  accessory,
  children,
}: SectionProps): ReactElement {
  return (
    <View>
      <View className="min-h-8 flex-row items-center justify-between gap-3 px-1">
        <Text
          role="heading"
          variant="section"
          color="textSecondary"
          className="flex-1">
          {title}
        </Text>
        <View className="max-w-[65%]">{accessory}</View>
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}

/** A centered line of help under a group of controls. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="note" color="textSecondary" className="px-2 text-center">
      {text}
    </Text>
  );
}
