import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { TypedText } from '@/setup/schema';
import type { Viewport } from '@/setup/stage-geometry';
import { getTextBox, getVisibleText } from '@/setup/text-layout';

interface TypedTextLayerProps {
  typedText: TypedText;
  viewport: Viewport;
}

/** Text fills its box from the top, then pushes the oldest lines out of it. */
export const TypedTextLayer = memo(function TypedTextLayer({
  typedText,
  viewport,
}: TypedTextLayerProps): ReactElement {
  const box = getTextBox(typedText, viewport);
  const { x, y, width, height, fontSize, lineHeight } = box;
  return (
    <View
      className="absolute overflow-hidden"
      style={{ left: x, top: y, width, height }}>
      <View
        className="absolute inset-x-0 bottom-0"
        style={{ minHeight: height }}>
        <Text
          testID="typed-text"
          allowFontScaling={false}
          // Android's default strategy moves earlier words as the text grows.
          textBreakStrategy="simple"
          className="font-regular"
          style={{ color: typedText.color, fontSize, lineHeight }}>
          {getVisibleText(typedText.content, box)}
        </Text>
      </View>
    </View>
  );
});
