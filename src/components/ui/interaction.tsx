import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { LayoutRectangle, TextInput } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

interface InteractionState {
  focusedField: TextInput | null;
  /** The slider being held: its row's window frame and a copy of the row. */
  heldSlider: { frame: LayoutRectangle; row: ReactElement } | null;
}

interface Interaction {
  store: StoreApi<InteractionState>;
  playTick: () => void;
}

const InteractionContext = createContext<Interaction | null>(null);

interface InteractionProviderProps {
  playTick: () => void;
  onFieldFocusChange: (isFocused: boolean) => void;
  children: ReactNode;
}

/** Lets containers react to the control that the user is operating. */
export function InteractionProvider({
  playTick,
  onFieldFocusChange,
  children,
}: InteractionProviderProps): ReactElement {
  const [store] = useState(() =>
    createStore<InteractionState>(() => ({
      focusedField: null,
      heldSlider: null,
    })),
  );
  useEffect(
    () =>
      store.subscribe(({ focusedField }, previous) => {
        if (focusedField !== previous.focusedField) {
          onFieldFocusChange(focusedField !== null);
        }
      }),
    [store, onFieldFocusChange],
  );
  const interaction = useMemo(() => ({ store, playTick }), [store, playTick]);
  return (
    <InteractionContext value={interaction}>{children}</InteractionContext>
  );
}

export function useInteraction(): Interaction {
  const interaction = use(InteractionContext);
  if (!interaction) {
    throw new Error('useInteraction requires an InteractionProvider ancestor');
  }
  return interaction;
}
