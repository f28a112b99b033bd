import type { Setup } from '@/setup/schema';

import type { DialogRequest } from './dialog';

export const MENU_TABS = [
  'color',
  'markers',
  'overlays',
  'video',
  'presets',
  'export',
  'remote',
  'keyboard',
  'guide',
  'settings',
] as const;

export type MenuTab = (typeof MENU_TABS)[number];

export type EditTarget =
  { kind: 'markers' } | { kind: 'overlay'; id: string } | { kind: 'video' };

export interface ToastContent {
  tone: 'success' | 'warning';
  text: string;
}

export interface FileTask {
  /** The tab that shows the progress. */
  tab: MenuTab;
  title: string;
  completedByteCount: number;
  /** Null until the size is known. */
  totalByteCount: number | null;
  cancel: () => void;
}

/** State that lasts until the app quits. */
export interface UiState {
  /** Stays true in edit mode, which hides the Menu until Done. */
  isMenuOpen: boolean;
  activeTab: MenuTab;
  editTarget: EditTarget | null;
  undoHistory: Setup[];
  isLocked: boolean;
  isFieldFocused: boolean;
  toast: ToastContent | null;
  /** Warnings that arose on a clean Stage and wait for the Menu. */
  deferredToasts: ToastContent[];
  /** The first one is shown, while the Menu is open. */
  dialogs: DialogRequest[];
  fileTask: FileTask | null;
  /** Each increment returns swiped markers to their stored positions. */
  swipeResetCount: number;
  /** Each increment brings back a dismissed soft keyboard. */
  keyboardRequestCount: number;
}

export const INITIAL_UI_STATE: UiState = {
  isMenuOpen: false,
  activeTab: 'color',
  editTarget: null,
  undoHistory: [],
  isLocked: false,
  isFieldFocused: false,
  toast: null,
  deferredToasts: [],
  dialogs: [],
  fileTask: null,
  swipeResetCount: 0,
  keyboardRequestCount: 0,
};
