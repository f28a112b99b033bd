import type { ReactElement } from 'react';

import { TabPage } from '@/components/menu/tab-page';
import { ControllerCard } from '@/components/remote/controller-card';
import { ListenerCard } from '@/components/remote/listener-card';
import { MessageLog } from '@/components/remote/message-log';

export function RemoteTab(): ReactElement {
  return (
    <TabPage>
      <ListenerCard />
      <ControllerCard />
      <MessageLog />
    </TabPage>
  );
}
