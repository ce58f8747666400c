import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { devAdapters } from '../browser/devAdapters';
import { PanelSelect } from './PanelSelect';

const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' };

const { store } = devAdapters.notificationScheduler;

export function NotificationsSection(): ReactElement {
  return (
    <section>
      <h3>Notifications</h3>
      <PanelSelect
        label="Notification permission"
        labels={PERMISSION_LABELS}
        value={useStore(store).permission}
        onChange={(permission) => store.setState({ permission })}
      />
    </section>
  );
}
