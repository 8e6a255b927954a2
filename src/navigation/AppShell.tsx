import { useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/Toast/ToastHost';
import { buildTheme, type Theme } from '../constants/theme';
import { AppThemeContext } from '../context/AppThemeContext';
import { useStoreSelector } from '../hooks/store';
import { useServices } from '../hooks/useServices';
import { selectLoadStatus } from '../redux/selectors/runtime';
import { selectSettings } from '../redux/selectors/settings';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { StorageErrorScreen } from '../screens/StorageError/StorageErrorScreen';
import { StackNavigator } from './StackNavigator';

function useSelectedTheme(): Theme {
  const { device } = useServices();
  const appearance = useStoreSelector(state => selectSettings(state).appearance);
  const accent = useStoreSelector(state => selectSettings(state).accent);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return useMemo(() => buildTheme(colorScheme, accent), [colorScheme, accent]);
}

function AppContent() {
  const { device } = useServices();
  const loadStatus = useStoreSelector(selectLoadStatus);

  useEffect(() => {
    if (loadStatus !== 'loading') {
      device.hideLaunchScreen();
    }
  }, [device, loadStatus]);

  switch (loadStatus) {
    case 'loading':
      return <LaunchScreen />;
    case 'ready':
      return <StackNavigator />;
    default:
      return <StorageErrorScreen cause={loadStatus} />;
  }
}

export function AppShell() {
  const theme = useSelectedTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppThemeContext value={theme}>
          <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <AppContent />
          <ToastHost />
        </AppThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
