import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { setScript, updateTypedText } from '@/commands/typing';
import { useApp, useSetup } from '@/components/app/app-context';
import {
  Card,
  Notice,
  Section,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { MAX_TYPED_TEXT_LENGTH } from '@/setup/limits';

import { CharacterCount } from './character-count';

export function ScriptSection(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const script = useSetup(setup => setup.typedText.script);
  const isHidden = useSetup(setup => setup.typedText.softKeyboardHidden);
  const hasMultiTap = useSetup(setup => setup.gesture.multiTapCount !== null);
  const count = countGraphemes(script);
  const hasScript = script !== '';
  const isFull = count === MAX_TYPED_TEXT_LENGTH;
  return (
    <Section
      title={t('keyboard.script')}
      accessory={hasScript && <CharacterCount count={count} />}>
      <Card>
        <View className="gap-2 pb-3 pt-4">
          <TextField
            label={t('keyboard.script')}
            placeholder={t('keyboard.scriptPlaceholder')}
            multiline
            textAlignVertical="top"
            value={script}
            onChangeText={text => setScript(app, text)}
            className="max-h-32 min-h-[72px]"
          />
          <Text variant="note" color={isFull ? 'warning' : 'textSecondary'}>
            {t(isFull ? 'keyboard.scriptFull' : 'keyboard.scriptNote')}
          </Text>
        </View>
        <SwitchRow
          label={t('keyboard.hideKeyboard')}
          detail={t(
            hasScript
              ? 'keyboard.hideKeyboardScriptDetail'
              : 'keyboard.hideKeyboardDetail',
          )}
          isOn={isHidden}
          onChange={isOn => updateTypedText(app, { softKeyboardHidden: isOn })}
        />
      </Card>
      {hasScript && isHidden && hasMultiTap && (
        <Notice tone="warning" text={t('keyboard.multiTapWarning')} />
      )}
    </Section>
  );
}
