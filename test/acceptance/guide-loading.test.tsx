import { openTab, press, renderApp } from '../support/render-app';

const mockEvaluatedModules: string[] = [];

jest.mock('react-native-markdown-display', () => {
  mockEvaluatedModules.push('markdown');
  return jest.requireActual('react-native-markdown-display');
});

jest.mock('@/locales/en/guide', () => {
  mockEvaluatedModules.push('pages');
  return jest.requireActual('@/locales/en/guide');
});

test('evaluates the Markdown parser and the pages only when a page opens', async () => {
  await openTab(await renderApp(), 'Guide');
  expect(mockEvaluatedModules).toEqual([]);

  await press('Quick start');

  expect(mockEvaluatedModules).toEqual(['markdown', 'pages']);
});
