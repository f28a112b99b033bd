import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { IconName } from '@/config/icons';

import { IconTile } from './icon';
import { Text } from './text';
import { useKeyboardHeight } from './use-keyboard-height';

const SCREEN_MARGIN = 12;
/** In less height than this, the buttons need the icon's room. */
const MIN_HEIGHT_FOR_ICON = 480;

interface DialogFrameProps {
  title: string;
  message?: string;
  icon?: IconName;
  onPressOutside?: () => void;
  children: ReactNode;
}

/** A centered card over a scrim, clear of cutouts and the soft keyboard. */
export function DialogFrame({
  title,
  message,
  icon,
  onPressOutside,
  children,
}: DialogFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const hasIconRoom = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View
      testID="dialog-area"
      className="absolute inset-0 items-center justify-center px-6"
      style={{
        paddingTop: insets.top + SCREEN_MARGIN,
        paddingBottom: Math.max(insets.bottom, keyboardHeight) + SCREEN_MARGIN,
      }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onPressOutside}
        className="absolute inset-0 bg-black/60"
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-[360px] shrink overflow-hidden rounded-sheet bg-card">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2.5 px-5 pb-4 pt-6">
          <View className="items-center gap-2 pb-2">
            {icon && hasIconRoom && <IconTile name={icon} size="medium" />}
            <Text
              role="heading"
              variant="heading"
              className="max-w-full text-center">
              {title}
            </Text>
            {message !== undefined && (
              <Text
                variant="note"
                color="textSecondary"
                className="max-w-full text-center">
                {message}
              </Text>
            )}
          </View>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
