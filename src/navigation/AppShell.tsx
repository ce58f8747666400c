import type { ReactElement } from 'react';

import { useReminderReconciliation } from '../hooks/useReminderReconciliation';
import { LockGate } from '../screens/lock/LockGate';
import { NavigationRoot } from './NavigationRoot';

/** A change of `generation` remounts every screen, because the data behind them was replaced. */
export function AppShell({ generation }: { generation: number }): ReactElement {
  useReminderReconciliation();
  return (
    <LockGate>
      <NavigationRoot key={generation} />
    </LockGate>
  );
}
