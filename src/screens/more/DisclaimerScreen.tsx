import type { ReactElement } from 'react';

import { AppText, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { DisclaimerCard } from '../onboarding/DisclaimerCard';

export function DisclaimerScreen(): ReactElement {
  const { settings, formatter } = useProfile();
  return (
    <Screen title="Disclaimer">
      <DisclaimerCard />
      {settings.disclaimerAcceptedAt && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {`Accepted ${formatter.formatInstant(settings.disclaimerAcceptedAt)}`}
        </AppText>
      )}
    </Screen>
  );
}
