import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setLanguage } from '@/commands/language';
import { useApp, usePreferences } from '@/components/app/app-context';
import { Card, Choice, ChoiceGroup, Icon, Row } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/locales/languages';
import { findLanguage, matchLanguage } from '@/locales/match-language';

interface LanguageChoiceProps {
  language: Language | null;
  label: string;
  detail?: string;
}

function LanguageChoice({
  language,
  label,
  detail,
}: LanguageChoiceProps): ReactElement {
  const app = useApp();
  const chosenLanguage = usePreferences(
    preferences => findLanguage(preferences.language ?? '') ?? null,
  );
  const isSelected = language === chosenLanguage;
  return (
    <Choice
      label={label}
      isSelected={isSelected}
      onSelect={() => setLanguage(app, language)}>
      <Row label={label} detail={detail}>
        {isSelected && <Icon name="checkmark" color="primaryText" />}
      </Row>
    </Choice>
  );
}

export function LanguagePicker(): ReactElement {
  const { localization } = useApp().services;
  const { t } = useTranslation();
  const deviceLanguage = matchLanguage(localization.getLanguageTags());
  return (
    <ChoiceGroup label={t('guide.language')} className="gap-3">
      <Card>
        <LanguageChoice
          language={null}
          label={t('guide.deviceLanguage')}
          detail={LANGUAGE_NAMES[deviceLanguage]}
        />
      </Card>
      <Card>
        {LANGUAGES.map(language => (
          <LanguageChoice
            key={language}
            language={language}
            label={LANGUAGE_NAMES[language]}
          />
        ))}
      </Card>
    </ChoiceGroup>
  );
}
