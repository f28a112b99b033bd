import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateMarkerSettings } from '@/commands/markers';
import { useApp, useSetup } from '@/components/app/app-context';
import { MarkerGraphic } from '@/components/stage/marker-graphic';
import { ChoiceGroup, TileChoice, useThemeColors } from '@/components/ui';
import { MARKER_STYLES } from '@/setup/schema';

const ICON_SIZE = 30;
const DOT_ICON_SIZE = 16;
const ICON_STROKE = 2.5;

export function StylePicker(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const colors = useThemeColors();
  const selectedStyle = useSetup(setup => setup.markerStyle);
  return (
    <ChoiceGroup label={t('markers.style')} className="-mx-1 flex-row">
      {MARKER_STYLES.map(markerStyle => {
        const isSelected = markerStyle === selectedStyle;
        const size = markerStyle === 'dot' ? DOT_ICON_SIZE : ICON_SIZE;
        return (
          <TileChoice
            key={markerStyle}
            label={t(`markers.styles.${markerStyle}`)}
            isSelected={isSelected}
            onSelect={() => updateMarkerSettings(app, { markerStyle })}
            className="flex-1">
            <View className="h-14 items-center justify-center rounded-swatch border border-control bg-card">
              <View style={{ width: size, height: size }}>
                <MarkerGraphic
                  markerStyle={markerStyle}
                  size={size}
                  stroke={ICON_STROKE}
                  color={isSelected ? colors.primaryText : colors.text}
                />
              </View>
            </View>
          </TileChoice>
        );
      })}
    </ChoiceGroup>
  );
}
