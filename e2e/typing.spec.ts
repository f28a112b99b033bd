import type { Preview } from './support/preview';
import { expect, test } from './support/test';
import { launchTyping } from './support/typing';

const STAGE_POINT = { x: 195, y: 600 };

async function expectStageText(preview: Preview, expectedText: string) {
  await expect
    .poll(() => preview.page.getByTestId('typed-text').textContent())
    .toBe(expectedText);
}

async function tapStage({ page }: Preview) {
  await page.touchscreen.tap(STAGE_POINT.x, STAGE_POINT.y);
}

async function pressKeys({ page }: Preview, ...keys: string[]) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

test('types Tab, Space, Backspace and the shortcut letters', async ({
  preview,
}) => {
  await launchTyping(preview);

  await pressKeys(preview, 'm', 'Tab', 'h', 'Space', 'x', 'Backspace', 'r');

  await expectStageText(preview, 'm\th r');
});

test('keeps editing the end of the text after an arrow key', async ({
  preview,
}) => {
  await launchTyping(preview);

  await pressKeys(preview, 'a', 'b', 'ArrowLeft', 'c', 'x', 'Backspace', 'd');

  await expectStageText(preview, 'abcd');
});

test('loses no key of fast typing', async ({ preview }) => {
  const text = 'The quick brown fox jumps over the lazy dog. '.repeat(4);
  await launchTyping(preview);

  await Promise.all([...text].map(key => preview.page.keyboard.press(key)));

  await expectStageText(preview, text);
});

test('deletes from stored text', async ({ preview }) => {
  await launchTyping(preview, { content: 'Hi 👨‍👩‍👧' });

  await pressKeys(preview, 'Backspace', '!');

  await expectStageText(preview, 'Hi !');
});

test('composes Japanese through an input method', async ({ preview }) => {
  await launchTyping(preview);

  for (const text of ['n', 'に', 'にh', 'にほ', 'にほん']) {
    await preview.cdp.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await preview.cdp.send('Input.insertText', { text: '日本' });

  await expectStageText(preview, '日本');
});

test('shows only the backdrop before the first key', async ({ preview }) => {
  await launchTyping(preview);

  expect(await preview.listColors()).toEqual(['#00B140']);
});

test('keeps the newest line of a long text in view', async ({ preview }) => {
  const content = 'word '.repeat(390);
  await launchTyping(preview, { content });

  await preview.page.keyboard.type('end');

  const box = await preview.page.getByTestId('typed-text').boundingBox();
  expect(box!.y + box!.height).toBe(400);
});

test('keeps typing after a tap on the Stage', async ({ preview }) => {
  await launchTyping(preview);

  await tapStage(preview);
  await preview.waitUntilSettled();
  await pressKeys(preview, 'a');

  await expectStageText(preview, 'a');
});

test('types again after a tap closes the Menu', async ({ preview }) => {
  await launchTyping(preview, { content: 'a' });
  await preview.openTab('keyboard');

  await preview.page.touchscreen.tap(195, 80);
  await preview.waitUntilSettled();
  await pressKeys(preview, 'b');

  await expectStageText(preview, 'ab');
});

test('opens the Menu on a three-finger tap while typing', async ({
  preview,
}) => {
  await launchTyping(preview);

  await preview.hold(
    [100, 200, 300].map(x => ({ x, y: 500 })),
    50,
  );

  await expect(preview.page.getByTestId('menu')).toBeVisible();
});

test('types a script by taps and hardware keys on a locked Stage', async ({
  preview,
}) => {
  await launchTyping(preview, {
    script: 'On my way',
    softKeyboardHidden: true,
  });
  await preview.openTab('keyboard');
  await preview.tap('Lock for take');
  await preview.tap('Lock');
  await expect(preview.page.getByTestId('menu')).toBeHidden();

  await tapStage(preview);
  await tapStage(preview);
  await pressKeys(preview, 'x', 'x');
  await tapStage(preview);

  await expectStageText(preview, 'On my');
});

test('takes back a tapped character on Backspace', async ({ preview }) => {
  await launchTyping(preview, {
    script: 'On my way',
    softKeyboardHidden: true,
  });
  await tapStage(preview);
  await tapStage(preview);

  await pressKeys(preview, 'Backspace');

  await expectStageText(preview, 'O');
});
