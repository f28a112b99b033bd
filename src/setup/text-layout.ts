import { splitGraphemes } from 'unicode-segmenter/grapheme';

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

export interface TextBox extends Rect {
  fontSize: number;
  lineHeight: number;
  lineCount: number;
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
