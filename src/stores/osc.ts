import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { OscArgument } from '@/services/osc-transport';
import type { NumberRange } from '@/setup/limits';
import { createRangeSchema } from '@/setup/schema';

import type { Persistence } from './persistence';

export const LISTEN_PORT_RANGE: NumberRange = { min: 1024, max: 65535 };
export const FEEDBACK_PORT_RANGE: NumberRange = { min: 1, max: 65535 };

/** Addresses from 224.0.0.0 up are multicast, reserved or broadcast. */
const UNICAST_FIRST_OCTET_RANGE: NumberRange = { min: 1, max: 223 };

function isUnicastAddress(host: string): boolean {
  const { min, max } = UNICAST_FIRST_OCTET_RANGE;
  const firstOctet = parseInt(host, 10);
  return firstOctet >= min && firstOctet <= max;
}

export const oscSettingsSchema = z.object({
  enabled: z.boolean().default(false),
  listenPort: createRangeSchema(LISTEN_PORT_RANGE).int().default(8000),
  feedbackEnabled: z.boolean().default(false),
  /** The controller's address. While it is empty, no feedback is sent. */
  feedbackHost: z.ipv4().refine(isUnicastAddress).or(z.literal('')).default(''),
  feedbackPort: createRangeSchema(FEEDBACK_PORT_RANGE).int().default(9000),
  /** Whether messages from any host but `feedbackHost` are ignored. */
  isSenderRestricted: z.boolean().default(false),
});

export type OscSettings = z.infer<typeof oscSettingsSchema>;

export interface OscStatus {
  isListening: boolean;
  /** Why the switch turned itself off. */
  error: { code: 'portUnavailable' | 'socketFailed'; port: number } | null;
  /** Null with no network, and undefined until it is first read. */
  ipAddress: string | null | undefined;
}

/** Why a message did not run. The other fields fill the reason's text. */
export type OscReason =
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'otherSender'; host: string }
  | {
      code:
        | 'malformed'
        | 'unsupportedType'
        | 'tooFewArguments'
        | 'unexpectedArguments'
        | 'notANumber'
        | 'normalizedColor'
        | 'buttonRelease'
        | 'markers_full'
        | 'no_video'
        | 'preset_not_found';
    };

export interface OscLogEntry {
  /** ISO 8601. */
  at: string;
  address: string;
  args: OscArgument[];
  result: 'ok' | 'unknown' | 'badArgs';
  reason?: OscReason;
}

export interface OscStores {
  oscSettings: StoreApi<OscSettings>;
  oscStatus: StoreApi<OscStatus>;
  /** Newest first, and in memory only. */
  oscLog: StoreApi<{ entries: OscLogEntry[] }>;
}

export async function loadOscStores(
  persistence: Persistence,
): Promise<OscStores> {
  return {
    oscSettings: await persistence.loadStore(
      'osc',
      oscSettingsSchema,
      oscSettingsSchema.parse({}),
    ),
    oscStatus: createStore<OscStatus>(() => ({
      isListening: false,
      error: null,
      ipAddress: undefined,
    })),
    oscLog: createStore<{ entries: OscLogEntry[] }>(() => ({ entries: [] })),
  };
}
