import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { answerDialog } from '@/commands/dialogs';
import { Button, DialogFrame } from '@/components/ui';

import { useApp, useUi } from './app-context';
import { ActionsBody, OptionsBody, PromptBody } from './dialog-bodies';

/** Drawn in the view tree: a native modal neither rotates nor gets our keys. */
export function DialogHost(): ReactElement | null {
  const app = useApp();
  const { t } = useTranslation();
  const request = useUi(ui => (ui.isMenuOpen ? ui.dialogs[0] : undefined));
  if (!request) {
    return null;
  }

  const dialog = request.content;
  const onAnswer = (answer: string | null): void => answerDialog(app, answer);
  const isMessageOnly = dialog.kind === 'actions' && !dialog.actions.length;
  return (
    <DialogFrame
      key={request.id}
      title={dialog.title}
      message={dialog.message}
      icon={dialog.icon}
      // A stray tap outside must not discard typed text.
      onPressOutside={
        dialog.kind === 'prompt' ? undefined : () => onAnswer(null)
      }>
      {dialog.kind === 'actions' && (
        <ActionsBody dialog={dialog} onAnswer={onAnswer} />
      )}
      {dialog.kind === 'options' && (
        <OptionsBody dialog={dialog} onAnswer={onAnswer} />
      )}
      {dialog.kind === 'prompt' && (
        <PromptBody dialog={dialog} onAnswer={onAnswer} />
      )}
      <Button
        label={t(isMessageOnly ? 'common.ok' : 'common.cancel')}
        variant={isMessageOnly ? 'primary' : 'quiet'}
        onPress={() => onAnswer(null)}
      />
    </DialogFrame>
  );
}
