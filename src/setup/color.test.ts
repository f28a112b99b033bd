import {
  formatHexColor,
  getMarkerColor,
  getRenderedColor,
  hasLowMarkerContrast,
  parseHexColor,
} from './color';
import { DEFAULT_SETUP } from './defaults';
import { SWATCHES } from './swatches';

describe('getRenderedColor', () => {
  test.each([
    [{ r: 0, g: 0, b: 255 }, 50, '#000080'],
    [{ r: 0, g: 177, b: 64 }, 100, '#00B140'],
    [{ r: 0, g: 177, b: 64 }, 33, '#003A15'],
    [{ r: 1, g: 1, b: 1 }, 100, '#010101'],
    [{ r: 255, g: 255, b: 255 }, 0, '#000000'],
  ])(
    'scales %j by brightness %d to %s',
    (bgColor, brightness, expectedColor) => {
      expect(getRenderedColor({ ...DEFAULT_SETUP, bgColor, brightness })).toBe(
        expectedColor,
      );
    },
  );

  test('is black during blackout', () => {
    expect(getRenderedColor({ ...DEFAULT_SETUP, blackout: true })).toBe(
      '#000000',
    );
  });
});

describe('parseHexColor', () => {
  test.each([
    ['#00b140', { r: 0, g: 177, b: 64 }],
    ['00B140', { r: 0, g: 177, b: 64 }],
    ['  #0f0 ', { r: 0, g: 255, b: 0 }],
    ['123456', { r: 18, g: 52, b: 86 }],
  ])('reads %j', (text, expectedColor) => {
    expect(parseHexColor(text)).toEqual(expectedColor);
  });

  test.each(['', 'green', '#00b14', '#00b140ff', '#00 b140'])(
    'refuses %j',
    text => {
      expect(parseHexColor(text)).toBeNull();
    },
  );
});

describe('getMarkerColor', () => {
  test.each([
    [{ markerColor: '#FF3B30' }, '#FF3B30'],
    [{ markersInverted: true }, '#FF4EBF'],
    [{ markersInverted: true, brightness: 50 }, '#FFA6DF'],
    [{ markerTone: 'darker' }, '#007C2D'],
    [{ markerTone: 'lighter' }, '#73D496'],
    [{ markerTone: 'darker', markersInverted: true }, '#FF4EBF'],
  ])('draws %j in %s', (changes, expectedColor) => {
    expect(getMarkerColor({ ...DEFAULT_SETUP, ...changes })).toBe(
      expectedColor,
    );
  });
});

test.each(['darker', 'lighter'])(
  '%s markers stay visible on chroma green',
  markerTone => {
    expect(hasLowMarkerContrast({ ...DEFAULT_SETUP, markerTone })).toBe(false);
  },
);

test('offers 25 distinct swatches', () => {
  expect(new Set(SWATCHES.map(formatHexColor)).size).toBe(25);
});

test('offers the standard key colors', () => {
  expect(SWATCHES.map(formatHexColor)).toEqual(
    expect.arrayContaining([
      '#00B140',
      '#0047BB',
      '#00FF00',
      '#0000FF',
      '#767676',
    ]),
  );
});
