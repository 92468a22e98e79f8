import {AppState} from 'react-native';

import type {AppStateService} from './types';

export const appState: AppStateService = {
  onChange(handler) {
    // iOS reports `inactive` under a system prompt, while the app is still visible.
    const subscription = AppState.addEventListener('change', status =>
      handler(status !== 'background'),
    );
    return () => subscription.remove();
  },
};
