import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useState} from 'react';

import {ErrorBoundary} from '../components/ErrorBoundary';
import {MembershipEndedNotice} from '../screens/devices/MembershipEndedNotice';
import {RootNavigator} from './RootNavigator';
import type {RootStackParamList} from './types';
import {useIncomingLinks} from './useIncomingLinks';
import {useNavigationTheme} from './useNavigationTheme';

export function AppNavigation() {
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [hasTabs, setHasTabs] = useState(false);
  const updateHasTabs = () =>
    setHasTabs(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);

  // Outside the error boundary, so that recovering does not reopen the link that failed.
  useIncomingLinks(navigation, hasTabs);

  return (
    <ErrorBoundary
      message="Awning couldn't show this screen. Your areas and settings are safe."
      actionLabel="Back to the start">
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={{enabled: false}}
        onReady={updateHasTabs}
        onStateChange={updateHasTabs}>
        <RootNavigator />
        <MembershipEndedNotice />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
