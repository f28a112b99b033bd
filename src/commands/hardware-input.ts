import type { KeyCombination, KeyPress } from '@/services/hardware-input';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '@/services/subscription';

import type { AppInstance } from './app-instance';
import { toggleBlackout } from './backdrop';
import { runCue } from './cue';
import { addMarker, toggleMarkersHidden } from './markers';
import { goBack, openMenu, toggleMenu } from './menu';
import { resetTake } from './reset-take';
import { typeText } from './typing';
import { rewindVideo, toggleVideo } from './video';

interface Shortcut extends KeyCombination {
  run: (app: AppInstance) => unknown;
}

function createShortcut(key: string, run: Shortcut['run']): Shortcut {
  return { key, hasCommandModifier: false, run };
}

const MENU_SHORTCUTS: Shortcut[] = [
  { key: 'k', hasCommandModifier: true, run: toggleMenu },
  createShortcut('Escape', goBack),
];

const STAGE_SHORTCUTS: Shortcut[] = [
  ...MENU_SHORTCUTS,
  createShortcut('Tab', toggleBlackout),
  createShortcut('Space', toggleVideo),
  createShortcut('Backspace', rewindVideo),
  createShortcut('m', addMarker),
  createShortcut('h', toggleMarkersHidden),
  createShortcut('r', resetTake),
];

/** A text input would move the focus on Tab, so it is inserted from here. */
const TYPING_SHORTCUTS: Shortcut[] = [
  ...MENU_SHORTCUTS,
  createShortcut('Tab', app => typeText(app, '\t')),
];

function getActiveShortcuts(app: AppInstance): Shortcut[] {
  const { isMenuOpen, isFieldFocused, dialogs } = app.stores.ui.getState();
  if (isMenuOpen && (isFieldFocused || dialogs.length > 0)) {
    return MENU_SHORTCUTS;
  }
  const { typedText } = app.stores.setup.getState();
  return typedText.enabled ? TYPING_SHORTCUTS : STAGE_SHORTCUTS;
}

function handleKeyPress(app: AppInstance, press: KeyPress): void {
  const shortcut = getActiveShortcuts(app).find(
    ({ key, hasCommandModifier }) =>
      key === press.key && hasCommandModifier === press.hasCommandModifier,
  );
  if (shortcut && !press.isRepeat) {
    runCue(app, () => shortcut.run(app));
  }
}

function handleShiftClick(app: AppInstance): void {
  const { isMenuOpen, isLocked } = app.stores.ui.getState();
  if (!isMenuOpen && !isLocked) {
    openMenu(app);
  }
}

export function startHardwareInput(app: AppInstance): Unsubscribe {
  const { hardwareInput, lifecycle } = app.services;
  let capturedShortcuts: Shortcut[] | null = null;

  function captureActiveKeys(): void {
    const shortcuts = getActiveShortcuts(app);
    if (shortcuts !== capturedShortcuts) {
      capturedShortcuts = shortcuts;
      hardwareInput.setCapturedKeys(
        shortcuts.map(({ key, hasCommandModifier }) => ({
          key,
          hasCommandModifier,
        })),
      );
    }
  }

  captureActiveKeys();
  return combineSubscriptions([
    app.stores.ui.subscribe(captureActiveKeys),
    app.stores.setup.subscribe(captureActiveKeys),
    hardwareInput.subscribeToKeys(press => handleKeyPress(app, press)),
    hardwareInput.subscribeToShiftClick(() => handleShiftClick(app)),
    lifecycle.subscribeToBackButton(() => goBack(app)),
  ]);
}
