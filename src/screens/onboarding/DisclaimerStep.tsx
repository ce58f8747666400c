import type { ReactElement } from 'react';

import { BrandHeading, Button, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { getCurrentInstant } from '../../platform/Clock';
import { updateSettings } from '../../services/profile';
import { DisclaimerCard } from './DisclaimerCard';

export function DisclaimerStep(): ReactElement {
  const services = useServices();
  const acceptDisclaimer = (): Promise<void> =>
    updateSettings(services, { disclaimerAcceptedAt: getCurrentInstant(services.clock) });
  return (
    <Screen>
      <BrandHeading tagline="A calm, private record of co-parenting. Please read this disclaimer first." />
      <DisclaimerCard />
      <Button label="I understand and accept" onPress={acceptDisclaimer} />
    </Screen>
  );
}
