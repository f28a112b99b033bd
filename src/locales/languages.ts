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
  loadStrings: () => Promise<{ default: object }>,
  loadGuide: () => Promise<{ guidePages: GuidePages }>,
];

/** Metro bundles only the literal paths of import(), hence one line each. */
export const LANGUAGE_LOADERS: { en: Loaders } & Partial<
  Record<Language, Loaders>
> = {
  en: [async () => ({ default: englishStrings }), () => import('./en/guide')],
};

export async function loadStrings(language: Language): Promise<object> {
  const [load] = LANGUAGE_LOADERS[language] ?? LANGUAGE_LOADERS.en;
  return (await load()).default;
}

export async function loadGuidePages(language: Language): Promise<GuidePages> {
  const [, load] = LANGUAGE_LOADERS[language] ?? LANGUAGE_LOADERS.en;
  return (await load()).guidePages;
}
