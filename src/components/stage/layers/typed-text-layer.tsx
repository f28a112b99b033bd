import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { TypedText } from '@/setup/schema';
import type { Viewport } from '@/setup/stage-geometry';

interface TypedTextLayerProps {
  typedText: TypedText;
  viewport: Viewport;
}

export const TypedTextLayer = memo(function TypedTextLayer({
  typedText,
  viewport,
}: TypedTextLayerProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      className="font-regular"
      style={{
        color: typedText.color,
        fontSize: typedText.fontSize * viewport.pointScale,
      }}>
      {typedText.content}
    </Text>
  );
});
