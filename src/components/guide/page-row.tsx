import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, PressableRow } from '@/components/ui';
import type { IconName } from '@/config/icons';
import type { GuidePageId } from '@/locales/guide-pages';

const PAGE_ICONS: Record<GuidePageId, IconName> = {
  quickStart: 'flash-outline',
  color: 'color-palette-outline',
  markers: 'locate-outline',
  media: 'layers-outline',
  presets: 'bookmark-outline',
  remote: 'radio-outline',
  keys: 'keypad-outline',
};

interface PageRowProps {
  pageId: GuidePageId;
  onOpen: (pageId: GuidePageId) => void;
}

export function PageRow({ pageId, onOpen }: PageRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableRow
      label={t(`guide.pages.${pageId}.title`)}
      detail={t(`guide.pages.${pageId}.summary`)}
      leading={<IconTile name={PAGE_ICONS[pageId]} />}
      onPress={() => onOpen(pageId)}
    />
  );
}
