import { customAlphabet } from 'nanoid/non-secure';

/** IDs become file names, so they must differ on case-insensitive volumes. */
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  12,
);
