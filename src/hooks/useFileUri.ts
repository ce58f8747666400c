import { useServiceQuery } from './useServiceQuery';

/** Resolves a path in the data directory to a loadable URI. Returns null until then, and when `path` is null. */
export function useFileUri(path: string | null): string | null {
  const query = useServiceQuery(async ({ fileStore }) => (path === null ? null : fileStore.resolveUri(path)), {
    key: path,
    topics: [],
  });
  return query.data ?? null;
}
