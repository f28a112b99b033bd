import type { HardwareInput, KeyCombination } from '@/services/hardware-input';
import type { Unsubscribe } from '@/services/subscription';

function subscribeToWindow<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
): Unsubscribe {
  window.addEventListener(name, listener, { capture: true });
  return () => window.removeEventListener(name, listener, { capture: true });
}

export function createBrowserHardwareInput(): HardwareInput {
  let capturedKeys: KeyCombination[] = [];
  return {
    setCapturedKeys(combinations) {
      capturedKeys = combinations;
    },
    subscribeToKeys: listener =>
      subscribeToWindow('keydown', event => {
        const keyName = event.key === ' ' ? 'space' : event.key.toLowerCase();
        const combination = capturedKeys.find(
          ({ key, hasCommandModifier }) =>
            key.toLowerCase() === keyName &&
            hasCommandModifier === (event.metaKey || event.ctrlKey),
        );
        if (combination && !event.shiftKey && !event.altKey) {
          event.preventDefault();
          event.stopPropagation();
          listener({ ...combination, isRepeat: event.repeat });
        }
      }),
    subscribeToShiftClick: listener =>
      subscribeToWindow('click', event => event.shiftKey && listener()),
    hasPointer: () => matchMedia('(any-pointer: fine)').matches,
  };
}
