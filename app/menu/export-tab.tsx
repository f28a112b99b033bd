import type { ReactElement } from 'react';

import { PngControls } from '@/components/export/png-controls';
import { TouchLogSection } from '@/components/export/touch-log-section';
import { TabPage } from '@/components/menu/tab-page';

export function ExportTab(): ReactElement {
  return (
    <TabPage>
      <PngControls />
      <TouchLogSection />
    </TabPage>
  );
}
