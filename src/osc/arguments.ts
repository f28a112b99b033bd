/** Each parser returns a valid value or throws an `OscRefusalError`. */
import type { OscArgument, OscMessage } from '@/services/osc-transport';
import {
  CHANNEL_RANGE,
  PERCENT_RANGE,
  UNIT_RANGE,
  type NumberRange,
} from '@/setup/limits';
import type { Rgb } from '@/setup/schema';

import { OscRefusalError } from './refusal';

/** Stricter than `Number`, which also takes an empty string and `0x10`. */
const DECIMAL_PATTERN = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)\s*$/;
const QUOTED_PATTERN = /^["'“‘„](.*)["'”’“]$/;
/** Red, green, blue and an alpha value, which is ignored. */
const MAX_COLOR_ARGUMENT_COUNT = 4;

function convertToNumber(value: OscArgument): number {
  return typeof value === 'number' || DECIMAL_PATTERN.test(value)
    ? Number(value)
    : NaN;
}

function checkArgumentCount(args: OscArgument[], maxCount: number): void {
  if (args.length > maxCount) {
    throw new OscRefusalError({ code: 'unexpectedArguments' });
  }
}

function parseNumber(
  value: OscArgument | undefined,
  range: NumberRange,
): number {
  if (value === undefined) {
    throw new OscRefusalError({ code: 'tooFewArguments' });
  }
  const number = convertToNumber(value);
  if (Number.isNaN(number)) {
    throw new OscRefusalError({ code: 'notANumber' });
  }
  if (number < range.min || number > range.max) {
    throw new OscRefusalError({ code: 'outOfRange', ...range });
  }
  // Adding 0 turns -0 into 0.
  return number + 0;
}

function parseChannels(args: OscArgument[], range: NumberRange): Rgb {
  checkArgumentCount(args, MAX_COLOR_ARGUMENT_COUNT);
  return {
    r: parseNumber(args[0], range),
    g: parseNumber(args[1], range),
    b: parseNumber(args[2], range),
  };
}

function scaleChannels({ r, g, b }: Rgb, factor: number): Rgb {
  return {
    r: Math.round(r * factor),
    g: Math.round(g * factor),
    b: Math.round(b * factor),
  };
}

function hasIntegerChannels({ args, typeTags }: OscMessage): boolean {
  return /^[ihs]{3}/.test(typeTags) && !args.slice(0, 3).join('').includes('.');
}

/** A button sends a nonzero value when pressed and 0 when released. */
export function isButtonRelease({ args }: OscMessage): boolean {
  return args.length === 1 && args.every(value => convertToNumber(value) === 0);
}

export function checkButtonArguments({ args }: OscMessage): void {
  checkArgumentCount(args, 1);
  if (args.some(value => Number.isNaN(convertToNumber(value)))) {
    throw new OscRefusalError({ code: 'unexpectedArguments' });
  }
}

export function parseColor(message: OscMessage): Rgb {
  const color = parseChannels(message.args, CHANNEL_RANGE);
  const maxChannel = Math.max(color.r, color.g, color.b);
  // Guessing a 0-1 scale would flash the screen as a 0-255 fade nears black.
  if (maxChannel > 0 && maxChannel <= 1 && !hasIntegerChannels(message)) {
    throw new OscRefusalError({ code: 'normalizedColor' });
  }
  return scaleChannels(color, 1);
}

export function parseNormalizedColor({ args }: OscMessage): Rgb {
  return scaleChannels(parseChannels(args, UNIT_RANGE), CHANNEL_RANGE.max);
}

export function parseBrightness({ args }: OscMessage): number {
  checkArgumentCount(args, 1);
  return Math.round(parseNumber(args[0], PERCENT_RANGE));
}

/** Returns undefined for a button press, which names no position. */
export function parsePosition(
  message: OscMessage,
): { x: number; y: number } | undefined {
  const { args } = message;
  if (args.length < 2) {
    checkButtonArguments(message);
    return undefined;
  }
  checkArgumentCount(args, 2);
  return {
    x: parseNumber(args[0], UNIT_RANGE),
    y: parseNumber(args[1], UNIT_RANGE),
  };
}

/** Returns the readings of a preset name, the most literal one first. */
export function parseNameCandidates({ args }: OscMessage): string[] {
  const name = args.join(' ').trim();
  if (name === '') {
    throw new OscRefusalError({ code: 'tooFewArguments' });
  }
  return [
    name,
    name.replace(QUOTED_PATTERN, '$1'),
    name.replace(/^(\d+)\.0+$/, '$1'),
  ];
}
