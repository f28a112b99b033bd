import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { clearTypedText } from '@/commands/typing';
import { useApp, useSetup } from '@/components/app/app-context';
import { Button, Card, Notice, Section, Text } from '@/components/ui';
import { MAX_TYPED_TEXT_LENGTH } from '@/setup/limits';

import { CharacterCount } from './character-count';

const MAX_PREVIEW_LINE_COUNT = 3;

export function TypedTextSection(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const content = useSetup(setup => setup.typedText.content);
  const script = useSetup(setup => setup.typedText.script);
  const count = countGraphemes(content);
  const isEmpty = content === '';
  return (
    <Section
      title={t('keyboard.typedText')}
      accessory={<CharacterCount count={count} />}>
      <Card>
        <Text
          color={isEmpty ? 'textSecondary' : 'text'}
          numberOfLines={MAX_PREVIEW_LINE_COUNT}
          className="my-4">
          {isEmpty ? t('keyboard.empty') : content}
        </Text>
      </Card>
      {script === '' && count === MAX_TYPED_TEXT_LENGTH && (
        <Notice tone="warning" text={t('keyboard.full')} />
      )}
      {script !== '' && content === script && (
        <Notice tone="info" text={t('keyboard.scriptFinished')} />
      )}
      <Button
        label={t('keyboard.clear')}
        icon="backspace-outline"
        isDisabled={isEmpty}
        onPress={() => clearTypedText(app)}
      />
    </Section>
  );
}
