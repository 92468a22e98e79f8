import type {
  NavigationAction,
  NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';

import {useServices} from '../services/ServicesContext';
import {getLinkAction} from './links';
import type {RootStackParamList} from './types';

/**
 * Opens deep links and pressed notifications, including one that started the app.
 * A link waits until `canNavigate`, so one that arrives during onboarding is not lost.
 */
export function useIncomingLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
  canNavigate: boolean,
) {
  const {notifications} = useServices();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  useEffect(() => {
    const handleLink = (url: string | null | undefined) => {
      const action = url && getLinkAction(url);
      if (action) {
        setPendingAction(action);
      }
    };
    Linking.getInitialURL().then(handleLink);
    notifications.getInitialLink().then(handleLink);
    const urlSubscription = Linking.addEventListener('url', ({url}) =>
      handleLink(url),
    );
    const unsubscribeFromPresses = notifications.onPress(handleLink);
    return () => {
      urlSubscription.remove();
      unsubscribeFromPresses();
    };
  }, [notifications]);

  useEffect(() => {
    if (pendingAction && canNavigate) {
      navigation.dispatch(pendingAction);
      setPendingAction(undefined);
    }
  }, [pendingAction, canNavigate, navigation]);
}
