import type { ReactElement } from 'react';

import { AppText, BrandHeading, Button, Card, Screen } from '../../components';
import { DiskFullError } from '../../domain/errors';
import { NewerDatabaseError } from '../../services/startup';

function describeRemedy(error: unknown): string {
  if (error instanceof NewerDatabaseError)
    return 'They were saved by a newer version of Evenkeel. Update the app to open them.';
  if (error instanceof DiskFullError) return error.userMessage;
  return 'Check that your phone has free storage, restart it, and try again.';
}

export function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  return (
    <Screen>
      <BrandHeading title="Your records didn’t open" tagline={describeRemedy(error)} />
      <Card radius="hero" gap="lg">
        <AppText>
          Nothing has been changed or deleted. Don’t uninstall Evenkeel or clear its data: that would erase your
          records.
        </AppText>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </Card>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        If this keeps happening, you can restore a backup with its recovery key on another phone or, as a last resort,
        after reinstalling. Reinstalling loses anything newer than the backup.
      </AppText>
    </Screen>
  );
}
