import { applyLanguage } from '@/locales/i18n';
import type { Language } from '@/locales/languages';

import type { AppInstance } from './app-instance';

/** Null follows the device. */
export async function setLanguage(
  app: AppInstance,
  language: Language | null,
): Promise<void> {
  app.stores.preferences.setState({ language });
  const deviceLanguageTags = app.services.localization.getLanguageTags();
  await applyLanguage(app.i18n, language, deviceLanguageTags);
}
