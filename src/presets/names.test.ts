import { findByName, getArchiveFileName, presetNameSchema } from './names';

describe('preset names', () => {
  it('are trimmed and composed', () => {
    expect(presetNameSchema.parse('  Cafe\u0301 ')).toBe('Caf\u00e9');
  });

  it.each([
    ['', false],
    ['   ', false],
    ['x'.repeat(40), true],
    ['x'.repeat(41), false],
    ['👩‍👩‍👧'.repeat(40), true],
  ])('have 1 to 40 characters (%#)', (name, expectedValidity) => {
    expect(presetNameSchema.safeParse(name).success).toBe(expectedValidity);
  });
});

describe('findByName', () => {
  it.each([
    ['Night car', '  NIGHT  CAR '],
    ['Caf\u00e9', 'cafe\u0301'],
    ['Straße', 'STRASSE'],
    ['Sc 12', 'Ｓｃ　１２'],
  ])('finds %s as %s', (name, query) => {
    expect(findByName([{ name }], query)).toEqual({ name });
  });

  it('distinguishes accented letters', () => {
    expect(findByName([{ name: 'Café' }], 'Cafe')).toBeUndefined();
  });
});

describe('getArchiveFileName', () => {
  it.each([
    ['Sc. 12 Küche', 'Sc. 12 Küche.gspreset'],
    ['Scene [1]^2', 'Scene _1__2.gspreset'],
    ['../../take 1/2', '_._.._take 1_2.gspreset'],
    ['50% #1: a\\b?', '50_ _1_ a_b_.gspreset'],
  ])('names the archive of %s', (name, expectedFileName) => {
    expect(getArchiveFileName(name)).toBe(expectedFileName);
  });

  it('stays within 255 bytes', () => {
    const fileName = getArchiveFileName('👩‍👩‍👧'.repeat(40));

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
