import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateMenuGestures } from '@/commands/settings';
import { showToast } from '@/commands/toasts';
import { useApp, useSetup } from '@/components/app/app-context';
import {
  Card,
  Footnote,
  Section,
  SegmentedRow,
  SwitchRow,
} from '@/components/ui';
import type { GestureConfig } from '@/setup/schema';

const TAP_COUNTS = [2, 3, 4, 5];

export function GestureSection(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const gesture = useSetup(setup => setup.gesture);

  function changeGestures(changes: Partial<GestureConfig>): void {
    if (updateMenuGestures(app, changes) === 'last_gesture') {
      showToast(app, { tone: 'warning', text: t('settings.lastGesture') });
    }
  }

  return (
    <Section title={t('settings.gestures')}>
      <Card>
        <SwitchRow
          label={t('settings.threeFinger')}
          isOn={gesture.threeFinger}
          onChange={threeFinger => changeGestures({ threeFinger })}
        />
        <SwitchRow
          label={t('settings.longPress')}
          isOn={gesture.longPress}
          onChange={longPress => changeGestures({ longPress })}
        />
        <SegmentedRow
          label={t('settings.multiTap')}
          value={gesture.multiTapCount}
          segments={[
            { value: null, label: t('common.off') },
            ...TAP_COUNTS.map(value => ({ value, label: String(value) })),
          ]}
          onChange={multiTapCount => changeGestures({ multiTapCount })}
        />
      </Card>
      <Footnote text={t('settings.cornersNote')} />
    </Section>
  );
}
