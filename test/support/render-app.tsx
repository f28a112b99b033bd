import { readFileSync } from 'node:fs';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import type { Viewport } from '@/setup/stage-geometry';

import { AppView } from '../../app/app-view';
import { launchApp, type LaunchedApp, type LaunchOptions } from './launch-app';

type Display = Omit<Viewport, 'pointScale'>;

export const PORTRAIT_DISPLAY: Display = {
  width: 390,
  height: 844,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const LANDSCAPE_DISPLAY: Display = {
  width: 844,
  height: 390,
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};

// Without these calls NativeWind's runtime, which phones run, is skipped.
beforeEach(() => {
  setupAllComponents();
  registerCSS(readFileSync(`${process.env.NATIVE_CSS_PATH}`, 'utf8'), {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  jest.useFakeTimers();
});

/** Advances the fake clock, letting promises and renders finish on the way. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Reports a display as the native safe-area view does, also on rotation. */
export function setDisplay({ width, height, insets }: Display): void {
  const provider = screen.UNSAFE_root.find(
    node => String(node.type) === 'RNCSafeAreaProvider',
  );
  act(() =>
    provider.props.onInsetsChange({
      nativeEvent: { insets, frame: { x: 0, y: 0, width, height } },
    }),
  );
}

/** Launches and draws the app on a portrait phone, under fake timers. */
export async function renderApp(options?: LaunchOptions): Promise<LaunchedApp> {
  const launched = await launchApp(options);
  const { unmount } = render(<AppView app={launched.app} />);
  setDisplay(PORTRAIT_DISPLAY);
  await advanceTime(0);
  return {
    ...launched,
    forceQuit() {
      unmount();
      return launched.forceQuit();
    },
  };
}

export async function pressKey(
  { services }: LaunchedApp,
  key: string,
  hasCommandModifier = false,
): Promise<void> {
  await act(async () => {
    services.hardwareInput.pressKey(key, { hasCommandModifier });
  });
}

/** Presses the button, switch, radio or tab with this accessible name. */
export async function press(name: string): Promise<void> {
  const controls = screen.getAllByRole(/^(button|switch|radio|tab)$/, { name });
  // A dialog's button comes after the one that opened it.
  fireEvent.press(controls.at(-1)!);
  await advanceTime(0);
}

export async function openTab(
  launched: LaunchedApp,
  name: string,
): Promise<void> {
  if (!screen.queryByTestId('menu')) {
    await pressKey(launched, 'k', true);
  }
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(0);
}

export async function submitField(name: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(name), text);
  fireEvent(screen.getByLabelText(name), 'submitEditing');
  await advanceTime(0);
}
