import { z } from 'zod';

import type { NumberRange } from '@/setup/limits';
import { createRangeSchema } from '@/setup/schema';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ORIENTATIONS = ['automatic', 'portrait', 'landscape'] as const;

/** Some Android backlights switch off at 0. */
export const HELD_BRIGHTNESS_RANGE: NumberRange = { min: 1, max: 100 };

/** Settings of this device, which no preset changes. */
export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).default('system'),
  orientation: z.enum(ORIENTATIONS).default('automatic'),
  isBrightnessHeld: z.boolean().default(false),
  heldBrightness: createRangeSchema(HELD_BRIGHTNESS_RANGE).default(80),
  /** Null follows the device. */
  language: z.string().nullable().default(null),
  hasOpenedMenu: z.boolean().default(false),
  hasSeenLockExplanation: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
