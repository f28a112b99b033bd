import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui';
import { GUIDE_PAGE_IDS, type GuidePageId } from '@/locales/guide-pages';
import { loadGuidePages, type Language } from '@/locales/languages';

import { CommandList } from './command-list';
import { PageRow } from './page-row';
import { useLanguage } from './use-language';

/** The Markdown parser and the pages are not evaluated until a page opens. */
async function loadMarkdown(
  language: Language,
  pageId: GuidePageId,
): Promise<ReactElement> {
  const [{ MarkdownView }, pages] = await Promise.all([
    import('./markdown-view'),
    loadGuidePages(language),
  ]);
  return <MarkdownView source={pages[pageId]} />;
}

interface ArticleProps {
  pageId: GuidePageId;
  onOpen: (pageId: GuidePageId) => void;
}

export function Article({ pageId, onOpen }: ArticleProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [markdown, setMarkdown] = useState<ReactElement | null>(null);
  const nextPageId = GUIDE_PAGE_IDS[GUIDE_PAGE_IDS.indexOf(pageId) + 1];

  useEffect(() => {
    loadMarkdown(language, pageId).then(setMarkdown);
  }, [language, pageId]);

  return (
    markdown && (
      <>
        {markdown}
        {pageId === 'remote' && <CommandList />}
        {nextPageId && (
          <Section title={t('guide.next')}>
            <Card>
              <PageRow pageId={nextPageId} onOpen={onOpen} />
            </Card>
          </Section>
        )}
      </>
    )
  );
}
