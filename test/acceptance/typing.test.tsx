import { act } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { setBlackout } from '@/commands/backdrop';
import { lockStage } from '@/commands/lock';
import { resetTake } from '@/commands/reset-take';

import { STAGE_CENTER, touchStage } from '../support/gestures';
import {
  editInput,
  expectStageText,
  pressBackspace,
  queryHiddenInput,
  renderTyping,
  typeKeys,
} from '../support/hidden-input';
import {
  advanceTime,
  openTab,
  press,
  pressKey,
  renderApp,
} from '../support/render-app';

const focusInput = jest.mocked(TextInput.prototype.focus);

function setSoftKeyboardVisible(isVisible: boolean) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
}

beforeEach(() => focusInput.mockClear());

describe('typing', () => {
  test('takes no keys until it is turned on', async () => {
    await renderApp();

    expect(queryHiddenInput()).toBeNull();
  });

  test('draws typed keys once it is turned on and the Menu closes', async () => {
    await openTab(await renderApp(), 'Keyboard');
    await press('Blind typing');
    await press('Close menu');

    typeKeys('H', 'i');

    expectStageText('Hi');
  });

  test('keeps a Tab between keys', async () => {
    const launched = await renderTyping();

    typeKeys('a');
    await pressKey(launched, 'Tab');
    typeKeys('b');

    expectStageText('a\tb');
  });

  test('deletes a Tab on Backspace', async () => {
    await pressKey(await renderTyping(), 'Tab');

    pressBackspace();

    expectStageText('');
  });

  test.each(['Space', 'Backspace', 'm', 'h', 'r'])(
    'leaves %s to the text',
    async key => {
      const { services } = await renderTyping();

      expect(services.hardwareInput.pressKey(key)).toBe(false);
    },
  );

  test('replaces composed text with its conversion', async () => {
    await renderTyping({ content: 'a' });
    typeKeys('あ', 'い');

    editInput(text => text.replace('あい', '愛い'));

    expectStageText('a愛い');
  });

  test('takes no key past 2,000 characters', async () => {
    const { app } = await renderTyping({ content: 'a'.repeat(1999) });

    typeKeys('🎬', 'b');

    expect(app.stores.setup.getState().typedText.content).toBe(
      `${'a'.repeat(1999)}🎬`,
    );
  });

  test('deletes at once after keys past the limit', async () => {
    const { app } = await renderTyping({ content: 'a'.repeat(2000) });
    typeKeys('b', 'c');

    pressBackspace();

    expect(app.stores.setup.getState().typedText.content).toHaveLength(1999);
  });

  test('leaves no half-composed syllable after Reset take', async () => {
    const { app } = await renderTyping();
    typeKeys('하');

    act(() => resetTake(app));

    expect(queryHiddenInput()?.props.value).not.toContain('하');
  });

  test('works on a locked Stage', async () => {
    const { app } = await renderTyping();
    await act(async () => lockStage(app));

    typeKeys('a');

    expectStageText('a');
  });

  test('keeps the text after a relaunch', async () => {
    const launched = await renderTyping();
    typeKeys('H', 'i');
    await advanceTime(300);

    await renderApp({ services: launched.forceQuit() });

    expectStageText('Hi');
  });
});

describe('the soft keyboard', () => {
  test('offers no correction, suggestion, caret or edit menu', async () => {
    await renderTyping();

    expect(queryHiddenInput()?.props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
      caretHidden: true,
      contextMenuHidden: true,
      disableFullscreenUI: true,
    });
  });

  test('stays down when set to hidden', async () => {
    await renderTyping({ softKeyboardHidden: true });

    expect(queryHiddenInput()).toHaveProp('showSoftInputOnFocus', false);
  });

  test('is dismissed by blackout', async () => {
    const { app } = await renderTyping();

    act(() => setBlackout(app, true));

    expect(queryHiddenInput()).toBeNull();
  });

  test('is dismissed by the Menu', async () => {
    await pressKey(await renderTyping(), 'k', true);

    expect(queryHiddenInput()).toBeNull();
  });

  test('returns when the Menu closes', async () => {
    await pressKey(await renderTyping(), 'k', true);

    await press('Close menu');

    expect(queryHiddenInput()).toHaveProp('autoFocus', true);
  });

  test('stays down when the actor dismisses it', async () => {
    await renderTyping();
    setSoftKeyboardVisible(true);

    act(() => queryHiddenInput()?.props.onBlur());

    expect(focusInput).not.toHaveBeenCalled();
  });

  test('returns on a tap after it was dismissed', async () => {
    await renderTyping();
    setSoftKeyboardVisible(false);

    await touchStage([STAGE_CENTER]);

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  test('does not flicker on a tap while it is up', async () => {
    await renderTyping();
    setSoftKeyboardVisible(true);

    await touchStage([STAGE_CENTER]);

    expect(focusInput).not.toHaveBeenCalled();
  });
});
