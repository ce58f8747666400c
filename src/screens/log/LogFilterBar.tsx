import type { ReactElement } from 'react';

import { ChipGroup, DateRangeChip, SearchBox, type Choice } from '../../components';
import { ENTRY_TYPES, type EntryType } from '../../domain/entries/logEntry';
import { getRecordDefinition } from '../../domain/records';
import { useLogFilterStore } from '../../stores/logFilterStore';

const TYPE_CHOICES: Choice<EntryType | null>[] = [
  { value: null, label: 'All' },
  ...ENTRY_TYPES.map((entryType) => ({ value: entryType, label: `${getRecordDefinition(entryType).typeLabel}s` })),
];

const updateFilter = useLogFilterStore.setState;

export function LogFilterBar(): ReactElement {
  const filter = useLogFilterStore();
  return (
    <>
      <SearchBox
        label="Search entries"
        value={filter.searchText}
        onChange={(searchText) => updateFilter({ searchText })}
      />
      <ChipGroup
        scrollable
        label="Entry type"
        choices={TYPE_CHOICES}
        value={filter.entryType}
        onChange={(entryType) => updateFilter({ entryType })}
      />
      <DateRangeChip
        value={filter.dateRange}
        onChange={(dateRange) => updateFilter({ dateRange })}
        onClear={() => updateFilter({ dateRange: null })}
      />
    </>
  );
}
