import type { ReactElement } from 'react';

import { NavigationRoot } from './NavigationRoot';

/** A change of `generation` remounts every screen, because the data behind them was replaced. */
export function AppShell({ generation }: { generation: number }): ReactElement {
  return <NavigationRoot key={generation} />;
}
