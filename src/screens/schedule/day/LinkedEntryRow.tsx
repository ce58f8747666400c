import type { ReactElement } from 'react';

import { EntryRow, ListRow, QueryContent } from '../../../components';
import { ENTRY_TYPES } from '../../../domain/entries/logEntry';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { listLogEntries } from '../../../services/log';

export function LinkedEntryRow({ entryId }: { entryId: string }): ReactElement {
  const query = useServiceQuery(
    (services) => listLogEntries(services, { entryIds: [entryId] }, { cursor: null, limit: 1 }),
    {
      key: entryId,
      topics: ENTRY_TYPES,
    },
  );
  return (
    <QueryContent query={query} placeholderCount={1}>
      {({ items: [entry] }) =>
        entry ? (
          <EntryRow entry={entry} />
        ) : (
          <ListRow icon="trash-outline" tone="neutral" title="The linked entry was deleted" />
        )
      }
    </QueryContent>
  );
}
