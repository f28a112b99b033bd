import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import type { IconName } from '@/config/icons';
import { getShortEdge, type Size } from '@/setup/stage-geometry';

const BADGE_RATIO = 0.16;
const MIN_BADGE_SIZE = 40;

interface MissingPlaceholderProps {
  icon: IconName;
  size: Size;
}

/** An outline and a badge, which leave the backdrop around them keyable. */
export function MissingPlaceholder({
  icon,
  size,
}: MissingPlaceholderProps): ReactElement {
  const shortEdge = getShortEdge(size);
  const badgeSize = Math.min(
    0.75 * shortEdge,
    Math.max(MIN_BADGE_SIZE, BADGE_RATIO * shortEdge),
  );
  return (
    <View
      testID="missing-media"
      className="absolute inset-0 items-center justify-center rounded-lg border-2 border-dashed border-white">
      <View
        className="items-center justify-center rounded-full bg-black/60"
        style={{ width: badgeSize, height: badgeSize }}>
        <Icon name={icon} size={0.55 * badgeSize} color="onPrimary" />
      </View>
    </View>
  );
}
