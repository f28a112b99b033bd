import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useApp } from '@/components/app/app-context';
import { Icon, IconButton, Row, useInteraction } from '@/components/ui';
import type { Preset } from '@/presets/schema';

import { requestLoad, showPresetActions } from './preset-flows';
import { formatPresetSummary } from './preset-summary';
import { SetupThumbnail } from './setup-thumbnail';

interface PresetRowProps {
  preset: Preset;
  isOnStage: boolean;
}

export const PresetRow = memo(function PresetRow({
  preset,
  isOnStage,
}: PresetRowProps): ReactElement {
  const app = useApp();
  const { t, i18n } = useTranslation();
  const { playTick } = useInteraction();
  const summary = formatPresetSummary(preset, i18n);
  return (
    <View className="-mr-2.5 flex-row items-center">
      <Pressable
        role="button"
        aria-label={preset.name}
        accessibilityHint={summary}
        onPress={() => {
          playTick();
          void requestLoad(app, preset);
        }}
        className="flex-1 active:opacity-60">
        <Row
          label={preset.name}
          detail={summary}
          leading={
            <SetupThumbnail
              setup={preset.setup}
              thumbnailUri={preset.thumbnailUri}
            />
          }
        />
      </Pressable>
      {isOnStage && (
        <View
          accessible
          role="img"
          aria-label={t('presets.loaded')}
          className="pl-2">
          <Icon name="checkmark-circle" color="primaryText" />
        </View>
      )}
      <IconButton
        label={t('presets.more', { name: preset.name })}
        icon="ellipsis-horizontal"
        variant="quiet"
        onPress={() => showPresetActions(app, preset)}
      />
    </View>
  );
});
