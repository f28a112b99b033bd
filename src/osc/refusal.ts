import type { OscReason } from '@/stores/osc';

/** Thrown before anything changes; dispatch logs the message as `badArgs`. */
export class OscRefusalError extends Error {
  constructor(readonly reason: OscReason) {
    super(`OSC message refused: ${reason.code}`);
  }
}
