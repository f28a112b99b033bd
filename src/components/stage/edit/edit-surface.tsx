import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler';

import { changeEditTarget } from '@/commands/edit-mode';
import { useApp, useSetup } from '@/components/app/app-context';
import { findTouchedItem, type StageItem } from '@/setup/edit-geometry';
import type { EditTarget } from '@/stores/ui';

import { useViewport } from '../use-viewport';
import { findTargetAt, getEditScene, storeItem } from './edit-scene';
import { DeleteButton, MarkerHandles } from './marker-controls';
import { SelectionOverlay } from './selection-overlay';
import { DRAG_THRESHOLD, useEditGestures } from './use-edit-gestures';

interface EditSurfaceProps {
  target: EditTarget;
  touchGesture: GestureType;
}

export function EditSurface({
  target,
  touchGesture,
}: EditSurfaceProps): ReactElement {
  const app = useApp();
  const viewport = useViewport();
  const setup = useSetup(state => state);
  const isMarker = target.kind === 'markers';
  const [deleteTargetId, setDeleteTargetId] = useState<string | null>(null);
  const scene = useMemo(
    () => getEditScene(setup, target, viewport),
    [setup, target, viewport],
  );
  const storeReleasedItem = useCallback(
    (item: StageItem) => {
      setDeleteTargetId(null);
      storeItem(app, target, item, scene.bounds, viewport);
    },
    [app, target, scene, viewport],
  );
  const { gestures, guides } = useEditGestures(
    target.kind,
    scene,
    storeReleasedItem,
  );

  const gesture = useMemo(() => {
    const longPress = Gesture.LongPress()
      .withTestId('edit-long-press')
      .runOnJS(true)
      .enabled(isMarker)
      .maxDistance(DRAG_THRESHOLD)
      .onBegin(() => setDeleteTargetId(null))
      .onStart(point => {
        const item = findTouchedItem(scene.items, point);
        if (item) {
          app.services.haptics.playTick();
          setDeleteTargetId(item.id);
        }
      });
    const tap = Gesture.Tap()
      .withTestId('edit-tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(point => {
        const tappedTarget = findTargetAt(setup, point, viewport);
        if (tappedTarget) {
          changeEditTarget(app, tappedTarget);
        }
      });
    return Gesture.Simultaneous(
      ...[...gestures, longPress, tap].map(part =>
        part.simultaneousWithExternalGesture(touchGesture),
      ),
    );
  }, [app, gestures, isMarker, scene, setup, touchGesture, viewport]);

  const deleteTarget = scene.items.find(({ id }) => id === deleteTargetId);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="absolute inset-0">
          {isMarker && (
            <MarkerHandles items={scene.items} onActivate={setDeleteTargetId} />
          )}
        </View>
      </GestureDetector>
      <SelectionOverlay
        bounds={scene.bounds}
        isMarker={isMarker}
        guides={guides}
      />
      {deleteTarget && (
        <DeleteButton item={deleteTarget} bounds={scene.bounds} />
      )}
    </>
  );
}
