import { Component, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { closeMenu, openMenu, selectTab } from '@/commands/menu';
import { CORNER_HOLD_MS } from '@/components/stage/touch-recognizer';
import { Button, DialogFrame } from '@/components/ui';
import { getRenderedColor } from '@/setup/color';

import { useApp, useSetup, useUi } from './app-context';

/** Keeps the backdrop color up. A locked Stage shows no message until held. */
function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const backgroundColor = useSetup(getRenderedColor);
  const isLocked = useUi(ui => ui.isLocked);

  useEffect(() => {
    app.persistence.flush();
    app.services.screenControl.hideSplash();
  }, [app]);

  function recoverStage(): void {
    closeMenu(app);
    // The open tab may be what crashed.
    selectTab(app, 'color');
    onRetry();
  }

  return (
    <View className="flex-1" style={{ backgroundColor }}>
      {isLocked ? (
        <Pressable
          role="button"
          aria-label={t('stage.openMenu')}
          delayLongPress={CORNER_HOLD_MS}
          onLongPress={() => openMenu(app)}
          className="flex-1"
        />
      ) : (
        <DialogFrame
          icon="refresh"
          title={t('recovery.title')}
          message={t('recovery.message')}>
          <Button
            label={t('recovery.retry')}
            variant="primary"
            onPress={recoverStage}
          />
        </DialogFrame>
      )}
    </View>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores live outside the tree, so remounting it loses nothing. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
