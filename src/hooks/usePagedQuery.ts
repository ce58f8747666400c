import { useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Page, PageRequest } from '../domain/paging';
import type { Services } from '../services/Services';
import { showErrorToast } from '../stores/toastStore';
import { useServiceQuery, type QueryOptions, type QueryResult } from './useServiceQuery';

const PAGE_SIZE = 30;

export type PagedQueryResult<Item> = QueryResult<Item[]> & {
  /** Identifies the key whose items are in `data`. */
  dataKey: string | undefined;
  loadNextPage(): void;
};

/** Accumulates pages. After a write it reloads as many items as were loaded, which preserves the scroll position. */
export function usePagedQuery<Item, Cursor>(
  loadPage: (services: Services, request: PageRequest<Cursor>) => Promise<Page<Item, Cursor>>,
  options: QueryOptions,
): PagedQueryResult<Item> {
  type LoadedPages = Page<Item, Cursor> & { key: string };
  const services = useServices();
  const key = JSON.stringify(options.key ?? null);
  // `extension.pages` applies only while `extension.base` is the current result of the first-page query.
  const [extension, setExtension] = useState<{ base: LoadedPages; pages: LoadedPages } | null>(null);
  const requestedPagesRef = useRef<LoadedPages | null>(null);

  const query = useServiceQuery(
    async (): Promise<LoadedPages> => {
      const limit = extension?.pages.key === key ? extension.pages.items.length : PAGE_SIZE;
      return { ...(await loadPage(services, { cursor: null, limit })), key };
    },
    { keepPreviousData: true, ...options },
  );
  const base = query.data;
  const pages = extension && extension.base === base ? extension.pages : base;

  function loadNextPage(): void {
    if (!base || pages?.key !== key || pages.nextCursor === null || requestedPagesRef.current === pages) return;
    requestedPagesRef.current = pages;
    loadPage(services, { cursor: pages.nextCursor, limit: PAGE_SIZE }).then(
      ({ items, nextCursor }) => setExtension({ base, pages: { key, items: [...pages.items, ...items], nextCursor } }),
      (error: unknown) => {
        requestedPagesRef.current = null;
        showErrorToast(error);
      },
    );
  }

  return { ...query, data: pages?.items, dataKey: pages?.key, loadNextPage };
}
