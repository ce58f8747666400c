import type { ReactElement } from 'react';

import type { RecordDetail } from '../../domain/history';
import { getRecordDefinition, type EntityType } from '../../domain/records';
import { useRecordDetail } from '../../hooks/useRecordDetail';
import { QueryContent } from '../QueryContent';
import { Screen } from '../Screen';
import { StatusMessage } from '../StatusMessage';

type LoaderProps<Type, Id, Detail> = { entityType: Type; recordId: Id; children(detail: Detail): ReactElement };

/** Renders the screen that `children` returns once the record has loaded, and a placeholder screen until then. */
export function RecordLoader<Type extends EntityType>({
  entityType,
  recordId,
  children,
}: LoaderProps<Type, string, RecordDetail<Type>>): ReactElement {
  const query = useRecordDetail(entityType, recordId);
  if (query.data) return children(query.data);
  return (
    <Screen title={getRecordDefinition(entityType).typeLabel}>
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="trash-outline"
            title="This was deleted"
            message="It no longer appears in lists or reports."
          />
        )}
      </QueryContent>
    </Screen>
  );
}

/** For a form that both creates and edits: passes null to `children` when `recordId` is undefined. */
export function OptionalRecordLoader<Type extends EntityType>({
  recordId,
  ...props
}: LoaderProps<Type, string | undefined, RecordDetail<Type> | null>): ReactElement {
  return recordId === undefined ? props.children(null) : <RecordLoader {...props} recordId={recordId} />;
}
