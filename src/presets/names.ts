import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Counted in graphemes, so an emoji is one character. */
export const MAX_PRESET_NAME_LENGTH = 40;

export const PRESET_FILE_EXTENSION = 'gspreset';

/** At 4 bytes each, this many code points fit a 255-byte file name. */
const MAX_FILE_NAME_CODE_POINT_COUNT = 60;

export const presetNameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1)
  .refine(
    name => countGraphemes(name) <= MAX_PRESET_NAME_LENGTH,
    `name must have at most ${MAX_PRESET_NAME_LENGTH} graphemes`,
  );

/** Uppercase folds more than lowercase does: ß to SS, and ς and σ to Σ. */
function getComparisonKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase();
}

/** Ignores case, spacing and Unicode form. */
export function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item | undefined {
  const key = getComparisonKey(name);
  return items.find(item => getComparisonKey(item.name) === key);
}

/**
 * Returns a file name that every common file system and URI accepts.
 * `Paths.join` leaves `[`, `]` and `^` unencoded, which java.net.URI rejects.
 */
export function getArchiveFileName(presetName: string): string {
  const stem = [...presetName.replace(/^\.|[\x00-\x1f"#%*/:<>?[\\\]^|]/g, '_')]
    .slice(0, MAX_FILE_NAME_CODE_POINT_COUNT)
    .join('');
  return `${stem}.${PRESET_FILE_EXTENSION}`;
}
