import { act, fireEvent, screen } from '@testing-library/react-native';

import { resetTake } from '@/commands/reset-take';
import { DEFAULT_SETUP } from '@/setup/defaults';

import { STAGE_CENTER, touchStage } from '../support/gestures';
import {
  editInput,
  expectStageText,
  pressBackspace,
  renderTyping,
  typeKeys,
} from '../support/hidden-input';
import { openTab, press, pressKey } from '../support/render-app';

const script = 'On my way';

function enterScript(text: string) {
  fireEvent.changeText(screen.getByLabelText('Script'), text);
}

test('types the next character of an entered script on any key', async () => {
  await openTab(await renderTyping(), 'Keyboard');
  enterScript(script);
  await press('Close menu');

  typeKeys('x', '\n', '7', '🎬');

  expectStageText('On m');
});

test('types the next character on Tab', async () => {
  await pressKey(await renderTyping({ script }), 'Tab');

  expectStageText('O');
});

test('types one character for each key that a change reports', async () => {
  await renderTyping({ script });

  editInput(text => `${text}asdf`);

  expectStageText('On m');
});

test('counts a key that changes a composed syllable', async () => {
  await renderTyping({ script });
  typeKeys('ㅎ');

  editInput(text => text.replace('ㅎ', '하'));

  expectStageText('On');
});

test('types an emoji of the script with one key', async () => {
  await renderTyping({ script: '👩🏽‍🎤!' });

  typeKeys('a');

  expectStageText('👩🏽‍🎤');
});

test('stops at the end of the script', async () => {
  await renderTyping({ script: 'Hi' });

  typeKeys('a', 'b', 'c', 'd');

  expectStageText('Hi');
});

test('takes back one character on Backspace after the end', async () => {
  await renderTyping({ script: 'Hi' });
  typeKeys('a', 'b', 'c', 'd');

  pressBackspace();

  expectStageText('H');
});

test('starts again after Reset take', async () => {
  const { app } = await renderTyping({ script });
  typeKeys('a', 'b', 'c');

  act(() => resetTake(app));
  typeKeys('d');

  expectStageText('O');
});

test('types on a tap when the soft keyboard is hidden', async () => {
  await renderTyping({ script, softKeyboardHidden: true });

  await touchStage([STAGE_CENTER]);

  expectStageText('O');
});

test.each([
  ['the soft keyboard is in use', { script }, {}],
  ['there is no script', { softKeyboardHidden: true }, {}],
  ['blackout is on', { script, softKeyboardHidden: true }, { blackout: true }],
])('types nothing on a tap if %s', async (_name, typedText, setup) => {
  await renderTyping(typedText, setup);

  await touchStage([STAGE_CENTER]);

  expectStageText('');
});

test('clears text that a new script does not begin with', async () => {
  await openTab(await renderTyping({ content: 'Hello' }), 'Keyboard');

  enterScript(script);

  expectStageText('');
});

test('keeps the text when the script grows', async () => {
  await openTab(await renderTyping({ script, content: 'On' }), 'Keyboard');

  enterScript('On my way home');

  expectStageText('On');
});

test('says that a script is cut at 2,000 characters', async () => {
  await openTab(await renderTyping(), 'Keyboard');

  enterScript('a'.repeat(2001));

  expect(screen.getByText(/The script is full/)).toBeOnTheScreen();
});

test('warns that tap typing also triggers the multi-tap gesture', async () => {
  const launched = await renderTyping(
    { script, softKeyboardHidden: true },
    { gesture: { ...DEFAULT_SETUP.gesture, multiTapCount: 3 } },
  );

  await openTab(launched, 'Keyboard');

  expect(screen.getByRole('alert')).toHaveTextContent(/Quick taps/);
});
