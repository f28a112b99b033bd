import type { HardwareInput } from '@/services/hardware-input';

import {
  requireHardwareInputModule,
  type HardwareInputModule,
  type KeyEvent,
} from '../../modules/hardware-input';

function isRepeatOf(event: KeyEvent, previousEvent: KeyEvent | null): boolean {
  return (
    event.pressId === previousEvent?.pressId && event.key === previousEvent.key
  );
}

export function createNativeHardwareInput(
  nativeModule: HardwareInputModule = requireHardwareInputModule(),
): HardwareInput {
  return {
    setCapturedKeys(combinations) {
      nativeModule.setCapturedKeys(combinations);
    },

    subscribeToKeys(listener) {
      let previousEvent: KeyEvent | null = null;
      const subscription = nativeModule.addListener('onKey', event => {
        const isRepeat = isRepeatOf(event, previousEvent);
        previousEvent = event;
        listener({
          key: event.key,
          hasCommandModifier: event.hasCommandModifier,
          isRepeat,
        });
      });
      return () => subscription.remove();
    },

    subscribeToShiftClick(listener) {
      const subscription = nativeModule.addListener('onShiftClick', listener);
      return () => subscription.remove();
    },

    hasPointer: () => nativeModule.hasPointer(),
  };
}
