import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { AppInstance } from '@/commands/app-instance';
import type { OscMessage } from '@/services/osc-transport';
import type { OscLogEntry, OscReason } from '@/stores/osc';

const MAX_ENTRY_COUNT = 20;
const MAX_ARGUMENT_COUNT = 8;
const MAX_TEXT_LENGTH = 60;

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) {
    return text;
  }
  // Slicing first keeps a 64 KB string from being segmented whole.
  const graphemes = [...splitGraphemes(text.slice(0, MAX_TEXT_LENGTH + 1))];
  return `${graphemes.slice(0, -1).join('')}…`;
}

export function logMessage(
  app: AppInstance,
  { address, args }: OscMessage,
  result: OscLogEntry['result'],
  reason?: OscReason,
): void {
  const entry: OscLogEntry = {
    at: new Date().toISOString(),
    address: truncateText(address),
    args: args
      .slice(0, MAX_ARGUMENT_COUNT)
      .map(value => (typeof value === 'string' ? truncateText(value) : value)),
    result,
    reason,
  };
  app.stores.oscLog.setState(({ entries }) => ({
    entries: [entry, ...entries.slice(0, MAX_ENTRY_COUNT - 1)],
  }));
}
