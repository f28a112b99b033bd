import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setBackdropColor } from '@/commands/backdrop';
import { useApp } from '@/components/app/app-context';
import { ChoiceGroup, TileChoice } from '@/components/ui';
import { formatHexColor, getContrastColor } from '@/setup/color';
import { SWATCHES, type Swatch } from '@/setup/swatches';

interface SwatchGridProps {
  selectedSwatch: Swatch | undefined;
}

export const SwatchGrid = memo(function SwatchGrid({
  selectedSwatch,
}: SwatchGridProps): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  return (
    <ChoiceGroup label={t('color.quickColors')} className="flex-row flex-wrap">
      {SWATCHES.map(swatch => {
        const color = formatHexColor(swatch);
        const isSelected = swatch === selectedSwatch;
        return (
          <TileChoice
            key={swatch.id}
            label={t(`color.swatches.${swatch.id}`)}
            isSelected={isSelected}
            onSelect={() => setBackdropColor(app, swatch)}
            // Just under a fifth, or rounding could wrap the fifth column.
            className="w-[19.9%]">
            <View
              className="h-11 items-center justify-center rounded-swatch border border-white/10"
              style={{ backgroundColor: color }}>
              {isSelected && (
                <Ionicons
                  aria-hidden
                  name="checkmark"
                  size={20}
                  color={getContrastColor(color)}
                />
              )}
            </View>
          </TileChoice>
        );
      })}
    </ChoiceGroup>
  );
});
