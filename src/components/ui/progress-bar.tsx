import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** 0-1. */
  progress: number;
}

export function ProgressBar({
  label,
  progress,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-track">
      <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
