import './global.css';

import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {StoreProvider} from './redux/StoreProvider';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ToastProvider} from './src/components/Toast';
import {AppNavigation} from './src/navigation/AppNavigation';
import type {Services} from './src/services/types';
import {useIsDarkScheme} from './src/theme/colors';

export function App({services}: {services: Services}) {
  const isDark = useIsDarkScheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary
          message="Awning couldn't read its data on this phone."
          actionLabel="Try again">
          <StoreProvider services={services}>
            <ToastProvider>
              <AppNavigation />
            </ToastProvider>
          </StoreProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
