import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import englishStrings from './en/strings.json';
import { loadStrings } from './languages';
import { matchLanguage } from './match-language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

/** A null or unknown `chosenLanguage` follows the device. */
export async function applyLanguage(
  i18n: I18n,
  chosenLanguage: string | null,
  deviceLanguageTags: string[],
): Promise<void> {
  const language = matchLanguage(
    chosenLanguage
      ? [chosenLanguage, ...deviceLanguageTags]
      : deviceLanguageTags,
  );
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', loadStrings(language));
  }
  await i18n.changeLanguage(language);
}

export async function createI18n(
  chosenLanguage: string | null,
  deviceLanguageTags: string[],
): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: englishStrings } },
    // Strings are drawn as text, never as markup.
    interpolation: { escapeValue: false },
  });
  await applyLanguage(i18n, chosenLanguage, deviceLanguageTags);
  return i18n;
}
