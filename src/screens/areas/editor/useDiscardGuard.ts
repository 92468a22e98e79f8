import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Holds back whatever closes the screen while `isDirty`: the close button,
 * Android's back action and the iOS swipe.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isBypassedRef = useRef(false);

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (isBypassedRef.current) {
      navigation.dispatch(action);
    } else {
      setHeldAction(action);
    }
  });

  return {
    isConfirming: heldAction !== null,
    confirm: () => heldAction && navigation.dispatch(heldAction),
    cancel: () => setHeldAction(null),
    /** Dispatches `action` without asking, for when the changes were saved. */
    leaveScreen(action: NavigationAction) {
      isBypassedRef.current = true;
      navigation.dispatch(action);
    },
  };
}
