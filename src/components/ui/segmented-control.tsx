import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/config/icons';

import { Choice, ChoiceGroup } from './choice';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <ChoiceGroup
      label={label}
      className="flex-row flex-wrap rounded-swatch bg-control">
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Choice
            key={segment.label}
            label={segment.label}
            isSelected={isSelected}
            onSelect={() => onChange(segment.value)}
            className="grow p-[3px]">
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-field px-1.5 py-1 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}>
              {segment.icon && (
                <Icon name={segment.icon} size={16} color={color} />
              )}
              <Text variant="section" color={color}>
                {segment.label}
              </Text>
            </View>
          </Choice>
        );
      })}
    </ChoiceGroup>
  );
}

/** A SegmentedControl under its visible label, as one row of a Card. */
export function SegmentedRow<Value>({
  detail,
  ...props
}: SegmentedControlProps<Value> & { detail?: string }): ReactElement {
  return (
    <View className="pb-3">
      <Row label={props.label} detail={detail} />
      <SegmentedControl {...props} />
    </View>
  );
}
