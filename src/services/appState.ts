import {AppState} from 'react-native';

import type {AppStateService} from './types';

export const appState: AppStateService = {
  onChange(handler) {
    const subscription = AppState.addEventListener('change', status =>
      handler(status === 'active'),
    );
    return () => subscription.remove();
  },
};
