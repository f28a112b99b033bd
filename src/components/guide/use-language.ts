import { useTranslation } from 'react-i18next';

import type { Language } from '@/locales/languages';
import { matchLanguage } from '@/locales/match-language';

/** The language that the interface is in, chosen or taken from the device. */
export function useLanguage(): Language {
  return matchLanguage([useTranslation().i18n.language]);
}
