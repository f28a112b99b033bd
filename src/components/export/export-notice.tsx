import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleBlackout } from '@/commands/backdrop';
import { useApp, useSetup } from '@/components/app/app-context';
import { useMedia } from '@/components/media/use-media';
import { Button, Notice } from '@/components/ui';
import { listMediaFiles } from '@/setup/media-files';

/** Warns when the PNG would not be the plate that the operator set up. */
export function ExportNotice(): ReactElement | null {
  const app = useApp();
  const { t } = useTranslation();
  const isBlackout = useSetup(setup => setup.blackout);
  const missingPaths = useMedia(media => media.missingPaths);
  const hasMissingMedia = useSetup(setup =>
    listMediaFiles(setup).some(file => missingPaths.includes(file.fileUri)),
  );
  if (isBlackout) {
    return (
      <Notice tone="warning" text={t('export.blackout')}>
        <Button
          size="small"
          label={t('export.endBlackout')}
          onPress={() => toggleBlackout(app)}
        />
      </Notice>
    );
  }
  return hasMissingMedia ? (
    <Notice tone="warning" text={t('export.missingMedia')} />
  ) : null;
}
