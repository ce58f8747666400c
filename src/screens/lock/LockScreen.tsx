import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { AppText, BrandHeading, Button, Card, ErrorText, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { unlockApp, useLockStore } from '../../stores/lockStore';
import { SPACING } from '../../theme';

/** Without `isLocked` it shows only the logo, as the cover of an app that is not active. */
export function LockScreen({ isLocked }: { isLocked: boolean }): ReactElement {
  const services = useServices();
  const isActive = useLockStore((state) => state.inactiveSince === null);
  const shouldPrompt = useLockStore((state) => state.isPromptDue) && isActive;
  const hasFailed = useLockStore((state) => !state.isPromptDue && state.openPromptCount === 0);

  // The default handler would navigate, or close a sheet, beneath the lock.
  useHardwareBack(() => BackHandler.exitApp());
  // The keyboard is drawn above every view, and its suggestions reveal the typed text.
  useEffect(() => Keyboard.dismiss(), [isLocked]);
  useEffect(() => {
    // The system refuses a prompt from an inactive app. At launch this effect runs before the store knows the state.
    if (shouldPrompt && services.appLifecycle.getState() === 'active') void unlockApp(services);
  }, [shouldPrompt, services]);

  return (
    <View testID="lock-screen" style={StyleSheet.absoluteFill}>
      <Screen>
        <BrandHeading tagline={isLocked ? 'Locked for your privacy' : 'Hidden for your privacy'} />
        {isLocked && (
          <Card radius="hero" gap="lg" style={styles.card}>
            <AppText color="onSurfaceVariant" align="center">
              Use your face, fingerprint or phone passcode to continue.
            </AppText>
            {/* The key makes the button usable again if a prompt opened as the app was left and never settled. */}
            <Button key={String(isActive)} icon="lock-open" label="Unlock" onPress={() => unlockApp(services)} />
            {hasFailed && <ErrorText message="Still locked. Tap Unlock to try again." />}
          </Card>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.xl } });
