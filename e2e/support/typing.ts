import { DEFAULT_SETUP } from '@/setup/defaults';
import type { Setup, TypedText } from '@/setup/schema';

import type { Preview } from './preview';

export async function launchTyping(
  preview: Preview,
  typedText: Partial<TypedText> = {},
  setup: Partial<Setup> = {},
): Promise<void> {
  await preview.launch({
    ...setup,
    typedText: { ...DEFAULT_SETUP.typedText, enabled: true, ...typedText },
  });
}
