import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/app/app-context';
import { Button, Notice } from '@/components/ui';
import { PRESET_FILE_EXTENSION } from '@/presets/names';

import { discardIncomingFile, importIncomingFile } from './preset-flows';

/** Offers the files opened with the app, one at a time. */
export function IncomingFileOffer(): ReactElement | null {
  const app = useApp();
  const { t } = useTranslation();
  const file = useStore(app.stores.incomingFiles, state => state.files[0]);
  if (!file) {
    return null;
  }
  // An Android content URI often ends in a row number instead of a name.
  const text = file.name.toLowerCase().endsWith(`.${PRESET_FILE_EXTENSION}`)
    ? t('presets.incoming.text', { fileName: file.name })
    : t('presets.incoming.textWithoutName');
  return (
    <Notice tone="info" text={text}>
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          label={t('presets.incoming.import')}
          variant="primary"
          size="small"
          onPress={() => importIncomingFile(app, file)}
        />
        <Button
          label={t('presets.incoming.discard')}
          variant="quiet"
          size="small"
          onPress={() => discardIncomingFile(app, file)}
        />
      </View>
    </Notice>
  );
}
