import type { ComponentProps, ReactElement } from 'react';

import { AppText, Button, Card, ProgressBar, Screen } from '../../components';

type ProgressStepProps = { title: string; progress: ComponentProps<typeof ProgressBar>; onCancel(): void };

export function ProgressStep({ title, progress, onCancel }: ProgressStepProps): ReactElement {
  return (
    <Screen title={title}>
      <Card gap="lg">
        <ProgressBar {...progress} />
        <AppText variant="supporting" color="onSurfaceVariant">
          Keep Evenkeel open until this is done. If you cancel, your records stay as they are.
        </AppText>
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </Card>
    </Screen>
  );
}
