import './devFrame.css';

import type { ReactElement, ReactNode } from 'react';

import { ClockSection } from './ClockSection';
import { ConditionsSection } from './ConditionsSection';
import { DataSection } from './DataSection';
import { LockSection } from './LockSection';
import { NotificationsSection } from './NotificationsSection';
import { SharedFilesSection } from './SharedFilesSection';

/** On a window at least 800 px wide, shows the app in a phone frame beside the dev panel. */
export function DevFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="dev-frame">
      <main className="dev-phone">{children}</main>
      <aside className="dev-panel" aria-label="Dev panel">
        <h2>Dev panel</h2>
        <DataSection />
        <ConditionsSection />
        <ClockSection />
        <LockSection />
        <NotificationsSection />
        <SharedFilesSection />
      </aside>
    </div>
  );
}
