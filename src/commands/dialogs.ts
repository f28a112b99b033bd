/**
 * Each dialog resolves to its answer, or to null when it is dismissed. Dialogs
 * queue, and one requested with the Menu closed waits until the Menu opens.
 */
import { createId } from '@/setup/id';
import type {
  ActionsDialog,
  DialogContent,
  OptionsDialog,
  PromptDialog,
} from '@/stores/dialog';

import type { AppInstance } from './app-instance';

function requestDialog(
  app: AppInstance,
  content: DialogContent,
): Promise<string | null> {
  return new Promise(resolve => {
    app.stores.ui.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { id: createId(), content, resolve }],
    }));
  });
}

export async function showActionsDialog<Id extends string>(
  app: AppInstance,
  dialog: ActionsDialog<Id>,
): Promise<Id | null> {
  const answer = await requestDialog(app, { kind: 'actions', ...dialog });
  return dialog.actions.find(({ id }) => id === answer)?.id ?? null;
}

export async function showOptionsDialog<Id extends string>(
  app: AppInstance,
  dialog: OptionsDialog<Id>,
): Promise<Id | null> {
  const answer = await requestDialog(app, { kind: 'options', ...dialog });
  return dialog.options.find(({ id }) => id === answer)?.id ?? null;
}

export function showPromptDialog(
  app: AppInstance,
  dialog: PromptDialog,
): Promise<string | null> {
  return requestDialog(app, { kind: 'prompt', ...dialog });
}

export function answerDialog(app: AppInstance, answer: string | null): void {
  const [dialog, ...dialogs] = app.stores.ui.getState().dialogs;
  app.stores.ui.setState({ dialogs });
  dialog?.resolve(answer);
}

export function dismissDialogs(app: AppInstance): void {
  const { dialogs } = app.stores.ui.getState();
  app.stores.ui.setState({ dialogs: [] });
  dialogs.forEach(dialog => dialog.resolve(null));
}
