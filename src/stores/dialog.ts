import type { IconName } from '@/config/icons';

export interface DialogButton<Id extends string> {
  id: Id;
  label: string;
  variant: 'primary' | 'secondary' | 'danger';
}

export interface DialogOption<Id extends string> {
  id: Id;
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
}

interface DialogText {
  title: string;
  message?: string;
  icon?: IconName;
}

/** Buttons, then a dismiss button: Cancel, or OK when there is no action. */
export interface ActionsDialog<Id extends string> extends DialogText {
  actions: DialogButton<Id>[];
}

export interface OptionsDialog<Id extends string> extends DialogText {
  options: DialogOption<Id>[];
}

export interface PromptDialog extends DialogText {
  fieldLabel: string;
  initialText: string;
  confirmLabel: string;
  /** Returns the message to show, or null when `text` is valid. */
  validate: (text: string) => string | null;
}

export type DialogContent =
  | ({ kind: 'actions' } & ActionsDialog<string>)
  | ({ kind: 'options' } & OptionsDialog<string>)
  | ({ kind: 'prompt' } & PromptDialog);

export interface DialogRequest {
  id: string;
  content: DialogContent;
  /** Takes the chosen id or the typed text, or null when dismissed. */
  resolve: (answer: string | null) => void;
}
