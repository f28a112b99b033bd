import * as fc from 'fast-check';

import { DEFAULT_SETUP } from './defaults';
import { NO_INSETS } from './stage-geometry';
import { applyTextEdit, getTextEdit, truncateText } from './typed-text';
import { getTextBox, getVisibleText } from './text-layout';

const FAMILY = '👨‍👩‍👧‍👦';
const { typedText } = DEFAULT_SETUP;

const PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  pointScale: 1,
};

describe('edits', () => {
  test('turns any text into any other by the edit between them', () => {
    const text = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(text, text, (content, nextText) => {
        const edit = getTextEdit(content, nextText);
        expect(applyTextEdit({ ...typedText, content }, edit)).toBe(nextText);
      }),
    );
  });

  test('replaces a whole emoji that shares a surrogate with the old one', () => {
    expect(getTextEdit('a😀', 'a😁')).toEqual({
      deletedCount: 1,
      insertedText: '😁',
    });
  });

  test('keeps an emoji that is the 2,000th character whole', () => {
    const text = 'a'.repeat(1999) + FAMILY;

    expect(truncateText(`${text}b`)).toBe(text);
  });

  test('counts 2,000 emoji as 2,000 characters', () => {
    expect(truncateText(FAMILY.repeat(2001))).toBe(FAMILY.repeat(2000));
  });
});

describe('getTextBox', () => {
  test('ends above the soft keyboard', () => {
    expect(getTextBox(typedText, PHONE)).toMatchObject({
      x: 24,
      y: 127,
      width: 342,
      height: 273,
    });
  });

  test('reaches down the safe area when the soft keyboard is hidden', () => {
    const box = getTextBox({ ...typedText, softKeyboardHidden: true }, PHONE);

    expect(box.y + box.height).toBe(751);
  });

  test('clears the cutout in landscape', () => {
    const insets = { top: 0, right: 47, bottom: 21, left: 47 };

    expect(
      getTextBox(typedText, { ...PHONE, width: 844, height: 390, insets }),
    ).toMatchObject({ x: 71, width: 702 });
  });

  test('holds one line of the largest font on the smallest Stage', () => {
    const viewport = { ...PHONE, width: 568, height: 320, insets: NO_INSETS };

    expect(getTextBox({ ...typedText, fontSize: 120 }, viewport)).toMatchObject(
      { y: 80, height: 180 },
    );
  });

  test('scales with an export', () => {
    expect(
      getTextBox(typedText, {
        width: 1170,
        height: 2532,
        insets: NO_INSETS,
        pointScale: 3,
      }),
    ).toMatchObject({ x: 72, y: 240, fontSize: 78 });
  });
});

describe('getVisibleText', () => {
  const box = getTextBox({ ...typedText, fontSize: 120 }, PHONE);

  test('keeps only the lines that fit', () => {
    expect(getVisibleText('one\ntwo\nthree', box)).toBe('three');
  });

  test('drops the start of a long paragraph', () => {
    expect(getVisibleText('a'.repeat(1950) + 'b'.repeat(50), box)).toBe(
      'b'.repeat(50),
    );
  });

  test('starts at the same character after the next key', () => {
    const content = '0123456789'.repeat(20);

    expect(getVisibleText(`${content}x`, box)).toBe(
      `${'0123456789'.repeat(5)}x`,
    );
  });
});
