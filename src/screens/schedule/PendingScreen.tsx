import type { ReactElement } from 'react';

import { QueryContent, Screen } from '../../components';
import type { QueryResult } from '../../hooks/useServiceQuery';

/** The screen to show while `query` is loading or has failed. */
export function PendingScreen({ title, query }: { title: string; query: QueryResult<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
