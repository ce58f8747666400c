import type { RecordDetail } from '../domain/history';
import type { EntityType } from '../domain/records';
import { getRecordDetail } from '../services/records';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

export function useRecordDetail<Type extends EntityType>(
  entityType: Type,
  id: string,
): QueryResult<RecordDetail<Type> | null> {
  return useServiceQuery((services) => getRecordDetail(services, entityType, id), {
    key: [entityType, id],
    topics: [entityType],
  });
}
