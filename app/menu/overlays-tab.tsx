import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { addOverlays } from '@/commands/overlays';
import { useApp, useSetup } from '@/components/app/app-context';
import { askSourceAndImport } from '@/components/media/media-dialogs';
import { useStagePixelSize } from '@/components/media/use-media';
import { FileTaskCard } from '@/components/menu/file-task-card';
import { TabFrame } from '@/components/menu/tab-page';
import { BackgroundSection } from '@/components/overlays/background-section';
import { OverlayList } from '@/components/overlays/overlay-list';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  PressableRow,
  Section,
} from '@/components/ui';

/** In a shorter window the empty state would push its button off screen. */
const MIN_EMPTY_STATE_HEIGHT = 720;

function NoOverlays({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  if (useWindowDimensions().height < MIN_EMPTY_STATE_HEIGHT) {
    return (
      <View className="pt-1">
        <Section title={t('overlays.empty')}>
          <Card>
            <PressableRow
              label={t('overlays.add')}
              detail={t('overlays.emptyHint')}
              leading={<IconTile name="layers-outline" />}
              onPress={onAdd}
            />
          </Card>
        </Section>
      </View>
    );
  }
  return (
    <EmptyState
      icon="layers-outline"
      text={t('overlays.empty')}
      detail={t('overlays.emptyHint')}>
      <Button
        variant="primary"
        icon="add"
        label={t('overlays.add')}
        onPress={onAdd}
      />
    </EmptyState>
  );
}

export function OverlaysTab(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const stageSize = useStagePixelSize();
  const overlayCount = useSetup(setup => setup.overlays.length);
  const pickOverlays = (): Promise<void> =>
    askSourceAndImport(app, t('overlays.add'), source =>
      addOverlays(app, source, stageSize),
    );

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
                  <View className="-mr-3">
                    <Button
                      variant="link"
                      size="small"
                      icon="add"
                      label={t('overlays.add')}
                      onPress={pickOverlays}
                    />
                  </View>
                }>
                {null}
              </Section>
            )}
          </View>
        }
        emptyState={<NoOverlays onAdd={pickOverlays} />}
      />
    </TabFrame>
  );
}
