import { englishStrings } from './en';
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

type Loaders = [
  loadStrings: () => object,
  loadGuide: () => Promise<{ guidePages: GuidePages }>,
];

/**
 * A module is evaluated when its loader first runs. JSON takes require(): Node
 * refuses to import() it without an attribute, and Metro refuses the attribute.
 */
export const LANGUAGE_LOADERS: { en: Loaders } & Partial<
  Record<Language, Loaders>
> = {
  en: [() => englishStrings, () => import('./en/guide')],
};

export function loadStrings(language: Language): object {
  const [load] = LANGUAGE_LOADERS[language] ?? LANGUAGE_LOADERS.en;
  return load();
}

export async function loadGuidePages(language: Language): Promise<GuidePages> {
  const [, load] = LANGUAGE_LOADERS[language] ?? LANGUAGE_LOADERS.en;
  return (await load()).guidePages;
}
