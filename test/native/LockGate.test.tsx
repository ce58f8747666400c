import { AccessibilityInfo, BackHandler, Keyboard, Platform, Text } from 'react-native';

import { act, render, screen } from '@testing-library/react-native';

import { createSharedFakes } from '../../dev/fakes/createSharedFakes';
import { DialogHost } from '../../src/components';
import { ProfileProvider } from '../../src/context/ProfileContext';
import { ServicesContext } from '../../src/context/ServicesContext';
import { LockGate } from '../../src/screens/lock/LockGate';
import { showDialog } from '../../src/stores/dialogStore';

// With an empty cache, the first render also transforms the modules that React Native loads lazily.
jest.setTimeout(300_000);

async function renderLockGate(initialLifecycleState = 'active') {
  const services = {
    ...createSharedFakes({ getEpochMs: () => 0, getTimeZone: () => 'UTC' }),
    deviceLocale: { getPreferences: () => ({ locale: 'en-US', uses24HourClock: false }) },
  };
  services.authenticator.store.setState({ result: 'manual' });
  services.appLifecycle.emitState(initialLifecycleState);
  render(
    <ServicesContext value={services}>
      <ProfileProvider profile={{ settings: { lockEnabled: true } }}>
        <LockGate>
          <Text>Record text</Text>
          <DialogHost />
        </LockGate>
      </ProfileProvider>
    </ServicesContext>,
  );
  await act(async () => undefined);
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('a launch in the background opens one prompt when the app becomes active, and none after its cancellation', async () => {
  const { appLifecycle, authenticator } = await renderLockGate('background');
  expect(authenticator.promptStore.getState().promptCount).toBe(0);

  await act(async () => appLifecycle.emitState('active'));
  await act(async () => appLifecycle.emitState('inactive'));
  await act(async () => authenticator.answerPrompt('failure'));
  await act(async () => appLifecycle.emitState('active'));

  expect(authenticator.promptStore.getState().promptCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

test('the content is mounted but hidden from screen readers until the unlock', async () => {
  const { authenticator } = await renderLockGate();
  expect(screen.queryByText('Record text')).toBeNull();
  expect(screen.getByText('Record text', { includeHiddenElements: true })).toBeOnTheScreen();

  await act(async () => authenticator.answerPrompt('success'));
  expect(screen.getByText('Record text')).toBeVisible();
});

test('the error message of a failed unlock is announced to screen readers', async () => {
  const { authenticator } = await renderLockGate();
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await act(async () => authenticator.answerPrompt('failure'));
  expect(announceMessage.mock.calls).toEqual([['Still locked. Tap Unlock to try again.']]);
});

test('the keyboard is dismissed when the app stops being active', async () => {
  const { appLifecycle, authenticator } = await renderLockGate();
  await act(async () => authenticator.answerPrompt('success'));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await act(async () => appLifecycle.emitState('inactive'));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button leaves the app and does not reach the screens beneath the lock', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    await renderLockGate();

    const [, handleBackPress] = addEventListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('a dialog that opens beneath the lock receives the back button only after the unlock', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    const pressBack = () => act(async () => addEventListener.mock.lastCall[1]());
    const { authenticator } = await renderLockGate();
    await act(async () => void showDialog({ title: 'Dialog title', message: '', actions: [] }));

    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);

    await act(async () => authenticator.answerPrompt('success'));
    expect(screen.getByText('Dialog title')).toBeVisible();
    await pressBack();
    expect(screen.queryByText('Dialog title')).toBeNull();
  });
}
