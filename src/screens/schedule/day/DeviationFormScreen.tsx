import { useState, type ReactElement } from 'react';

import type { Control } from 'react-hook-form';

import {
  Button,
  ChoiceField,
  FieldFrame,
  FormCard,
  FormScreen,
  ParentField,
  TextField,
  useBoundField,
  WritingTip,
} from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import type { LocalDate } from '../../../domain/dates';
import { resolveScheduleDay, type DayRecord, type ScheduleDay } from '../../../domain/schedule';
import {
  DEVIATION_TYPES,
  deviationSchema,
  UNCONFIRMED_DAY_FIELDS,
  type Deviation,
} from '../../../domain/schedule/dayRecord';
import { describePlannedParent } from '../../../domain/schedule/describeDay';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { getSchedule, saveDeviation } from '../../../services/schedule';
import { showToast } from '../../../stores/toastStore';
import { PendingScreen } from '../PendingScreen';
import { EntryPickerSheet } from './EntryPickerSheet';
import { LinkedEntryRow } from './LinkedEntryRow';

const TYPE_CHOICES = DEVIATION_TYPES.map((label) => ({ label, value: label }));

type DeviationValues = Pick<DayRecord, keyof Deviation>;

export function DeviationFormScreen({ route }: ScreenProps<'DeviationForm'>): ReactElement {
  const { date } = route.params;
  const query = useServiceQuery(
    async (services) => resolveScheduleDay(await getSchedule(services, { startDate: date, endDate: date }), date),
    { key: date, topics: [] },
  );
  return query.data ? <DeviationForm day={query.data} /> : <PendingScreen title="Deviation" query={query} />;
}

function DeviationForm({ day }: { day: ScheduleDay }): ReactElement {
  const services = useServices();
  const { formatter, names } = useProfile();
  const record = day.status === 'deviation' ? day.record : null;
  const { deviationType, actualParent, reason, linkedEntryId } = record ?? UNCONFIRMED_DAY_FIELDS;
  const form = useRecordForm<DeviationValues, Deviation>({
    title: record ? 'Edit deviation' : 'New deviation',
    schema: deviationSchema,
    defaultValues: { deviationType, actualParent, reason, linkedEntryId },
    async onSubmit({ fields }) {
      await saveDeviation(services, day.date, fields);
      showToast('Deviation saved');
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} saveLabel="Save deviation">
      <FormCard heading={{ overline: formatter.formatDate(day.date, 'weekdayMedium'), title: 'What was different?' }}>
        <ChoiceField
          control={control}
          name="deviationType"
          label="What was different?"
          isLabelHidden
          choices={TYPE_CHOICES}
        />
        <ParentField
          control={control}
          name="actualParent"
          label="Who actually had the night?"
          hint={describePlannedParent(day.parent, names)}
        />
      </FormCard>
      <WritingTip />
      <FormCard>
        <TextField
          control={control}
          name="reason"
          label="Reason"
          placeholder="What happened, and what was said"
          multiline
          hasWritingHints
        />
        <LinkedEntryField control={control} date={day.date} />
      </FormCard>
    </FormScreen>
  );
}

function LinkedEntryField({ control, date }: { control: Control<DeviationValues>; date: LocalDate }): ReactElement {
  const { value, onChange, frameProps } = useBoundField<string | null, DeviationValues>({
    control,
    name: 'linkedEntryId',
    label: 'Linked entry',
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      {value ? (
        <>
          <LinkedEntryRow entryId={value} />
          <Button variant="link" label="Remove link" onPress={() => onChange(null)} />
        </>
      ) : (
        <Button variant="secondary" icon="link" label="Link an entry" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <EntryPickerSheet date={date} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />}
    </FieldFrame>
  );
}
