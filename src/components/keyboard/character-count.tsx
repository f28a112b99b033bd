import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { MAX_TYPED_TEXT_LENGTH } from '@/setup/limits';

export function CharacterCount({ count }: { count: number }): ReactElement {
  return (
    <Text
      variant="mono"
      color={count < MAX_TYPED_TEXT_LENGTH ? 'primaryText' : 'warning'}>
      {`${count}/${MAX_TYPED_TEXT_LENGTH}`}
    </Text>
  );
}
