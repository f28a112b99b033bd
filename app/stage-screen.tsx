import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '@/components/app/app-context';
import { DialogHost } from '@/components/app/dialog-host';
import { ToastHost } from '@/components/app/toast-host';
import { CaptureHost } from '@/components/export/capture-host';
import { HiddenTextInput } from '@/components/keyboard/hidden-text-input';
import { EditToolbar } from '@/components/stage/edit/edit-toolbar';
import { FirstLaunchHint } from '@/components/stage/first-launch-hint';
import { LiveStage } from '@/components/stage/live-stage';
import { HeldSliderOverlay } from '@/components/ui';

import { Menu } from './menu/menu';

export function StageScreen(): ReactElement {
  const { screenControl } = useApp().services;
  return (
    <View
      testID="stage-screen"
      className="flex-1 overflow-hidden"
      onLayout={() => screenControl.hideSplash()}>
      {/* These two lie under the opaque Stage and are never seen. */}
      <CaptureHost />
      <HiddenTextInput />
      <LiveStage />
      <FirstLaunchHint />
      <Menu />
      <EditToolbar />
      <HeldSliderOverlay />
      <DialogHost />
      <ToastHost />
    </View>
  );
}
