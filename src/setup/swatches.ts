import type { Rgb } from './schema';

/** 10 greens, 10 blues and 5 grays. Each id is also its name's string key. */
export const SWATCHES = [
  { id: 'chromaGreen', r: 0, g: 177, b: 64 },
  { id: 'pureGreen', r: 0, g: 255, b: 0 },
  { id: 'digitalGreen', r: 0, g: 210, b: 60 },
  { id: 'lightGreen', r: 76, g: 217, b: 100 },
  { id: 'mutedGreen', r: 46, g: 139, b: 62 },
  { id: 'studioGreen', r: 0, g: 148, b: 50 },
  { id: 'mediumGreen', r: 0, g: 124, b: 42 },
  { id: 'deepGreen', r: 0, g: 100, b: 36 },
  { id: 'darkGreen', r: 0, g: 78, b: 28 },
  { id: 'nightGreen', r: 0, g: 56, b: 20 },
  { id: 'chromaBlue', r: 0, g: 71, b: 187 },
  { id: 'pureBlue', r: 0, g: 0, b: 255 },
  { id: 'digitalBlue', r: 0, g: 102, b: 255 },
  { id: 'lightBlue', r: 61, g: 139, b: 255 },
  { id: 'mutedBlue', r: 31, g: 95, b: 191 },
  { id: 'studioBlue', r: 0, g: 60, b: 160 },
  { id: 'mediumBlue', r: 0, g: 50, b: 134 },
  { id: 'deepBlue', r: 0, g: 40, b: 110 },
  { id: 'darkBlue', r: 0, g: 31, b: 86 },
  { id: 'nightBlue', r: 0, g: 22, b: 62 },
  { id: 'lightGray', r: 200, g: 200, b: 200 },
  { id: 'softGray', r: 160, g: 160, b: 160 },
  { id: 'middleGray', r: 118, g: 118, b: 118 },
  { id: 'darkGray', r: 72, g: 72, b: 72 },
  { id: 'charcoal', r: 32, g: 32, b: 32 },
] as const;

export type Swatch = (typeof SWATCHES)[number];

export function findSwatch({ r, g, b }: Rgb): Swatch | undefined {
  return SWATCHES.find(
    swatch => swatch.r === r && swatch.g === g && swatch.b === b,
  );
}
