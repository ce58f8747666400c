import { selectLogPage } from '../db/queries/logQueries';
import { selectRecords } from '../db/queries/recordQueries';
import { parseSearchTerms, type LogEntry, type LogFilter } from '../domain/entries/logEntry';
import type { Page, PageRequest } from '../domain/paging';
import { foldText } from '../domain/text';
import type { Services } from './Services';

export function listLogEntries(
  { repository }: Services,
  filter: Partial<LogFilter> & { entryIds?: string[] },
  page: PageRequest<number>,
): Promise<Page<LogEntry, number>> {
  const terms = parseSearchTerms(filter.searchText ?? '');
  return repository.runQuery(async (handle) => {
    // The index holds child ids, not names, so that renaming a child needs no reindexing.
    const children =
      terms.length > 0 ? await selectRecords(handle, 'person', { where: { role: 'child' }, includeDeleted: true }) : [];
    const searchTerms = terms.map((text) => ({
      text,
      childIds: children.filter((child) => foldText(child.name).includes(text)).map((child) => child.id),
    }));
    return selectLogPage(handle, { ...filter, ...page, searchTerms });
  });
}
