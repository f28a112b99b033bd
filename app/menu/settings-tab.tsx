import type { ReactElement } from 'react';

import { TabPage } from '@/components/menu/tab-page';

export function SettingsTab(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
