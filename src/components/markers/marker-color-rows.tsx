import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  setMarkerColor,
  setMarkerTone,
  toggleMarkersInverted,
} from '@/commands/markers';
import { useApp, useSetup } from '@/components/app/app-context';
import {
  Button,
  ColorDot,
  ColorPicker,
  Divider,
  Row,
  SegmentedRow,
} from '@/components/ui';
import { getMarkerColor } from '@/setup/color';
import { MARKER_TONES } from '@/setup/schema';

function MarkerColorOptions(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const markerColor = useSetup(setup => setup.markerColor);
  const markerTone = useSetup(setup => setup.markerTone);
  return (
    <View>
      <ColorPicker
        label={t('markers.markerColor')}
        color={markerColor}
        onChange={color => setMarkerColor(app, color)}
      />
      <Divider />
      <SegmentedRow
        label={t('markers.tone')}
        detail={t('markers.toneNote')}
        value={markerTone}
        segments={[
          { value: null, label: t('common.off') },
          ...MARKER_TONES.map(value => ({
            value,
            label: t(`markers.tones.${value}`),
          })),
        ]}
        onChange={tone =>
          tone ? setMarkerTone(app, tone) : setMarkerColor(app, markerColor)
        }
      />
    </View>
  );
}

export function MarkerColorRows(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const shownColor = useSetup(getMarkerColor);
  const isInverted = useSetup(setup => setup.markersInverted);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Row label={t('markers.color')}>
        <Button
          label={t('markers.invert')}
          icon="contrast"
          size="small"
          isOn={isInverted}
          onPress={() => toggleMarkersInverted(app)}
        />
        <Pressable
          role="button"
          aria-label={t('markers.markerColor')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mx-2 h-11 w-11 items-center justify-center active:opacity-70">
          <ColorDot color={shownColor} />
        </Pressable>
      </Row>
      {isExpanded && <MarkerColorOptions />}
    </View>
  );
}
