import type { ReactElement } from 'react';

import {
  ChoiceField,
  DateTimeField,
  FormCard,
  FormScreen,
  listChoices,
  OptionalRecordLoader,
  TextField,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import {
  COURT_EVENT_TYPE_LABELS,
  courtEventFormSchema,
  createDefaultCourtEventFields,
  isUpcoming,
  type CourtEvent,
} from '../../domain/court/courtEvent';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { ScreenProps } from '../../navigation/routeTypes';
import { getCurrentInstant } from '../../platform/Clock';
import { saveCourtEvent } from '../../services/court/courtEvents';
import { refreshReminders } from '../../stores/reminderStore';
import { showToast } from '../../stores/toastStore';
import { ReminderCard } from './ReminderCard';

const TYPE_CHOICES = listChoices(COURT_EVENT_TYPE_LABELS);

export function CourtEventFormScreen({ route }: ScreenProps<'CourtEventForm'>): ReactElement {
  return (
    <OptionalRecordLoader entityType="courtEvent" recordId={route.params?.recordId}>
      {(existing) => <CourtEventForm event={existing?.record} />}
    </OptionalRecordLoader>
  );
}

function CourtEventForm({ event }: { event: CourtEvent | undefined }): ReactElement {
  const services = useServices();
  const { today } = useProfile();
  const form = useRecordForm({
    title: event ? 'Edit court date' : 'New court date',
    schema: courtEventFormSchema,
    recordId: event?.id,
    defaultValues: event
      ? courtEventFormSchema.parse(event)
      : createDefaultCourtEventFields(today, services.clock.getTimeZone()),
    async onSubmit(submission) {
      const savedEvent = await saveCourtEvent(services, submission);
      // The reconciliation that the write triggered ran before the permission request was answered.
      void refreshReminders(services);
      showToast(
        isUpcoming(savedEvent, getCurrentInstant(services.clock)) ? 'Court date saved' : 'Court date saved under Past',
      );
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} saveLabel="Save court date">
      <FormCard heading={{ overline: 'Type', title: 'What is the date for?' }}>
        <ChoiceField control={control} name="type" label="Type" isLabelHidden choices={TYPE_CHOICES} />
      </FormCard>
      <FormCard>
        <TextField control={control} name="title" label="Title" placeholder="Optional" />
        <DateTimeField control={control} name="startsAt" label="When" mode="instant" />
        <TextField control={control} name="location" label="Location" placeholder="Address, room or video link" />
      </FormCard>
      <ReminderCard control={control} />
      <FormCard>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="What to bring or ask, or what was decided"
          multiline
        />
      </FormCard>
    </FormScreen>
  );
}
