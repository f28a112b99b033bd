import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { englishStrings } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export async function createI18n(
  _chosenLanguage: string | null,
  _deviceLanguageTags: string[],
): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: englishStrings } },
    // Strings are drawn as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
