import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Article } from '@/components/guide/article';
import { LanguagePicker } from '@/components/guide/language-picker';
import { PageRow } from '@/components/guide/page-row';
import { Subpage } from '@/components/guide/subpage';
import { useLanguage } from '@/components/guide/use-language';
import { TabPage } from '@/components/menu/tab-page';
import { Card, Icon, PressableRow } from '@/components/ui';
import { GUIDE_PAGE_IDS, type GuidePageId } from '@/locales/guide-pages';
import { LANGUAGE_NAMES } from '@/locales/languages';

type GuideRoute = 'contents' | 'language' | GuidePageId;

export function GuideTab(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [route, setRoute] = useState<GuideRoute>('contents');

  if (route === 'contents') {
    return (
      <TabPage>
        <Card>
          <PressableRow
            label={t('guide.language')}
            value={LANGUAGE_NAMES[language]}
            leading={<Icon name="language" color="primaryText" />}
            onPress={() => setRoute('language')}
          />
        </Card>
        <Card>
          {GUIDE_PAGE_IDS.map(pageId => (
            <PageRow key={pageId} pageId={pageId} onOpen={setRoute} />
          ))}
        </Card>
      </TabPage>
    );
  }

  const isPicker = route === 'language';
  // The key returns the scroll position to the top on the next page.
  return (
    <Subpage
      key={route}
      title={t(isPicker ? 'guide.language' : `guide.pages.${route}.title`)}
      onBack={() => setRoute('contents')}>
      {isPicker ? (
        <LanguagePicker />
      ) : (
        <Article pageId={route} onOpen={setRoute} />
      )}
    </Subpage>
  );
}
