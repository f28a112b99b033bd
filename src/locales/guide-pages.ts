export const GUIDE_PAGE_IDS = [
  'quickStart',
  'color',
  'markers',
  'media',
  'presets',
  'remote',
  'keys',
] as const;

export type GuidePageId = (typeof GUIDE_PAGE_IDS)[number];

/**
 * The Markdown of each page, without its title. Bold is kept for the name of a
 * tab or control, spelled as in that language's interface strings. Code spans
 * are the same in every language.
 */
export type GuidePages = Record<GuidePageId, string>;
