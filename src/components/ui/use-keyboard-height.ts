import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** How much of the window's bottom the soft keyboard covers. */
export function useKeyboardHeight(): number {
  const windowHeight = useSafeAreaFrame().height;
  const [keyboardTop, setKeyboardTop] = useState<number | null>(null);

  useEffect(() => {
    // Android sends only the Did events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, event =>
        setKeyboardTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setKeyboardTop(null)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // iOS reports screenY 0 when "Prefer Cross-Fade Transitions" is on.
  return keyboardTop ? Math.max(0, windowHeight - keyboardTop) : 0;
}
