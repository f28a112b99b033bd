/**
 * The hidden input's text is only a source of edits. Writing the Stage's text
 * back to it would break an input method's composition, and React Native drops
 * a write that crosses a key press.
 */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_TYPED_TEXT_LENGTH } from '@/setup/limits';
import { getTextEdit, type TextEdit } from '@/setup/typed-text';

/**
 * An en space, which no keyboard types. Tab and taps type without passing
 * through the input, so Backspace needs padding to delete or it would report no
 * change. A zero-width character makes deleting slow.
 */
const PADDING_CHARACTER = '\u2002';

export interface InputBuffer {
  text: string;
  /** Unset once typing starts, since an input method moves the caret itself. */
  selection?: { start: number; end: number };
}

export function createInputBuffer(content: string): InputBuffer {
  const text = PADDING_CHARACTER.repeat(MAX_TYPED_TEXT_LENGTH) + content;
  return { text, selection: { start: text.length, end: text.length } };
}

function splitPadding(text: string): { paddingCount: number; keys: string } {
  const keys = text.replaceAll(PADDING_CHARACTER, '');
  return { paddingCount: text.length - keys.length, keys };
}

/** Whether removing the grapheme at `index` from `longText` gives `shortText`. */
function isOneShorter(
  longText: string,
  shortText: string,
  index: number,
): boolean {
  const graphemes = [...splitGraphemes(longText)];
  graphemes.splice(index, 1);
  return longText !== shortText && graphemes.join('') === shortText;
}

/** An arrow key can move the invisible caret. Keys still edit the text's end. */
function getKeyEdit(previousKeys: string, nextKeys: string): TextEdit {
  const edit = getTextEdit(previousKeys, nextKeys);
  const caretIndex = countGraphemes(previousKeys) - edit.deletedCount;
  if (isOneShorter(nextKeys, previousKeys, caretIndex)) {
    const [insertedText = ''] = splitGraphemes(edit.insertedText);
    return { deletedCount: 0, insertedText };
  }
  return isOneShorter(previousKeys, nextKeys, caretIndex)
    ? { deletedCount: 1, insertedText: '' }
    : edit;
}

export function getBufferEdit(
  previousText: string,
  nextText: string,
): TextEdit {
  const previous = splitPadding(previousText);
  const next = splitPadding(nextText);
  const { deletedCount, insertedText } = getKeyEdit(previous.keys, next.keys);
  const deletedPadding = Math.max(0, previous.paddingCount - next.paddingCount);
  return { deletedCount: deletedCount + deletedPadding, insertedText };
}
