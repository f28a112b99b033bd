import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { runCue } from '@/commands/cue';
import { showActionsDialog } from '@/commands/dialogs';
import { resetToDefaults } from '@/commands/settings';
import { showToast } from '@/commands/toasts';
import { useApp } from '@/components/app/app-context';
import { TabPage } from '@/components/menu/tab-page';
import { GestureSection } from '@/components/settings/gesture-section';
import { ScreenSection } from '@/components/settings/screen-section';
import { SecondDisplayRow } from '@/components/settings/second-display-row';
import { Card, PressableRow } from '@/components/ui';

export function SettingsTab(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();

  async function confirmReset(): Promise<void> {
    const answer = await showActionsDialog(app, {
      title: t('settings.resetTitle'),
      message: t('settings.resetMessage'),
      actions: [
        { id: 'reset', label: t('settings.resetConfirm'), variant: 'danger' },
      ],
    });
    if (answer === 'reset') {
      await runCue(app, () => resetToDefaults(app));
      showToast(app, { tone: 'success', text: t('settings.resetDone') });
    }
  }

  return (
    <TabPage>
      <GestureSection />
      <ScreenSection />
      <SecondDisplayRow />
      <Card>
        <PressableRow
          label={t('settings.reset')}
          labelColor="danger"
          trailingIcon={null}
          onPress={confirmReset}
        />
      </Card>
    </TabPage>
  );
}
