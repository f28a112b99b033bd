import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startEditing } from '@/commands/edit-mode';
import {
  addCornerMarkers,
  addMarker,
  removeCornerMarkers,
  setMarkersHidden,
  updateMarkerSettings,
} from '@/commands/markers';
import { useApp, useSetup } from '@/components/app/app-context';
import { FrameMarkerRows } from '@/components/markers/frame-marker-rows';
import { LayoutRows } from '@/components/markers/layout-rows';
import { MarkerColorRows } from '@/components/markers/marker-color-rows';
import { StylePicker } from '@/components/markers/style-picker';
import { TabPage } from '@/components/menu/tab-page';
import {
  Button,
  ButtonRow,
  Card,
  Notice,
  SegmentedRow,
  SliderRow,
  SwitchRow,
} from '@/components/ui';
import { hasLowMarkerContrast } from '@/setup/color';
import {
  MARKER_SIZE_RANGE,
  MARKER_STROKE_RANGE,
  MAX_MARKER_COUNT,
} from '@/setup/limits';
import { SWIPE_AXES } from '@/setup/schema';

function SizeCard(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const size = useSetup(setup => setup.markerSize);
  const stroke = useSetup(setup => setup.markerStroke);
  return (
    <Card hasDividers={false}>
      <SliderRow
        label={t('markers.size')}
        unit="points"
        value={Math.round(size)}
        range={MARKER_SIZE_RANGE}
        onChange={markerSize => updateMarkerSettings(app, { markerSize })}
      />
      <SliderRow
        label={t('markers.stroke')}
        unit="points"
        value={Math.round(stroke)}
        range={MARKER_STROKE_RANGE}
        onChange={markerStroke => updateMarkerSettings(app, { markerStroke })}
      />
    </Card>
  );
}

export function MarkersTab(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const markers = useSetup(setup => setup.markers);
  const isHidden = useSetup(setup => setup.markersHidden);
  const swipeAxis = useSetup(setup => setup.markerSwipeAxis);
  const hasLowContrast = useSetup(hasLowMarkerContrast);
  return (
    <TabPage counter={`${markers.length}/${MAX_MARKER_COUNT}`}>
      {isHidden && (
        <Notice tone="info" text={t('markers.hiddenNotice')}>
          <Button
            label={t('markers.show')}
            size="small"
            onPress={() => setMarkersHidden(app, false)}
          />
        </Notice>
      )}
      <StylePicker />
      <ButtonRow>
        <Button
          label={t('markers.add')}
          icon="add"
          variant="primary"
          isUnavailable={markers.length === MAX_MARKER_COUNT}
          onPress={() => addMarker(app)}
        />
        <Button
          label={t('markers.edit')}
          icon="move"
          onPress={() => startEditing(app, { kind: 'markers' })}
        />
      </ButtonRow>
      <SizeCard />
      {hasLowContrast && (
        <Notice tone="warning" text={t('markers.lowContrast')} />
      )}
      <Card>
        <MarkerColorRows />
        <SwitchRow
          label={t('markers.corners')}
          isOn={markers.some(marker => marker.isCorner)}
          onChange={isOn =>
            isOn ? addCornerMarkers(app) : removeCornerMarkers(app)
          }
        />
        <LayoutRows />
        <FrameMarkerRows />
      </Card>
      <Card>
        <SwitchRow
          label={t('markers.hide')}
          isOn={isHidden}
          onChange={isOn => setMarkersHidden(app, isOn)}
        />
        <SegmentedRow
          label={t('markers.swipe')}
          detail={t('markers.swipeNote')}
          value={swipeAxis}
          segments={[
            { value: null, label: t('common.off') },
            ...SWIPE_AXES.map(value => ({
              value,
              label: t(`markers.swipeAxes.${value}`),
            })),
          ]}
          onChange={markerSwipeAxis =>
            updateMarkerSettings(app, { markerSwipeAxis })
          }
        />
      </Card>
    </TabPage>
  );
}
