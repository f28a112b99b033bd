import { z } from 'zod';

import type { Size } from '@/setup/stage-geometry';
import type { NumberRange } from '@/setup/limits';
import { createRangeSchema } from '@/setup/schema';

export const RESOLUTIONS = ['hd', '4k', '8k', 'screen', 'custom'] as const;
export const EXPORT_ORIENTATIONS = ['landscape', 'portrait'] as const;
export const EXPORT_EDGE_RANGE: NumberRange = { min: 16, max: 7680 };

export const LANDSCAPE_SIZES = {
  hd: { width: 1920, height: 1080 },
  '4k': { width: 3840, height: 2160 },
  '8k': { width: 7680, height: 4320 },
} as const;

const edgeSchema = createRangeSchema(EXPORT_EDGE_RANGE).int();

const exportSizeSchema = z.object({
  width: edgeSchema,
  height: edgeSchema,
});

export const exportOptionsSchema = z.object({
  resolution: z.enum(RESOLUTIONS),
  /** Applies to HD, 4K and 8K. The other sizes carry their own orientation. */
  orientation: z.enum(EXPORT_ORIENTATIONS),
  customSize: exportSizeSchema,
});

export type ExportOptions = z.infer<typeof exportOptionsSchema>;
export type ExportOrientation = ExportOptions['orientation'];

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  resolution: '4k',
  orientation: 'landscape',
  customSize: { width: 2048, height: 1080 },
};

export function orientSize(
  { width, height }: Size,
  orientation: ExportOrientation,
): Size {
  const longEdge = Math.max(width, height);
  const shortEdge = Math.min(width, height);
  return orientation === 'landscape'
    ? { width: longEdge, height: shortEdge }
    : { width: shortEdge, height: longEdge };
}

/** A square counts as landscape. */
export function getOrientation(size: Size): ExportOrientation {
  return size.width >= size.height ? 'landscape' : 'portrait';
}

export function getExportSize(
  { resolution, orientation, customSize }: ExportOptions,
  screenPixelSize: Size,
): Size {
  switch (resolution) {
    case 'screen':
      return screenPixelSize;
    case 'custom':
      return customSize;
    default:
      return orientSize(LANDSCAPE_SIZES[resolution], orientation);
  }
}

/** Returns null unless `text` is a whole number within EXPORT_EDGE_RANGE. */
export function parseExportEdge(text: string): number | null {
  // NFKC turns the full-width digits of CJK keyboards into ASCII.
  const digits = text.normalize('NFKC').trim();
  const edge = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return edgeSchema.safeParse(edge).data ?? null;
}
