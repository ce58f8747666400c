import { useState, type ReactElement } from 'react';

import { AppText, Button, ChipGroup, EntryRow, listChoices, QueryContent, Sheet } from '../../../components';
import { addDaysToDate, type LocalDate } from '../../../domain/dates';
import { ENTRY_TYPES } from '../../../domain/entries/logEntry';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { listLogEntries } from '../../../services/log';

const SCOPE_LABELS = { day: 'That day', week: 'Within a week', all: 'All' };
const PAGE_SIZE = 15;

type EntryPickerSheetProps = { date: LocalDate; onSelect(entryId: string): void; onClose(): void };

export function EntryPickerSheet({ date, onSelect, onClose }: EntryPickerSheetProps): ReactElement {
  const [{ scope, limit }, setRequest] = useState({ scope: 'day' as keyof typeof SCOPE_LABELS, limit: PAGE_SIZE });
  const dateRange = {
    day: { startDate: date, endDate: date },
    week: { startDate: addDaysToDate(date, -7), endDate: addDaysToDate(date, 7) },
    all: null,
  }[scope];
  const query = useServiceQuery((services) => listLogEntries(services, { dateRange }, { cursor: null, limit }), {
    key: [dateRange, limit],
    topics: ENTRY_TYPES,
    keepPreviousData: true,
  });

  function selectEntry(entryId: string): void {
    onSelect(entryId);
    onClose();
  }

  return (
    <Sheet title="Link an entry" onClose={onClose}>
      <ChipGroup
        label="Dates"
        choices={listChoices(SCOPE_LABELS)}
        value={scope}
        onChange={(value) => setRequest({ scope: value, limit: PAGE_SIZE })}
      />
      <QueryContent query={query} placeholderCount={1}>
        {({ items, nextCursor }) => (
          <>
            {items.map((entry) => (
              <EntryRow key={entry.record.id} entry={entry} onPress={() => selectEntry(entry.record.id)} />
            ))}
            {items.length === 0 && (
              <AppText variant="supporting" color="onSurfaceVariant">
                The Log has no entry for these dates. You can save the deviation now and link one later.
              </AppText>
            )}
            {nextCursor !== null && (
              <Button
                variant="link"
                label="Show more"
                onPress={() => setRequest({ scope, limit: limit + PAGE_SIZE })}
              />
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
