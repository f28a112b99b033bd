import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AppInstance } from '@/commands/app-instance';
import { AppContext } from '@/components/app/app-context';
import { ErrorBoundary } from '@/components/app/error-boundary';
import { useScreenOrientation } from '@/components/app/use-screen-orientation';
import { ViewportProvider } from '@/components/stage/use-viewport';
import { InteractionProvider, ThemeProvider } from '@/components/ui';

import { StageScreen } from './stage-screen';

const Stack = createNativeStackNavigator<{ stage: undefined }>();

function GuardedStageScreen(): ReactElement {
  return (
    <ErrorBoundary>
      <ViewportProvider>
        <StageScreen />
      </ViewportProvider>
    </ErrorBoundary>
  );
}

/** A one-screen native stack, which owns the orientation and the system bars. */
function RootNavigator(): ReactElement {
  const orientation = useScreenOrientation();
  return (
    <NavigationContainer theme={DarkTheme} documentTitle={{ enabled: false }}>
      {/* On iOS the stack's statusBarHidden is the only call that works. */}
      {Platform.OS === 'android' && (
        <>
          <StatusBar hidden />
          <NavigationBar hidden />
        </>
      )}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarHidden: true,
          autoHideHomeIndicator: true,
          orientation,
        }}>
        <Stack.Screen name="stage" component={GuardedStageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function AppView({ app }: { app: AppInstance }): ReactElement {
  const appearance = useStore(
    app.stores.preferences,
    state => state.appearance,
  );
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const setFieldFocused = useCallback(
    (isFieldFocused: boolean) => app.stores.ui.setState({ isFieldFocused }),
    [app],
  );
  return (
    <AppContext value={app}>
      <I18nextProvider i18n={app.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider
              theme={appearance === 'system' ? systemTheme : appearance}>
              <InteractionProvider
                playTick={app.services.haptics.playTick}
                onFieldFocusChange={setFieldFocused}>
                <RootNavigator />
              </InteractionProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AppContext>
  );
}
