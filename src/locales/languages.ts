import type { GuidePages } from './guide-pages';

/** Each language's name in that language, in the picker's order. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

interface Loaders {
  loadStrings: () => object;
  loadGuide: () => Promise<{ guidePages: GuidePages }>;
}

/**
 * A module is evaluated when its loader first runs. JSON takes require(): Node
 * refuses to import() it without an attribute, and Metro refuses the attribute.
 */
export const LANGUAGE_LOADERS: Record<Language, Loaders> = {
  en: {
    loadStrings: () => require('./en/strings.json'),
    loadGuide: () => import('./en/guide'),
  },
  de: {
    loadStrings: () => require('./de/strings.json'),
    loadGuide: () => import('./de/guide'),
  },
  es: {
    loadStrings: () => require('./es/strings.json'),
    loadGuide: () => import('./es/guide'),
  },
  fr: {
    loadStrings: () => require('./fr/strings.json'),
    loadGuide: () => import('./fr/guide'),
  },
  it: {
    loadStrings: () => require('./it/strings.json'),
    loadGuide: () => import('./it/guide'),
  },
  nl: {
    loadStrings: () => require('./nl/strings.json'),
    loadGuide: () => import('./nl/guide'),
  },
  'pt-BR': {
    loadStrings: () => require('./pt-BR/strings.json'),
    loadGuide: () => import('./pt-BR/guide'),
  },
  ja: {
    loadStrings: () => require('./ja/strings.json'),
    loadGuide: () => import('./ja/guide'),
  },
  ko: {
    loadStrings: () => require('./ko/strings.json'),
    loadGuide: () => import('./ko/guide'),
  },
  'zh-Hans': {
    loadStrings: () => require('./zh-Hans/strings.json'),
    loadGuide: () => import('./zh-Hans/guide'),
  },
};

export function loadStrings(language: Language): object {
  return LANGUAGE_LOADERS[language].loadStrings();
}

export async function loadGuidePages(language: Language): Promise<GuidePages> {
  return (await LANGUAGE_LOADERS[language].loadGuide()).guidePages;
}
