import type { ReactElement } from 'react';

import { TabPage } from '@/components/menu/tab-page';

export function GuideTab(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
