import {
  DEFAULT_EXPORT_OPTIONS,
  getExportSize,
  parseExportEdge,
  type ExportOptions,
} from './export-size';

const SCREEN_PIXEL_SIZE = { width: 1170, height: 2532 };

function getSizeFor(options: Partial<ExportOptions>) {
  return getExportSize(
    { ...DEFAULT_EXPORT_OPTIONS, ...options },
    SCREEN_PIXEL_SIZE,
  );
}

describe('getExportSize', () => {
  it.each([
    ['hd', 'landscape', 1920, 1080],
    ['4k', 'landscape', 3840, 2160],
    ['8k', 'landscape', 7680, 4320],
    ['8k', 'portrait', 4320, 7680],
  ] as const)(
    'sizes %s in %s as %ix%i',
    (resolution, orientation, width, height) => {
      expect(getSizeFor({ resolution, orientation })).toEqual({
        width,
        height,
      });
    },
  );

  it('keeps the screen size whatever the chosen orientation', () => {
    expect(
      getSizeFor({ resolution: 'screen', orientation: 'landscape' }),
    ).toEqual({ width: 1170, height: 2532 });
  });

  it('keeps a custom size as it was typed', () => {
    const customSize = { width: 501, height: 1003 };

    expect(
      getSizeFor({
        resolution: 'custom',
        orientation: 'landscape',
        customSize,
      }),
    ).toEqual({ width: 501, height: 1003 });
  });
});

describe('parseExportEdge', () => {
  it.each([
    ['16', 16],
    ['7680', 7680],
    [' 1080 ', 1080],
    ['１０８０', 1080],
  ])('reads %j as %i', (text, expectedEdge) => {
    expect(parseExportEdge(text)).toBe(expectedEdge);
  });

  it.each(['', '15', '7681', '-100', '100.5', '1.920', '1e3', '0x20', '4K'])(
    'refuses %j',
    text => {
      expect(parseExportEdge(text)).toBeNull();
    },
  );
});
