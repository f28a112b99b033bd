import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSetup, useUi } from '@/components/app/app-context';
import { wrapCoordinate } from '@/setup/stage-geometry';
import type { EditTarget } from '@/stores/ui';

import { getBoxStyle, StaticFrame, type ItemFrameProps } from './item-frame';
import { useStageMotion } from './stage-motion';
import { useViewport } from './use-viewport';

function EditableFrame({
  kind,
  id,
  box,
  children,
}: ItemFrameProps): ReactElement {
  const { selection } = useStageMotion();
  // The position is wholly in the transform, so storing it moves nothing.
  const animatedStyle = useAnimatedStyle(() => {
    const selected = selection.get();
    const shownBox = selected?.id === id ? selected.box : box;
    return {
      transform: [
        { translateX: shownBox.centerX },
        { translateY: shownBox.centerY },
        { rotate: `${shownBox.rotation}deg` },
        { scale: shownBox.width / box.width },
      ],
    };
  });
  return (
    <Animated.View
      testID={kind}
      style={[getBoxStyle({ ...box, centerX: 0, centerY: 0 }), animatedStyle]}>
      {children}
    </Animated.View>
  );
}

function SwipedFrame({ kind, box, children }: ItemFrameProps): ReactElement {
  const { swipeOffset } = useStageMotion();
  const { width, height } = useViewport();
  const animatedStyle = useAnimatedStyle(() => {
    const offset = swipeOffset.get();
    const x = wrapCoordinate(box.centerX + offset.x, box.width, width);
    const y = wrapCoordinate(box.centerY + offset.y, box.height, height);
    return {
      transform: [
        { translateX: x - box.centerX },
        { translateY: y - box.centerY },
      ],
    };
  });
  return (
    <Animated.View testID={kind} style={[getBoxStyle(box), animatedStyle]}>
      {children}
    </Animated.View>
  );
}

function isEditTarget(
  { kind, id }: ItemFrameProps,
  target: EditTarget | null,
): boolean {
  if (target?.kind === 'markers') {
    return kind === 'marker' || kind === 'cornerMarker';
  }
  return target?.kind === 'overlay' ? target.id === id : target?.kind === kind;
}

/** Animates only the items that can move now; the rest cost nothing a frame. */
export function LiveFrame(props: ItemFrameProps): ReactElement {
  const isEditable = useUi(ui => isEditTarget(props, ui.editTarget));
  const isSwiped = useSetup(
    setup => props.kind === 'marker' && setup.markerSwipeAxis !== null,
  );
  if (isEditable) {
    return <EditableFrame {...props} />;
  }
  return isSwiped ? <SwipedFrame {...props} /> : <StaticFrame {...props} />;
}
