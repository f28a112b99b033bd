import type { IconName } from '@/config/icons';
import type { MenuTab } from '@/stores/ui';

/** The filled icons. Each has an `-outline` variant for the inactive state. */
export const TAB_ICONS = {
  color: 'color-palette',
  markers: 'locate',
  overlays: 'layers',
  video: 'videocam',
  presets: 'bookmark',
  export: 'share',
  remote: 'radio',
  keyboard: 'text',
  guide: 'book',
  settings: 'settings',
} as const satisfies Record<MenuTab, IconName>;
