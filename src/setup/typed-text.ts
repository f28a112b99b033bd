/** Edits and placement of typed text. Every count is in graphemes. */
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_TYPED_TEXT_LENGTH } from './limits';
import type { TypedText } from './schema';
import { getSafeRect, type Rect, type Viewport } from './stage-geometry';

/** Points from the safe area's edges. The top clears a default corner marker. */
const MARGIN = 24;
const TOP_MARGIN = 80;

/** The share of the Stage's height that a soft keyboard leaves uncovered. */
const UNCOVERED_RATIOS = { portrait: 0.52, landscape: 0.42 };

/** Multiples of the font size. */
const LINE_HEIGHT_RATIO = 1.5;
const MIN_GLYPH_WIDTH_RATIO = 0.25;

const MIN_BLOCK_LENGTH = 50;

/** A deletion from the end of a text, followed by an insertion there. */
export interface TextEdit {
  deletedCount: number;
  insertedText: string;
}

export interface TextBox extends Rect {
  fontSize: number;
  lineHeight: number;
  lineCount: number;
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

/** A whole number of lines, which ends above the soft keyboard if one is used. */
export function getTextBox(typedText: TypedText, viewport: Viewport): TextBox {
  const { width, height, pointScale } = viewport;
  const safeRect = getSafeRect(viewport);
  const margin = MARGIN * pointScale;
  const top = safeRect.y + TOP_MARGIN * pointScale;
  const bottom = typedText.softKeyboardHidden
    ? safeRect.y + safeRect.height - margin
    : height * UNCOVERED_RATIOS[width > height ? 'landscape' : 'portrait'];
  const fontSize = typedText.fontSize * pointScale;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const lineCount = Math.max(1, Math.floor((bottom - top) / lineHeight));
  return {
    x: safeRect.x + margin,
    y: top,
    width: safeRect.width - 2 * margin,
    height: lineCount * lineHeight,
    fontSize,
    lineHeight,
    lineCount,
  };
}

/**
 * The end of `content`, at least enough to fill `box`. iOS draws a text view
 * into one bitmap, and 2,000 large characters would need hundreds of megabytes.
 * Text is dropped in blocks, so that lines do not wrap anew with every key.
 */
export function getVisibleText(content: string, box: TextBox): string {
  const lastLines = content.split('\n').slice(-box.lineCount).join('\n');
  const maxLineLength = box.width / (box.fontSize * MIN_GLYPH_WIDTH_RATIO);
  const blockLength = Math.max(
    MIN_BLOCK_LENGTH,
    Math.ceil(maxLineLength) * box.lineCount,
  );
  const graphemes = [...splitGraphemes(lastLines)];
  const blockCount = Math.floor(graphemes.length / blockLength);
  return graphemes.slice(Math.max(0, blockCount - 1) * blockLength).join('');
}
