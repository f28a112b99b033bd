import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { editTypedText, isTypingActive } from '@/commands/typing';
import { useApp, useSetup, useUi } from '@/components/app/app-context';

import { createInputBuffer, getBufferEdit } from './input-buffer';

function FocusedInput({
  hasSoftKeyboard,
}: {
  hasSoftKeyboard: boolean;
}): ReactElement {
  const app = useApp();
  const { setup, ui } = app.stores;
  const inputRef = useRef<TextInput>(null);
  const [buffer, setBuffer] = useState(() =>
    createInputBuffer(setup.getState().typedText.content),
  );
  // Several changes can arrive before the next render.
  const latestTextRef = useRef(buffer.text);

  useEffect(
    () =>
      setup.subscribe(({ typedText }, previous) => {
        // Ends a composition that would carry the last take into the next.
        if (typedText.content === '' && previous.typedText.content !== '') {
          const emptyBuffer = createInputBuffer('');
          latestTextRef.current = emptyBuffer.text;
          setBuffer(emptyBuffer);
        }
      }),
    [setup],
  );

  useEffect(
    () =>
      ui.subscribe(({ keyboardRequestCount }, previous) => {
        if (
          keyboardRequestCount !== previous.keyboardRequestCount &&
          !Keyboard.isVisible()
        ) {
          // Android's Back leaves the input focused, where focus() does nothing.
          inputRef.current?.blur();
          inputRef.current?.focus();
        }
      }),
    [ui],
  );

  function handleChangeText(text: string): void {
    const edit = getBufferEdit(latestTextRef.current, text);
    latestTextRef.current = text;
    setBuffer({ text });
    editTypedText(app, edit);
  }

  /** Hardware keys need the focus. Only dismissing a soft keyboard gives it up. */
  function handleBlur(): void {
    if (!hasSoftKeyboard || !Keyboard.isVisible()) {
      inputRef.current?.focus();
    }
  }

  return (
    <TextInput
      ref={inputRef}
      testID="hidden-text-input"
      aria-hidden
      autoFocus
      multiline
      value={buffer.text}
      selection={buffer.selection}
      showSoftInputOnFocus={hasSoftKeyboard}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      caretHidden
      contextMenuHidden
      disableFullscreenUI
      disableKeyboardShortcuts
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      // At the top, so that Android never pans the Stage to reveal it.
      className="pointer-events-none absolute inset-x-0 top-0 h-11 opacity-0"
    />
  );
}

/** Takes the actor's keys. Unmounting it dismisses the soft keyboard. */
export function HiddenTextInput(): ReactElement | null {
  const isMenuOpen = useUi(ui => ui.isMenuOpen);
  const isActive = useSetup(setup => isTypingActive(setup, isMenuOpen));
  const hasSoftKeyboard = useSetup(
    setup => !setup.typedText.softKeyboardHidden,
  );
  // showSoftInputOnFocus applies only when an input gains focus, hence the key.
  return isActive ? (
    <FocusedInput
      key={String(hasSoftKeyboard)}
      hasSoftKeyboard={hasSoftKeyboard}
    />
  ) : null;
}
