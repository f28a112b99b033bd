import { act, screen } from '@testing-library/react-native';

import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup, TypedText } from '@/setup/schema';

import { renderApp } from './render-app';

export function renderTyping(
  typedText: Partial<TypedText> = {},
  setup: Partial<Setup> = {},
) {
  return renderApp({
    setup: {
      ...setup,
      typedText: { ...DEFAULT_SETUP.typedText, enabled: true, ...typedText },
    },
  });
}

export function queryHiddenInput() {
  return screen.queryByTestId('hidden-text-input', {
    includeHiddenElements: true,
  });
}

/** Reports the input's whole text after each edit, with no render in between. */
export function editInput(...edits: ((text: string) => string)[]): void {
  const { value, onChangeText } = queryHiddenInput()!.props;
  let text: string = value;
  act(() => {
    for (const edit of edits) {
      text = edit(text);
      onChangeText(text);
    }
  });
}

export function typeKeys(...keys: string[]): void {
  editInput(...keys.map(key => (text: string) => text + key));
}

export function pressBackspace(): void {
  editInput(text => [...text].slice(0, -1).join(''));
}

export function expectStageText(expectedText: string): void {
  expect(
    screen.getByTestId('typed-text', { includeHiddenElements: true }).props
      .children,
  ).toBe(expectedText);
}
