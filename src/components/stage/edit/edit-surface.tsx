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
import { DeleteOffer, MarkerHandles } from './marker-controls';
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
  const [offerId, setOfferId] = useState<string | null>(null);
  const scene = useMemo(
    () => getEditScene(setup, target, viewport),
    [setup, target, viewport],
  );
  const storeReleasedItem = useCallback(
    (item: StageItem) => {
      setOfferId(null);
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
      .onBegin(() => setOfferId(null))
      .onStart(point => {
        const item = findTouchedItem(scene.items, point);
        if (item) {
          app.services.haptics.playTick();
          setOfferId(item.id);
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

  const offerItem = scene.items.find(({ id }) => id === offerId);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="absolute inset-0">
          {isMarker && (
            <MarkerHandles items={scene.items} onActivate={setOfferId} />
          )}
        </View>
      </GestureDetector>
      <SelectionOverlay
        bounds={scene.bounds}
        isMarker={isMarker}
        guides={guides}
      />
      {offerItem && <DeleteOffer item={offerItem} bounds={scene.bounds} />}
    </>
  );
}
