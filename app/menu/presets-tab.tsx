import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp, useUi } from '@/components/app/app-context';
import { FileTaskCard } from '@/components/menu/file-task-card';
import { TabFrame } from '@/components/menu/tab-page';
import { IncomingFileOffer } from '@/components/presets/incoming-file-offer';
import { requestImport, requestSave } from '@/components/presets/preset-flows';
import { PresetList } from '@/components/presets/preset-list';
import { PreviousSetupCard } from '@/components/presets/previous-setup-card';
import {
  Button,
  ButtonRow,
  EmptyState,
  Notice,
  ScrollArea,
} from '@/components/ui';
import { MAX_PRESET_COUNT } from '@/presets/schema';

export function PresetsTab(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const presetCount = useStore(
    app.stores.presetIndex,
    index => index.presets.length,
  );
  const isBusy = useUi(ui => ui.fileTask?.tab === 'presets');
  const isEmpty = presetCount === 0;
  const isFull = presetCount >= MAX_PRESET_COUNT;

  const saveButton = (
    <Button
      label={t('presets.saveCurrent')}
      icon="add"
      variant="primary"
      isUnavailable={isFull}
      onPress={() => requestSave(app)}
    />
  );

  return (
    <TabFrame counter={`${presetCount}/${MAX_PRESET_COUNT}`}>
      {/* A new key scrolls to the top, where the progress appears. */}
      <ScrollArea key={String(isBusy)}>
        {isBusy ? <FileTaskCard tab="presets" /> : <IncomingFileOffer />}
        {!isBusy && !isEmpty && (
          <ButtonRow>
            {saveButton}
            <Button
              label={t('presets.import')}
              icon="download-outline"
              isUnavailable={isFull}
              onPress={() => requestImport(app)}
            />
          </ButtonRow>
        )}
        {isFull && (
          <Notice
            tone="info"
            text={t('presets.full', { max: MAX_PRESET_COUNT })}
          />
        )}
        <PreviousSetupCard />
        {!isEmpty && <PresetList />}
        {!isBusy && isEmpty && (
          <EmptyState icon="bookmark-outline" text={t('presets.empty')}>
            {saveButton}
            <Button
              label={t('presets.importFile')}
              variant="link"
              onPress={() => requestImport(app)}
            />
          </EmptyState>
        )}
      </ScrollArea>
    </TabFrame>
  );
}
