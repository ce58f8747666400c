import { AppState, Linking } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export const expoAppLifecycle: AppLifecycle = {
  subscribeToState(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
