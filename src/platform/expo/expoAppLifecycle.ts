import { AppState, Linking, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../AppLifecycle';

// `unknown` can be the status at launch. It maps to `active` because no change event is certain to follow it.
function convertStatus(status: AppStateStatus): LifecycleState {
  return status === 'inactive' || status === 'background' ? status : 'active';
}

export const expoAppLifecycle: AppLifecycle = {
  getState: () => convertStatus(AppState.currentState),
  subscribeToState(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(convertStatus(status)));
    return () => subscription.remove();
  },
  getUptimeMs: () => performance.now(),
  openSystemSettings: () => Linking.openSettings(),
};
