import { screen } from '@testing-library/react-native';

import { expectStageText, renderTyping } from '../support/hidden-input';
import { openTab, press, pressKey, submitField } from '../support/render-app';

test('sets the font size of the text', async () => {
  await openTab(await renderTyping({ content: 'Hi' }), 'Keyboard');

  await submitField('Font size value', '48');

  expect(screen.getByTestId('typed-text')).toHaveStyle({ fontSize: 48 });
});

test('sets the color of the text', async () => {
  await openTab(await renderTyping({ content: 'Hi' }), 'Keyboard');

  await press('Text color');
  await press('Yellow');

  expect(screen.getByTestId('typed-text')).toHaveStyle({ color: '#FFD60A' });
});

test('counts an emoji as one character', async () => {
  await openTab(await renderTyping({ content: 'Hi 👩🏽‍🎤' }), 'Keyboard');

  expect(screen.getByText('4/2000')).toBeOnTheScreen();
});

test('says when the text is full', async () => {
  await openTab(await renderTyping({ content: 'a'.repeat(2000) }), 'Keyboard');

  expect(screen.getByRole('alert')).toHaveTextContent(/The text is full/);
});

test('clears the text', async () => {
  await openTab(await renderTyping({ content: 'Hi' }), 'Keyboard');

  await press('Clear text');

  expectStageText('');
});

test('adds no Tab to the text while the Menu is open', async () => {
  const launched = await renderTyping({ content: 'Hi' });
  await openTab(launched, 'Keyboard');

  await pressKey(launched, 'Tab');

  expectStageText('Hi');
});
