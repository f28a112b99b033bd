import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { isMenuVisible } from '@/commands/menu';
import { showNextToast } from '@/commands/toasts';
import { getSidePanelWidth } from '@/components/menu/side-panel-width';
import { useViewport } from '@/components/stage/use-viewport';
import { Icon, Text } from '@/components/ui';
import type { ToastContent } from '@/stores/ui';

import { useApp, useUi } from './app-context';

const MIN_VISIBLE_MS = 2500;
const READING_MS_PER_CHARACTER = 60;
const MARGIN = 12;
const MIN_TOAST_AREA_WIDTH = 300;

function ToastPill({ tone, text }: ToastContent): ReactElement {
  const viewport = useViewport();
  const panelWidth = useUi(isMenuVisible) ? getSidePanelWidth(viewport) : 0;
  // Beside the side panel where there is room, so that it covers no control.
  const hasRoom = viewport.width - panelWidth >= MIN_TOAST_AREA_WIDTH;
  const { left, right } = viewport.insets;
  return (
    <View
      className="max-w-[480px] flex-row items-center gap-2.5 rounded-[24px] border border-control bg-card px-4 py-3"
      style={{
        marginLeft: left + MARGIN,
        marginRight: Math.max(right, hasRoom ? panelWidth : 0) + MARGIN,
      }}>
      <Icon
        name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
        color={tone}
      />
      <Text role="alert" className="shrink">
        {text}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  pill: ({ props }) => <ToastPill {...props} />,
};

/** Unmounts with the toast, so that none is seen sliding off a clean Stage. */
export function ToastHost(): ReactElement | null {
  const app = useApp();
  const toast = useUi(ui => ui.toast);
  const topOffset = useSafeAreaInsets().top + MARGIN;

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      Toast.show({
        type: 'pill',
        props: toast,
        topOffset,
        visibilityTime: Math.max(
          MIN_VISIBLE_MS,
          toast.text.length * READING_MS_PER_CHARACTER,
        ),
        onHide: () => showNextToast(app),
      });
    }
  }, [app, toast, topOffset]);

  return toast && <Toast config={TOAST_CONFIG} />;
}
