import { useEffect, useState } from 'react';

import useLatestCallback from 'use-latest-callback';

import { useServices } from '../context/ServicesContext';
import type { ChangeTopic, Services } from '../services/Services';
import { useChangeCount } from './useChangeCount';

export type QueryResult<Data> = {
  /** Undefined while loading and after a failure. During a refresh it holds the previous result. */
  data: Data | undefined;
  hasFailed: boolean;
  reloadData(): void;
};

export type QueryOptions = {
  /** Every value that the load function depends on. Compared as JSON. */
  key?: unknown;
  /** The query runs again after a write to any of these. */
  topics: readonly ChangeTopic[];
  /** Keeps the previous key's data while the new key loads. */
  keepPreviousData?: boolean;
};

export function useServiceQuery<Data>(
  loadData: (services: Services) => Promise<Data>,
  options: QueryOptions,
): QueryResult<Data> {
  const services = useServices();
  const loadLatestData = useLatestCallback(loadData);
  const [changeCount, reloadData] = useChangeCount(options.topics);
  const key = JSON.stringify(options.key ?? null);
  const [result, setResult] = useState<{ key: string; data?: Data; hasFailed: boolean } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    loadLatestData(services).then(
      (data) => isCurrent && setResult({ key, data, hasFailed: false }),
      () => isCurrent && setResult({ key, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, loadLatestData, key, changeCount]);

  const visibleResult = options.keepPreviousData || result?.key === key ? result : null;
  return { data: visibleResult?.data, hasFailed: visibleResult?.hasFailed ?? false, reloadData };
}
