import type { ReactElement } from 'react';

import { BrandHeading, Button, MenuGroup, Notice, PlainRow, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useIsPasscodeMissing } from '../../hooks/useIsPasscodeMissing';
import { getCurrentInstant } from '../../platform/Clock';
import { updateSettings } from '../../services/profile';
import { changeLockSetting, NO_PASSCODE_MESSAGE } from '../../stores/lockStore';

export function LockOfferStep(): ReactElement {
  const services = useServices();
  const isPasscodeMissing = useIsPasscodeMissing();
  const completeSetup = (): Promise<void> =>
    updateSettings(services, { setupCompletedAt: getCurrentInstant(services.clock) });

  async function enableLock(): Promise<void> {
    if (await changeLockSetting(services, true)) await completeSetup();
  }

  return (
    <Screen>
      <BrandHeading title="Keep it private" tagline="Lock Evenkeel now, or decide later." />
      <MenuGroup>
        <PlainRow
          icon="finger-print"
          tone="brand"
          title="Opens like your phone"
          subtitle="Use your face, fingerprint or passcode. There’s no new password to remember."
        />
        <PlainRow
          icon="timer"
          tone="secondary"
          title="Locks when you leave"
          subtitle="It locks after a minute away, and shows nothing in the app switcher."
        />
      </MenuGroup>
      {isPasscodeMissing && <Notice tone="caution" message={NO_PASSCODE_MESSAGE} />}
      <Button icon="lock-closed" label="Turn on App lock" disabled={isPasscodeMissing} onPress={enableLock} />
      <Button variant="secondary" label="Not now" onPress={completeSetup} />
    </Screen>
  );
}
