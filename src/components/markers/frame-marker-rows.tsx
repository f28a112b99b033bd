import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateFrameMarker } from '@/commands/markers';
import { useApp, useSetup } from '@/components/app/app-context';
import { SliderRow, SwitchRow } from '@/components/ui';
import { FRAME_INSET_RANGE } from '@/setup/limits';

const EDGES = ['insetTop', 'insetRight', 'insetBottom', 'insetLeft'] as const;
const PERCENT_INSET_RANGE = { min: 0, max: FRAME_INSET_RANGE.max * 100 };

export function FrameMarkerRows(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const frame = useSetup(setup => setup.frame);
  return (
    <View>
      <SwitchRow
        label={t('markers.frame')}
        isOn={frame.enabled}
        onChange={enabled => updateFrameMarker(app, { enabled })}
      />
      {frame.enabled &&
        EDGES.map(edge => (
          <SliderRow
            key={edge}
            label={t(`markers.insets.${edge}`)}
            unit="percent"
            value={Math.round(frame[edge] * 100)}
            range={PERCENT_INSET_RANGE}
            onChange={percent =>
              updateFrameMarker(app, { [edge]: percent / 100 })
            }
          />
        ))}
    </View>
  );
}
