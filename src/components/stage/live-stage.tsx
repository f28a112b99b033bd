import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { openMenu } from '@/commands/menu';
import { useApp, useSetup, useUi } from '@/components/app/app-context';
import type { StageItem } from '@/setup/edit-geometry';
import type { Viewport } from '@/setup/stage-geometry';

import { EditSurface } from './edit/edit-surface';
import { LiveFrame } from './live-frame';
import { StageLayers } from './stage-layers';
import { StageMotionContext } from './stage-motion';
import { SwipeSurface } from './swipe-surface';
import { useTouchGesture } from './use-touch-gesture';
import { useViewport } from './use-viewport';

function LiveLayers({ viewport }: { viewport: Viewport }): ReactElement {
  const { Surface } = useApp().services.videoPlayer;
  const setup = useSetup(state => state);
  const videoElement = useMemo(() => <Surface />, [Surface]);
  return (
    <StageLayers
      testID="stage"
      setup={setup}
      viewport={viewport}
      videoElement={videoElement}
      Frame={LiveFrame}
    />
  );
}

/** The Stage as a screen reader sees it. */
function AccessibleStage(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stage.label')}
      accessibilityActions={[
        { name: 'activate' },
        { name: 'openMenu', label: t('stage.openMenu') },
      ]}
      onAccessibilityAction={() => openMenu(app)}
      onAccessibilityTap={() => openMenu(app)}
      className="absolute inset-0"
    />
  );
}

function GestureSurface({
  touchGesture,
}: {
  touchGesture: GestureType;
}): ReactElement | null {
  const editTarget = useUi(ui => ui.editTarget);
  const axis = useSetup(setup => setup.markerSwipeAxis);
  if (editTarget) {
    return <EditSurface target={editTarget} touchGesture={touchGesture} />;
  }
  return axis && <SwipeSurface axis={axis} touchGesture={touchGesture} />;
}

/** The layers of the live setup, and the touches on them. */
export function LiveStage(): ReactElement {
  const viewport = useViewport();
  const selection = useSharedValue<StageItem | null>(null);
  const swipeOffset = useSharedValue({ x: 0, y: 0 });
  const motion = useMemo(
    () => ({ selection, swipeOffset }),
    [selection, swipeOffset],
  );
  const touchGesture = useTouchGesture(viewport, swipeOffset);
  return (
    <StageMotionContext value={motion}>
      <GestureDetector gesture={touchGesture}>
        <View collapsable={false} className="absolute inset-0">
          <LiveLayers viewport={viewport} />
          <AccessibleStage />
          <GestureSurface touchGesture={touchGesture} />
        </View>
      </GestureDetector>
    </StageMotionContext>
  );
}
