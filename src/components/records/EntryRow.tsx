import { memo, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../context/ProfileContext';
import type { LogEntry } from '../../domain/entries/logEntry';
import { getRecordDate, getRecordDefinition } from '../../domain/records';
import { collapseWhitespace } from '../../domain/text';
import { ListRow } from '../ListRow';
import { ENTRY_APPEARANCE, getEntryPill } from './entryAppearance';

// More than two lines can show, and small enough that a 100,000-character field costs no layout time.
const EXCERPT_LENGTH = 200;

function getMainText({ entryType, record }: LogEntry): string {
  switch (entryType) {
    case 'incident':
      return record.description;
    case 'exchange':
      return record.statements;
    case 'communication':
      return record.summary;
    case 'note':
      return record.body;
  }
}

type EntryRowProps = { entry: LogEntry; onPress?(): void };

function EntryRowContent({ entry, onPress }: EntryRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatter, today } = useProfile();
  const { entryType, record } = entry;
  return (
    <ListRow
      {...ENTRY_APPEARANCE[entryType]}
      title={getRecordDefinition(entryType).getTitle(record).slice(0, EXCERPT_LENGTH)}
      subtitle={formatter.formatListInstant(getRecordDate(entryType, record), today)}
      excerpt={collapseWhitespace(getMainText(entry).slice(0, EXCERPT_LENGTH))}
      pill={getEntryPill(entry)}
      onPress={onPress ?? (() => navigation.navigate('EntryDetail', { entryType, recordId: record.id }))}
    />
  );
}

// A refresh returns new objects for every entry, including the unchanged ones.
function arePropsEqual(previous: EntryRowProps, next: EntryRowProps): boolean {
  return previous.onPress === next.onPress && JSON.stringify(previous.entry) === JSON.stringify(next.entry);
}

/** Opens the entry's detail screen unless `onPress` is given. */
export const EntryRow = memo(EntryRowContent, arePropsEqual);
