import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showOptionsDialog } from '@/commands/dialogs';
import { updatePreferences } from '@/commands/settings';
import { useApp, usePreferences } from '@/components/app/app-context';
import {
  Card,
  PressableRow,
  Row,
  RowValue,
  Section,
  SliderRow,
  SwitchRow,
} from '@/components/ui';
import {
  APPEARANCES,
  HELD_BRIGHTNESS_RANGE,
  ORIENTATIONS,
} from '@/stores/preferences';

interface OptionsRowProps<Id extends string> {
  label: string;
  ids: readonly Id[];
  selectedId: Id;
  getLabel: (id: Id) => string;
  onChange: (id: Id) => void;
}

function OptionsRow<Id extends string>({
  label,
  ids,
  selectedId,
  getLabel,
  onChange,
}: OptionsRowProps<Id>): ReactElement {
  const app = useApp();

  async function chooseOption(): Promise<void> {
    const chosenId = await showOptionsDialog(app, {
      title: label,
      options: ids.map(id => ({
        id,
        label: getLabel(id),
        isSelected: id === selectedId,
      })),
    });
    if (chosenId !== null) {
      onChange(chosenId);
    }
  }

  return (
    <PressableRow
      label={label}
      value={getLabel(selectedId)}
      onPress={chooseOption}
    />
  );
}

export function ScreenSection(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const preferences = usePreferences(state => state);
  return (
    <Section title={t('settings.screen')}>
      <Card>
        <Row label={t('settings.keepAwake')}>
          <RowValue text={t('settings.alwaysOn')} />
        </Row>
        <OptionsRow
          label={t('settings.orientation')}
          ids={ORIENTATIONS}
          selectedId={preferences.orientation}
          getLabel={id => t(`settings.orientations.${id}`)}
          onChange={orientation => updatePreferences(app, { orientation })}
        />
        <OptionsRow
          label={t('settings.appearance')}
          ids={APPEARANCES}
          selectedId={preferences.appearance}
          getLabel={id => t(`settings.appearances.${id}`)}
          onChange={appearance => updatePreferences(app, { appearance })}
        />
        <View>
          <SwitchRow
            label={t('settings.holdBrightness')}
            detail={t('settings.holdBrightnessDetail')}
            isOn={preferences.isBrightnessHeld}
            onChange={isBrightnessHeld =>
              updatePreferences(app, { isBrightnessHeld })
            }
          />
          {preferences.isBrightnessHeld && (
            <SliderRow
              label={t('settings.brightnessLevel')}
              unit="percent"
              value={preferences.heldBrightness}
              range={HELD_BRIGHTNESS_RANGE}
              onChange={heldBrightness =>
                updatePreferences(app, { heldBrightness })
              }
            />
          )}
        </View>
      </Card>
    </Section>
  );
}
