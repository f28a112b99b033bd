import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { ItemBox } from '@/setup/stage-geometry';

export const VIDEO_ITEM_ID = 'video';

export interface ItemFrameProps {
  kind: 'marker' | 'cornerMarker' | 'overlay' | 'video';
  id: string;
  box: ItemBox;
  /** Fills the frame. */
  children: ReactNode;
}

/** Positions one movable item. The live Stage supplies frames that animate. */
export type ItemFrame = ComponentType<ItemFrameProps>;

export function getBoxStyle(box: ItemBox): ViewStyle {
  return {
    position: 'absolute',
    left: box.centerX - box.width / 2,
    top: box.centerY - box.height / 2,
    width: box.width,
    height: box.height,
  };
}

export function StaticFrame({
  kind,
  box,
  children,
}: ItemFrameProps): ReactElement {
  return (
    <View
      testID={kind}
      style={[
        getBoxStyle(box),
        { transform: [{ rotate: `${box.rotation}deg` }] },
      ]}>
      {children}
    </View>
  );
}
