import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setBackdropColor } from '@/commands/backdrop';
import { useApp } from '@/components/app/app-context';
import { ChoiceGroup, TileChoice } from '@/components/ui';
import { formatHexColor, getContrastColor } from '@/setup/color';
import { SWATCHES, type Swatch } from '@/setup/swatches';

interface SwatchTileProps {
  swatch: Swatch;
  isSelected: boolean;
}

const SwatchTile = memo(function SwatchTile({
  swatch,
  isSelected,
}: SwatchTileProps): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const color = formatHexColor(swatch);
  return (
    <TileChoice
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
});

export function SwatchGrid({
  selectedSwatch,
}: {
  selectedSwatch: Swatch | undefined;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceGroup label={t('color.quickColors')} className="flex-row flex-wrap">
      {SWATCHES.map(swatch => (
        <SwatchTile
          key={swatch.id}
          swatch={swatch}
          isSelected={swatch === selectedSwatch}
        />
      ))}
    </ChoiceGroup>
  );
}
