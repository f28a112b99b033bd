import { LANGUAGES, type Language } from './languages';

/** By its script, or by its region when the tag names no script. */
const TRADITIONAL_CHINESE_TAG = /^zh-(hant|tw|hk|mo)\b/i;

function getPrimarySubtag(tag: string): string | undefined {
  return tag.toLowerCase().split('-')[0];
}

export function findLanguage(tag: string): Language | undefined {
  return TRADITIONAL_CHINESE_TAG.test(tag)
    ? undefined
    : LANGUAGES.find(
        language => getPrimarySubtag(language) === getPrimarySubtag(tag),
      );
}

/** The language of the first BCP 47 tag that has one, or else English. */
export function matchLanguage(tags: string[]): Language {
  return tags.map(findLanguage).find(Boolean) ?? 'en';
}
