import {useFocusEffect} from '@react-navigation/native';
import {BackHandler, Platform} from 'react-native';

/** Runs `onBack` for Android's back action. With null, the action keeps its default. */
export function useBackAction(onBack: (() => void) | null): void {
  useFocusEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack?.();
        return onBack !== null;
      },
    );
    return () => subscription.remove();
  });
}
