import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { findMatchingPreset } from '@/commands/preset-index';
import { useApp, useSetup } from '@/components/app/app-context';
import { Card } from '@/components/ui';

import { PresetRow } from './preset-row';

export function PresetList(): ReactElement {
  const index = useStore(useApp().stores.presetIndex);
  const onStageId = useSetup(setup => findMatchingPreset(index, setup)?.id);
  return (
    <Card>
      {index.presets.map(preset => (
        <PresetRow
          key={preset.id}
          preset={preset}
          isOnStage={preset.id === onStageId}
        />
      ))}
    </Card>
  );
}
