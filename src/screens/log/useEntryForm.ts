import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import type { AttachmentFile } from '../../domain/attachments';
import { truncateToMinute, type Instant } from '../../domain/dates';
import { findFutureInstant, type EntryType, type LogEntry } from '../../domain/entries/logEntry';
import type { SlotOutcome } from '../../domain/entries/scheduledExchange';
import type { RecordDetail } from '../../domain/history';
import { getRecordDefinition, type InputOf, type RecordOf } from '../../domain/records';
import { useRecordForm, type RecordForm } from '../../hooks/useRecordForm';
import { getCurrentInstant } from '../../platform/Clock';
import { saveRecord } from '../../services/records';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

/** A required choice is null until the user makes it. */
type IncompleteFields<Type extends EntryType> = {
  [Field in keyof InputOf<Type>]: Field extends 'category' | 'channel'
    ? InputOf<Type>[Field] | null
    : InputOf<Type>[Field];
};

export type EntryFormValues<Type extends EntryType> = IncompleteFields<Type> & { attachments: AttachmentFile[] };

export type EntryFormProps<Type extends EntryType> = {
  existing: RecordDetail<Type> | null;
  slotOutcome?: SlotOutcome;
};

export function useEntryForm<Type extends EntryType>(
  entryType: Type,
  { existing }: EntryFormProps<Type>,
  createDefaults: (now: Instant) => IncompleteFields<Type>,
): RecordForm<EntryFormValues<Type>> {
  const services = useServices();
  const { formatter } = useProfile();
  const { schema, typeLabel, dateField } = getRecordDefinition(entryType);
  const defaults = createDefaults(truncateToMinute(getCurrentInstant(services.clock)));

  return useRecordForm<EntryFormValues<Type>, RecordOf<Type>>({
    title: `${existing ? 'Edit' : 'New'} ${typeLabel.toLowerCase()}`,
    schema: schema as z.ZodType<RecordOf<Type>, FieldValues>,
    recordId: existing?.record.id,
    defaultValues: { ...defaults, ...existing?.record, attachments: existing?.attachments ?? [] },
    dateField,
    async onSubmit({ id, fields, attachments }) {
      const futureInstant = findFutureInstant(
        { entryType, record: fields } as LogEntry,
        getCurrentInstant(services.clock),
      );
      if (futureInstant) {
        const message = `${formatter.formatInstant(futureInstant)} hasn’t happened yet. Check the date and time.`;
        if (!(await requestConfirmation({ title: 'This is in the future', message, confirmLabel: 'Save anyway' })))
          return 'canceled';
      }
      await saveRecord<EntryType>(services, entryType, { id, fields, attachments });
      showToast(`${typeLabel} saved`);
    },
  });
}
