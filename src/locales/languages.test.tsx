import { render, screen } from '@testing-library/react-native';

import { MarkdownView } from '@/components/guide/markdown-view';
import { OSC_COMMANDS } from '@/osc/address-table';

import { guidePages as englishPages } from './en/guide';
import englishStrings from './en/strings.json';
import { GUIDE_PAGE_IDS } from './guide-pages';
import {
  LANGUAGES,
  loadGuidePages,
  loadStrings,
  type Language,
} from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const OSC_ADDRESS = /(?<![\w/+])(?:\/[a-z]+)+/g;
const CODE_SPAN = /`.*?`/g;
const BOLD_SPAN = /\*\*.*?\*\*/g;
const BLOCK_MARKER = /^(?:#+|-|\d+\.|>|\|)(?= )/gm;

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listMatches(text: string, pattern: RegExp) {
  return [...new Set(text.match(pattern))].sort();
}

/** The English strings under the keys that `language`'s plural rules need. */
function getExpectedStrings(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return flattenStrings(englishStrings).flatMap<[string, string]>(
    ([key, text]) => {
      if (key.endsWith('_other')) {
        return pluralCategories.map(category => [
          key.replace(PLURAL_SUFFIX, `_${category}`),
          text,
        ]);
      }
      return PLURAL_SUFFIX.test(key) ? [] : [[key, text]];
    },
  );
}

function mapMatches(entries: [string, string][], pattern: RegExp) {
  return Object.fromEntries(
    entries.map(([key, text]) => [key, listMatches(text, pattern)]),
  );
}

test('the Guide names only OSC addresses that exist', () => {
  const knownAddresses = [
    ...OSC_COMMANDS.map(command => command.address),
    '/ack',
    '/screen/error',
  ];

  expect(knownAddresses).toEqual(
    expect.arrayContaining(listMatches(englishPages.remote, OSC_ADDRESS)),
  );
});

describe.each(LANGUAGES)('%s', language => {
  const expectedStrings = getExpectedStrings(language);
  const strings = flattenStrings(loadStrings(language));
  let pages: typeof englishPages;

  beforeAll(async () => {
    pages = await loadGuidePages(language);
  });

  test('has every string, in each of its plural forms', () => {
    expect(strings.map(([key]) => key).sort()).toEqual(
      expectedStrings.map(([key]) => key).sort(),
    );
  });

  test('has no blank string', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test.each([
    ['placeholders', PLACEHOLDER],
    ['OSC addresses', OSC_ADDRESS],
  ])('keeps the %s of each string', (_name, pattern) => {
    expect(mapMatches(strings, pattern)).toEqual(
      mapMatches(expectedStrings, pattern),
    );
  });

  test.each([
    ['code spans', CODE_SPAN],
    ['OSC addresses', OSC_ADDRESS],
  ])('keeps the %s of each Guide page', (_name, pattern) => {
    expect(mapMatches(Object.entries(pages), pattern)).toEqual(
      mapMatches(Object.entries(englishPages), pattern),
    );
  });

  describe.each(GUIDE_PAGE_IDS)('Guide page %s', pageId => {
    test('has the same headings, list items, tips and table rows', () => {
      expect(pages[pageId].match(BLOCK_MARKER)).toEqual(
        englishPages[pageId].match(BLOCK_MARKER),
      );
    });

    test('names controls as the interface does', () => {
      const labels = new Set(strings.map(([, text]) => text));
      const names = listMatches(pages[pageId], BOLD_SPAN).map(span =>
        span.slice(2, -2),
      );

      expect(names.filter(name => !labels.has(name))).toEqual([]);
    });

    test('renders with no Markdown syntax left over', async () => {
      render(<MarkdownView source={pages[pageId]} />);

      expect(await screen.findByTestId('markdown')).not.toHaveTextContent(
        /[*`#|]/,
      );
    });
  });
});
