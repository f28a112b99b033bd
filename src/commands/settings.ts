import { DEFAULT_EXPORT_OPTIONS } from '@/export/export-size';
import { DEFAULT_SETUP } from '@/setup/defaults';
import { hasMenuGesture, type GestureConfig } from '@/setup/schema';
import { DEFAULT_PREFERENCES, type Preferences } from '@/stores/preferences';

import type { AppInstance } from './app-instance';
import { replaceSetup } from './replace-setup';

export function updateMenuGestures(
  app: AppInstance,
  changes: Partial<GestureConfig>,
): 'ok' | 'last_gesture' {
  const gesture = { ...app.stores.setup.getState().gesture, ...changes };
  if (!hasMenuGesture(gesture)) {
    return 'last_gesture';
  }
  app.stores.setup.setState({ gesture });
  return 'ok';
}

export function updatePreferences(
  app: AppInstance,
  changes: Partial<Preferences>,
): void {
  app.stores.preferences.setState(changes);
}

/** Keeps OSC settings, presets, takes and the language. */
export function resetToDefaults(app: AppInstance): void {
  const { appearance, orientation, isBrightnessHeld, heldBrightness } =
    DEFAULT_PREFERENCES;
  replaceSetup(app, DEFAULT_SETUP);
  app.stores.exportOptions.setState(DEFAULT_EXPORT_OPTIONS);
  updatePreferences(app, {
    appearance,
    orientation,
    isBrightnessHeld,
    heldBrightness,
  });
}
