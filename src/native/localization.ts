import { getLocales } from 'expo-localization';

import type { Localization } from '@/services/device';

export const localization: Localization = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
