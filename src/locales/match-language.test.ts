import { matchLanguage } from './match-language';

test.each([
  ['de-AT', 'de'],
  ['fr-CA', 'fr'],
  ['es-419', 'es'],
  ['it-CH', 'it'],
  ['nl-BE', 'nl'],
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt-BR'],
  ['ja', 'ja'],
  ['KO-kr', 'ko'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
])('matches %s to %s', (tag, expectedLanguage) => {
  expect(matchLanguage([tag])).toBe(expectedLanguage);
});

test.each(['zh-Hant', 'zh-Hant-CN', 'zh-TW', 'zh-HK'])(
  'passes over Traditional Chinese %s for the next language',
  tag => {
    expect(matchLanguage([tag, 'ja-JP'])).toBe('ja');
  },
);

test('takes the first supported language in the list', () => {
  expect(matchLanguage(['sv-SE', 'fr-FR', 'de-DE'])).toBe('fr');
});

test('does not mistake Konkani for Korean', () => {
  expect(matchLanguage(['kok-IN'])).toBe('en');
});

test('falls back to English for an empty list', () => {
  expect(matchLanguage([])).toBe('en');
});
