import type { ReactElement } from 'react';

import { BrandHeading, Button, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { getCurrentInstant } from '../../platform/Clock';
import { updateSettings } from '../../services/profile';

export function LockOfferStep(): ReactElement {
  const services = useServices();
  return (
    <Screen>
      <BrandHeading title="Keep it private" tagline="You can lock Evenkeel with your face, fingerprint or passcode." />
      <Button
        variant="secondary"
        label="Not now"
        onPress={() => updateSettings(services, { setupCompletedAt: getCurrentInstant(services.clock) })}
      />
    </Screen>
  );
}
