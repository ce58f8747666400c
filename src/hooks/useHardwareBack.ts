import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import useLatestCallback from 'use-latest-callback';

/** While the component is mounted and `isEnabled`, Android's back button calls `onBack` and does not navigate. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useLatestCallback(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack, isEnabled]);
}
