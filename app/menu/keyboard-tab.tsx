import type { ReactElement } from 'react';

import { TabPage } from '@/components/menu/tab-page';

export function KeyboardTab(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
