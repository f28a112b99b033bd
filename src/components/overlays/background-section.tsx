import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppInstance } from '@/commands/app-instance';
import {
  importBackground,
  removeBackground,
  setBackgroundOpacity,
} from '@/commands/background';
import { useApp, useSetup } from '@/components/app/app-context';
import {
  askSourceAndImport,
  confirmAndRemove,
} from '@/components/media/media-dialogs';
import { MediaSummary } from '@/components/media/media-summary';
import { ReplaceButton } from '@/components/media/replace-button';
import { useIsMissing } from '@/components/media/use-media';
import {
  Card,
  IconButton,
  IconTile,
  PressableRow,
  Section,
} from '@/components/ui';
import type { BackgroundImage } from '@/setup/schema';

import { OpacityRow } from './opacity-row';

function chooseBackground(app: AppInstance): Promise<void> {
  return askSourceAndImport(app, app.i18n.t('overlays.background'), source =>
    importBackground(app, source),
  );
}

function BackgroundCard({
  background,
}: {
  background: BackgroundImage;
}): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const isMissing = useIsMissing(background);
  return (
    <Card hasDividers={false}>
      <View className="-mr-2 flex-row items-center gap-1">
        <MediaSummary file={background} />
        {!isMissing && (
          <IconButton
            variant="quiet"
            icon="swap-horizontal-outline"
            label={t('overlays.replaceBackground')}
            onPress={() => chooseBackground(app)}
          />
        )}
        <IconButton
          variant="quiet"
          icon="trash-outline"
          label={t('overlays.removeBackground')}
          onPress={() =>
            confirmAndRemove(
              app,
              {
                title: t('overlays.removeBackgroundTitle'),
                label: t('media.remove'),
              },
              () => removeBackground(app),
            )
          }
        />
      </View>
      {isMissing ? (
        <ReplaceButton onPress={() => chooseBackground(app)} />
      ) : (
        <OpacityRow
          opacity={background.opacity}
          onChange={opacity => setBackgroundOpacity(app, opacity)}
        />
      )}
    </Card>
  );
}

export function BackgroundSection(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const background = useSetup(setup => setup.background);
  return (
    <Section title={t('overlays.background')}>
      {background ? (
        <BackgroundCard background={background} />
      ) : (
        <Card>
          <PressableRow
            label={t('overlays.chooseBackground')}
            detail={t('overlays.backgroundHint')}
            leading={<IconTile name="image-outline" />}
            onPress={() => chooseBackground(app)}
          />
        </Card>
      )}
    </Section>
  );
}
