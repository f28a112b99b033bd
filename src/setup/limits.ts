export interface NumberRange {
  min: number;
  max: number;
}

export const CHANNEL_RANGE: NumberRange = { min: 0, max: 255 };
export const PERCENT_RANGE: NumberRange = { min: 0, max: 100 };
export const UNIT_RANGE: NumberRange = { min: 0, max: 1 };
export const MARKER_SIZE_RANGE: NumberRange = { min: 8, max: 400 };
export const MARKER_STROKE_RANGE: NumberRange = { min: 1, max: 20 };
export const FRAME_INSET_RANGE: NumberRange = { min: 0, max: 0.45 };
export const OVERLAY_SCALE_RANGE: NumberRange = { min: 0.05, max: 5 };
export const VIDEO_SIZE_RANGE: NumberRange = { min: 10, max: 100 };
export const FONT_SIZE_RANGE: NumberRange = { min: 10, max: 120 };
export const MULTI_TAP_RANGE: NumberRange = { min: 2, max: 5 };

export const MAX_MARKER_COUNT = 12;

/** Counted in graphemes, so an emoji is one character. */
export const MAX_TYPED_TEXT_LENGTH = 2000;

export function clampToRange(value: number, range: NumberRange): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}
