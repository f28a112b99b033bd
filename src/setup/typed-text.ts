/** Edits of typed text. Every count is in graphemes. */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_TYPED_TEXT_LENGTH } from './limits';
import type { TypedText } from './schema';

/** A deletion from the end of a text, followed by an insertion there. */
export interface TextEdit {
  deletedCount: number;
  insertedText: string;
}

function takeGraphemes(text: string, count: number): string {
  return [...splitGraphemes(text)].slice(0, Math.max(0, count)).join('');
}

export function truncateText(text: string): string {
  return text.length > MAX_TYPED_TEXT_LENGTH
    ? takeGraphemes(text, MAX_TYPED_TEXT_LENGTH)
    : text;
}

export function getTextEdit(previousText: string, nextText: string): TextEdit {
  const previous = [...splitGraphemes(previousText)];
  const next = [...splitGraphemes(nextText)];
  const changedIndex = previous.findIndex(
    (grapheme, index) => grapheme !== next[index],
  );
  const keptCount = changedIndex === -1 ? previous.length : changedIndex;
  return {
    deletedCount: previous.length - keptCount,
    insertedText: next.slice(keptCount).join(''),
  };
}

/** Returns the content after `edit`, which a script turns into its own text. */
export function applyTextEdit(
  { content, script }: TypedText,
  { deletedCount, insertedText }: TextEdit,
): string {
  if (script !== '' && insertedText !== '') {
    // An input method may replace text instead of adding to it: still one key.
    const keyCount = Math.max(1, countGraphemes(insertedText) - deletedCount);
    return takeGraphemes(script, countGraphemes(content) + keyCount);
  }
  const keptText =
    deletedCount === 0
      ? content
      : takeGraphemes(content, countGraphemes(content) - deletedCount);
  return truncateText(keptText + insertedText);
}
