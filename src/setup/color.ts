import chroma from 'chroma-js';

import type { MarkerTone, Rgb, Setup } from './schema';

export const BLACKOUT_COLOR = '#000000';

/** Share of black or white in a tone: enough to track, little enough to key. */
const TONE_MIXES = {
  darker: { mixColor: 'black', ratio: 0.3 },
  lighter: { mixColor: 'white', ratio: 0.45 },
};

/** CIEDE2000 distance below which a tracker loses a marker. */
const MIN_VISIBLE_DELTA_E = 10;

export function formatHexColor({ r, g, b }: Rgb): string {
  return chroma.rgb(r, g, b).hex().toUpperCase();
}

/** Accepts three or six hex digits, with an optional `#` and outer spaces. */
export function parseHexColor(text: string): Rgb | null {
  const hexText = text.trim();
  if (!/^#?([0-9a-f]{3}){1,2}$/i.test(hexText)) {
    return null;
  }
  const [r, g, b] = chroma(hexText).rgb();
  return { r, g, b };
}

export function scaleColor({ r, g, b }: Rgb, brightness: number): string {
  return formatHexColor({
    r: (r * brightness) / 100,
    g: (g * brightness) / 100,
    b: (b * brightness) / 100,
  });
}

/** The backdrop color after brightness, whether or not blackout hides it. */
export function getBackdropColor(setup: Setup): string {
  return scaleColor(setup.bgColor, setup.brightness);
}

export function getRenderedColor(setup: Setup): string {
  return setup.blackout ? BLACKOUT_COLOR : getBackdropColor(setup);
}

function getComplementColor(color: string): string {
  const [r, g, b] = chroma(color).rgb();
  return formatHexColor({ r: 255 - r, g: 255 - g, b: 255 - b });
}

function getToneColor(color: string, tone: MarkerTone): string {
  const { mixColor, ratio } = TONE_MIXES[tone];
  return chroma.mix(color, mixColor, ratio, 'rgb').hex().toUpperCase();
}

export function getMarkerColor(setup: Setup): string {
  if (setup.markersInverted) {
    return getComplementColor(getBackdropColor(setup));
  }
  if (setup.markerTone) {
    return getToneColor(getBackdropColor(setup), setup.markerTone);
  }
  return setup.markerColor;
}

export function hasLowMarkerContrast(setup: Setup): boolean {
  const deltaE = chroma.deltaE(getMarkerColor(setup), getBackdropColor(setup));
  return deltaE < MIN_VISIBLE_DELTA_E;
}

/** Black or white, whichever reads on `color`. */
export function getContrastColor(color: string): string {
  return chroma(color).luminance() > 0.4 ? '#000000' : '#FFFFFF';
}
