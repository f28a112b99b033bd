import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  setBackdropColor,
  setBlackout,
  setBrightness,
} from '@/commands/backdrop';
import { useApp, useSetup } from '@/components/app/app-context';
import { SwatchGrid } from '@/components/color/swatch-grid';
import { TabPage } from '@/components/menu/tab-page';
import {
  Card,
  HexRow,
  RgbSliders,
  Section,
  SliderRow,
  SwitchRow,
} from '@/components/ui';
import { BLACKOUT_COLOR, formatHexColor, scaleColor } from '@/setup/color';
import { PERCENT_RANGE } from '@/setup/limits';
import { findSwatch } from '@/setup/swatches';

export function ColorTab(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const color = useSetup(setup => setup.bgColor);
  const brightness = useSetup(setup => setup.brightness);
  const isBlackout = useSetup(setup => setup.blackout);
  const swatch = findSwatch(color);
  const backdropColor = scaleColor(color, brightness);
  return (
    <TabPage>
      <Card>
        <HexRow
          label={swatch ? t(`color.swatches.${swatch.id}`) : t('color.custom')}
          detail={
            brightness < PERCENT_RANGE.max
              ? t('color.onStage', { color: backdropColor })
              : undefined
          }
          leading={
            <View
              className="h-8 w-8 rounded-field border border-track"
              style={{ backgroundColor: backdropColor }}
            />
          }
          color={color}
          onChange={nextColor => setBackdropColor(app, nextColor)}
        />
        <SwitchRow
          label={t('menu.blackout')}
          detail={isBlackout ? t('color.blackoutOn') : undefined}
          isOn={isBlackout}
          onChange={isOn => setBlackout(app, isOn)}
        />
      </Card>
      <Card hasDividers={false}>
        <RgbSliders
          color={color}
          onChange={nextColor => setBackdropColor(app, nextColor)}
        />
        <SliderRow
          label={t('color.brightness')}
          unit="percent"
          value={brightness}
          range={PERCENT_RANGE}
          gradient={[BLACKOUT_COLOR, formatHexColor(color)]}
          onChange={value => setBrightness(app, value)}
        />
      </Card>
      <Section title={t('color.quickColors')}>
        <SwatchGrid selectedSwatch={swatch} />
      </Section>
    </TabPage>
  );
}
