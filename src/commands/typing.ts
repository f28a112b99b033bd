import type { Setup, TypedText } from '@/setup/schema';
import { applyTextEdit, truncateText, type TextEdit } from '@/setup/typed-text';

import type { AppInstance } from './app-instance';

function getTypedText(app: AppInstance): TypedText {
  return app.stores.setup.getState().typedText;
}

export function isTypingActive(setup: Setup, isMenuOpen: boolean): boolean {
  return setup.typedText.enabled && !setup.blackout && !isMenuOpen;
}

function acceptsKeys({ stores: { setup, ui } }: AppInstance): boolean {
  return isTypingActive(setup.getState(), ui.getState().isMenuOpen);
}

export function updateTypedText(
  app: AppInstance,
  changes: Partial<TypedText>,
): void {
  app.stores.setup.setState({
    typedText: { ...getTypedText(app), ...changes },
  });
}

function setContent(app: AppInstance, content: string): void {
  if (content !== getTypedText(app).content) {
    updateTypedText(app, { content });
  }
}

export function editTypedText(app: AppInstance, edit: TextEdit): void {
  if (acceptsKeys(app)) {
    setContent(app, applyTextEdit(getTypedText(app), edit));
  }
}

export function typeText(app: AppInstance, text: string): void {
  editTypedText(app, { deletedCount: 0, insertedText: text });
}

export function clearTypedText(app: AppInstance): void {
  setContent(app, '');
}

/** Typed text that the new script does not begin with is cleared. */
export function setScript(app: AppInstance, text: string): void {
  const script = truncateText(text);
  const { content } = getTypedText(app);
  const keepsContent = script === '' || script.startsWith(content);
  updateTypedText(app, { script, content: keepsContent ? content : '' });
}

/** A tap is a key of the script when no soft keyboard is there to press. */
export function handleTypingTap(app: AppInstance): void {
  const { script, softKeyboardHidden } = getTypedText(app);
  if (softKeyboardHidden && script !== '') {
    typeText(app, ' ');
  } else if (!softKeyboardHidden && acceptsKeys(app)) {
    app.stores.ui.setState(({ keyboardRequestCount }) => ({
      keyboardRequestCount: keyboardRequestCount + 1,
    }));
  }
}
