/**
 * The Setup is stored in settings and in presets. A field added later needs a
 * schema default, so that everything already stored still parses.
 */
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import {
  CHANNEL_RANGE,
  FONT_SIZE_RANGE,
  FRAME_INSET_RANGE,
  MARKER_SIZE_RANGE,
  MARKER_STROKE_RANGE,
  MAX_MARKER_COUNT,
  MAX_TYPED_TEXT_LENGTH,
  MULTI_TAP_RANGE,
  OVERLAY_SCALE_RANGE,
  PERCENT_RANGE,
  UNIT_RANGE,
  VIDEO_SIZE_RANGE,
  type NumberRange,
} from './limits';

export const MARKER_STYLES = [
  'cross',
  'triangle',
  'checker',
  'circleCross',
  'dot',
] as const;
export const MARKER_TONES = ['darker', 'lighter'] as const;
export const SWIPE_AXES = ['vertical', 'horizontal'] as const;

export function createRangeSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(item => item.id)).size === items.length;
}

function isRelativePath(path: string): boolean {
  return (
    !/[\\:]/.test(path) &&
    path.split('/').every(segment => !['', '.', '..'].includes(segment))
  );
}

const idSchema = z.string().min(1).max(64);
const unitSchema = createRangeSchema(UNIT_RANGE);
const channelSchema = createRangeSchema(CHANNEL_RANGE).int();
const insetSchema = createRangeSchema(FRAME_INSET_RANGE);
const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const limitedTextSchema = z
  .string()
  .refine(
    text => countGraphemes(text) <= MAX_TYPED_TEXT_LENGTH,
    `text must have at most ${MAX_TYPED_TEXT_LENGTH} graphemes`,
  );

export const relativePathSchema = z
  .string()
  .refine(isRelativePath, 'path must be relative and stay in its directory');

const rgbSchema = z.object({
  r: channelSchema,
  g: channelSchema,
  b: channelSchema,
});

const markerSchema = z.object({
  id: idSchema,
  /** x and y are normalized to the safe area. */
  x: unitSchema,
  y: unitSchema,
  /** A corner marker is drawn in the corner nearest to x and y. */
  isCorner: z.boolean(),
});

const frameSchema = z.object({
  enabled: z.boolean(),
  insetTop: insetSchema,
  insetRight: insetSchema,
  insetBottom: insetSchema,
  insetLeft: insetSchema,
});

const mediaFileSchema = z.object({
  /** Relative to app storage, whose absolute path changes on iOS updates. */
  fileUri: relativePathSchema,
  /** The picked file's name. It is displayed and never used as a path. */
  fileName: z.string(),
  /** Pixel size as displayed, after any rotation in the file's metadata. */
  width: z.int().positive(),
  height: z.int().positive(),
});

const backgroundSchema = mediaFileSchema.extend({ opacity: unitSchema });

const overlaySchema = mediaFileSchema.extend({
  id: idSchema,
  /** The center, normalized to the whole Stage. */
  x: unitSchema,
  y: unitSchema,
  /** The overlay's width as a multiple of the Stage's short edge. */
  scale: createRangeSchema(OVERLAY_SCALE_RANGE),
  /** Degrees, clockwise. */
  rotation: z.number(),
  opacity: unitSchema,
  /** A higher z is drawn on top. */
  z: z.int(),
});

const videoSchema = mediaFileSchema.extend({
  format: z.enum(['mp4', 'mov']),
  byteCount: z.int().nonnegative(),
  durationMs: z.int().nonnegative(),
  isHdr: z.boolean(),
  playing: z.boolean(),
  loop: z.boolean(),
  muted: z.boolean(),
  /** The video's short side as a percentage of the Stage's short edge. */
  sizePct: createRangeSchema(VIDEO_SIZE_RANGE).int(),
  /** The center, normalized to the whole Stage. */
  x: unitSchema,
  y: unitSchema,
  positionMs: z.int().nonnegative(),
});

const typedTextSchema = z.object({
  enabled: z.boolean(),
  content: limitedTextSchema,
  fontSize: createRangeSchema(FONT_SIZE_RANGE).int(),
  color: hexColorSchema,
  /** When not empty, any key types the script's next character. */
  script: limitedTextSchema.default(''),
  softKeyboardHidden: z.boolean().default(false),
});

const gestureSchema = z.object({
  threeFinger: z.boolean(),
  multiTapCount: createRangeSchema(MULTI_TAP_RANGE).int().nullable(),
  longPress: z.boolean(),
});

export function hasMenuGesture(gesture: GestureConfig): boolean {
  return (
    gesture.threeFinger || gesture.longPress || gesture.multiTapCount !== null
  );
}

/** A file that turns every gesture off would hide the Menu from the operator. */
function ensureMenuGesture(gesture: GestureConfig): GestureConfig {
  return hasMenuGesture(gesture) ? gesture : { ...gesture, threeFinger: true };
}

export const setupSchema = z.object({
  bgColor: rgbSchema,
  brightness: createRangeSchema(PERCENT_RANGE).int(),
  blackout: z.boolean(),
  markerStyle: z.enum(MARKER_STYLES),
  markerSize: createRangeSchema(MARKER_SIZE_RANGE),
  markerStroke: createRangeSchema(MARKER_STROKE_RANGE),
  markerColor: hexColorSchema,
  markerTone: z.enum(MARKER_TONES).nullable().default(null),
  markersInverted: z.boolean(),
  markersHidden: z.boolean().default(false),
  markerSwipeAxis: z.enum(SWIPE_AXES).nullable().default(null),
  markers: z
    .array(markerSchema)
    .max(MAX_MARKER_COUNT)
    .refine(hasUniqueIds, 'markers must have unique ids'),
  frame: frameSchema,
  background: backgroundSchema.nullable(),
  overlays: z
    .array(overlaySchema)
    .refine(hasUniqueIds, 'overlays must have unique ids'),
  video: videoSchema.nullable(),
  typedText: typedTextSchema,
  gesture: gestureSchema.transform(ensureMenuGesture),
});

export type Setup = z.infer<typeof setupSchema>;
export type Rgb = z.infer<typeof rgbSchema>;
export type Marker = z.infer<typeof markerSchema>;
export type MarkerStyle = (typeof MARKER_STYLES)[number];
export type MarkerTone = (typeof MARKER_TONES)[number];
export type SwipeAxis = (typeof SWIPE_AXES)[number];
export type FrameMarker = z.infer<typeof frameSchema>;
export type MediaFile = z.infer<typeof mediaFileSchema>;
export type BackgroundImage = z.infer<typeof backgroundSchema>;
export type Overlay = z.infer<typeof overlaySchema>;
export type VideoOverlay = z.infer<typeof videoSchema>;
export type TypedText = z.infer<typeof typedTextSchema>;
export type GestureConfig = z.infer<typeof gestureSchema>;
