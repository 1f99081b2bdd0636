import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { monitorConnectivity } from './api/connectivity';
import { ToastProvider } from './components/ToastProvider';
import { DeviceContext, type DeviceServices } from './device/DeviceServices';
import { i18n } from './i18n';
import type { AccountNavigatorProps } from './navigation/AccountNavigator';
import { RootNavigator } from './navigation/RootNavigator';
import { createSessionStore, SessionContext } from './state/session';
import { colors } from './theme/tokens';
import { fontAssets } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

interface AppProps extends AccountNavigatorProps {
  apiUrl: string;
  device: DeviceServices;
}

export function App({ apiUrl, device, realtimeUrl }: AppProps): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(apiUrl, device));
  const session = useStore(sessionStore, (state) => state.session);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = session.status !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => monitorConnectivity(apiUrl), [apiUrl]);

  useEffect(() => {
    void sessionStore.getState().restoreSession();
    return () => sessionStore.getState().closeAccount();
  }, [sessionStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceContext value={device}>
              <SessionContext value={sessionStore}>
                <ToastProvider key={session.status}>
                  <RootNavigator realtimeUrl={realtimeUrl} />
                </ToastProvider>
              </SessionContext>
            </DeviceContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
