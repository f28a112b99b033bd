import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateTypedText } from '@/commands/typing';
import { useApp, useSetup } from '@/components/app/app-context';
import { ScriptSection } from '@/components/keyboard/script-section';
import { TypedTextSection } from '@/components/keyboard/typed-text-section';
import { TabPage } from '@/components/menu/tab-page';
import {
  Card,
  ColorDot,
  ColorPicker,
  Footnote,
  PressableRow,
  SliderRow,
  SwitchRow,
} from '@/components/ui';
import { FONT_SIZE_RANGE } from '@/setup/limits';

export function KeyboardTab(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const isEnabled = useSetup(setup => setup.typedText.enabled);
  const fontSize = useSetup(setup => setup.typedText.fontSize);
  const color = useSetup(setup => setup.typedText.color);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <TabPage>
      <Card>
        <SwitchRow
          label={t('keyboard.enabled')}
          detail={t('keyboard.enabledDetail')}
          isOn={isEnabled}
          onChange={enabled => updateTypedText(app, { enabled })}
        />
      </Card>
      {isEnabled && <Footnote text={t('keyboard.startNote')} />}
      <Card hasDividers={false}>
        <SliderRow
          label={t('keyboard.fontSize')}
          unit="points"
          value={fontSize}
          range={FONT_SIZE_RANGE}
          onChange={value => updateTypedText(app, { fontSize: value })}
        />
        <PressableRow
          label={t('keyboard.textColor')}
          isExpanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}>
          <ColorDot color={color} />
        </PressableRow>
        {isPickerOpen && (
          <ColorPicker
            label={t('keyboard.textColor')}
            color={color}
            onChange={value => updateTypedText(app, { color: value })}
          />
        )}
      </Card>
      <TypedTextSection />
      <ScriptSection />
    </TabPage>
  );
}
