import type { ComponentType, ReactElement } from 'react';

import { OptionalRecordLoader } from '../../components';
import type { EntryType } from '../../domain/entries/logEntry';
import type { ScreenProps } from '../../navigation/routeTypes';
import { CommunicationForm } from './CommunicationForm';
import { ExchangeForm } from './ExchangeForm';
import { IncidentForm } from './IncidentForm';
import { NoteForm } from './NoteForm';
import type { EntryFormProps } from './useEntryForm';

const FORMS_BY_TYPE = {
  incident: IncidentForm,
  exchange: ExchangeForm,
  communication: CommunicationForm,
  note: NoteForm,
};

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactElement {
  const { entryType, recordId, slotOutcome } = route.params;
  const EntryForm = FORMS_BY_TYPE[entryType] as ComponentType<EntryFormProps<EntryType>>;
  return (
    <OptionalRecordLoader entityType={entryType} recordId={recordId}>
      {(existing) => <EntryForm existing={existing} slotOutcome={slotOutcome} />}
    </OptionalRecordLoader>
  );
}
