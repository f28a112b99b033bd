import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addOverlays } from '@/commands/overlays';
import { useApp, useSetup } from '@/components/app/app-context';
import { askSourceAndImport } from '@/components/media/media-dialogs';
import { useStagePixelSize } from '@/components/media/use-media';
import { FileTaskCard } from '@/components/menu/file-task-card';
import { TabFrame } from '@/components/menu/tab-page';
import { BackgroundSection } from '@/components/overlays/background-section';
import { OverlayList } from '@/components/overlays/overlay-list';
import { Button, EmptyState, Section } from '@/components/ui';

export function OverlaysTab(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const stageSize = useStagePixelSize();
  const overlayCount = useSetup(setup => setup.overlays.length);
  const addProps = {
    icon: 'add',
    label: t('overlays.add'),
    onPress: () =>
      askSourceAndImport(app, t('overlays.add'), source =>
        addOverlays(app, source, stageSize),
      ),
  } as const;

  return (
    <TabFrame counter={overlayCount > 0 ? String(overlayCount) : undefined}>
      {/* Outside the list, so that progress shows however far it is scrolled. */}
      <View className="px-4">
        <FileTaskCard tab="overlays" />
      </View>
      <OverlayList
        header={
          <View className="gap-1">
            <BackgroundSection />
            {overlayCount > 0 && (
              <Section
                title={t('overlays.list')}
                accessory={
                  <Button {...addProps} variant="link" size="small" />
                }>
                {null}
              </Section>
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon="layers-outline"
            text={t('overlays.empty')}
            detail={t('overlays.emptyHint')}>
            <Button {...addProps} variant="primary" />
          </EmptyState>
        }
      />
    </TabFrame>
  );
}
