import type { ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import {
  DateTimeBox,
  DateTimeField,
  FormCard,
  FormScreen,
  Notice,
  OptionalRecordLoader,
  TextField,
  useBoundField,
} from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import type { LocalDate } from '../../../domain/dates';
import { createUnsavedRecord, findPatternInEffect, type Override, type ScheduleRules } from '../../../domain/schedule';
import {
  copyOverrideToNextYear,
  getOverrideLengthWarning,
  overrideSchema,
  type OverrideFields,
} from '../../../domain/schedule/override';
import { DEFAULT_EXCHANGE_TIME } from '../../../domain/schedule/rotation';
import { useRecordForm, type RecordForm } from '../../../hooks/useRecordForm';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { saveRecord } from '../../../services/records';
import { showToast } from '../../../stores/toastStore';
import { PendingScreen } from '../PendingScreen';
import { narrowToRotationForm } from '../rotation/CycleFields';
import { PeriodsField } from '../rotation/PeriodsField';
import { SchedulePreview } from '../rotation/SchedulePreview';
import { useScheduleRules } from '../useScheduleRules';
import { OverrideCycleFields } from './OverrideCycleFields';

type FormProps = { form: RecordForm<OverrideFields> };

function createBlankOverride({ patterns }: ScheduleRules, today: LocalDate): OverrideFields {
  return {
    name: '',
    startDate: today,
    endDate: today,
    startTime: null,
    endTime: null,
    cycleDays: 1,
    anchorDate: today,
    assignments: [],
    exchangeTime: findPatternInEffect(patterns, today)?.exchangeTime ?? DEFAULT_EXCHANGE_TIME,
    periods: [],
  };
}

export function OverrideFormScreen({ route, navigation }: ScreenProps<'OverrideForm'>): ReactElement {
  const { recordId, copiedId } = route.params ?? {};
  const { today } = useProfile();
  const query = useScheduleRules();
  const rules = query.data;
  if (!rules) return <PendingScreen title="Override" query={query} />;
  const copiedOverride = rules.overrides.find(({ id }) => id === copiedId);
  const newValues = copiedOverride ? copyOverrideToNextYear(copiedOverride) : createBlankOverride(rules, today);
  return (
    <OptionalRecordLoader entityType="override" recordId={recordId}>
      {(detail) => (
        <OverrideForm
          override={detail?.record}
          newValues={newValues}
          rules={rules}
          onSaved={copiedId ? () => navigation.popTo('Overrides') : undefined}
        />
      )}
    </OptionalRecordLoader>
  );
}

type OverrideFormProps = {
  override: Override | undefined;
  newValues: OverrideFields;
  rules: ScheduleRules;
  onSaved?(): void;
};

function OverrideForm({ override, newValues, rules, onSaved }: OverrideFormProps): ReactElement {
  const services = useServices();
  const form = useRecordForm<OverrideFields, OverrideFields>({
    title: override ? 'Edit override' : 'New override',
    schema: overrideSchema,
    recordId: override?.id,
    defaultValues: override ?? newValues,
    async onSubmit(submission) {
      await saveRecord(services, 'override', submission);
      showToast('Override saved');
    },
    onSaved,
  });
  const { control } = form;
  const rotationForm = narrowToRotationForm(form);
  return (
    <FormScreen form={form} saveLabel="Save override">
      <FormCard>
        <TextField control={control} name="name" label="Name" placeholder="Summer break" />
        <DateRangeFields form={form} />
      </FormCard>
      <OverrideCycleFields form={rotationForm} />
      <FormCard>
        <DateTimeField control={control} name="exchangeTime" mode="time" label="Exchange time" />
        <DateTimeField
          control={control}
          name="startTime"
          mode="time"
          label="Start time on the first day"
          emptyLabel="At the exchange time"
        />
        <DateTimeField
          control={control}
          name="endTime"
          mode="time"
          label="End time on the last day"
          emptyLabel="After that night"
        />
        <PeriodsField form={rotationForm} />
      </FormCard>
      <OverridePreview form={form} override={override} rules={rules} />
    </FormScreen>
  );
}

function DateRangeFields({ form }: FormProps): ReactElement {
  const { control, getValues, setValue } = form;
  const {
    value: startDate,
    onChange,
    frameProps,
  } = useBoundField<LocalDate, OverrideFields>({ control, name: 'startDate', label: 'First day' });
  const endDate = useWatch({ control, name: 'endDate' });
  const warning = getOverrideLengthWarning({ startDate, endDate });

  function changeStartDate(date: LocalDate): void {
    if (getValues('anchorDate') === startDate) setValue('anchorDate', date);
    onChange(date);
    setValue('endDate', endDate === startDate && date > endDate ? date : endDate, { shouldValidate: true });
  }

  return (
    <>
      <DateTimeBox {...frameProps} mode="date" value={startDate} onChange={changeStartDate} />
      <DateTimeField control={control} name="endDate" mode="date" label="Last day" />
      {warning && <Notice icon="warning" tone="caution" title="Check the dates" message={warning} />}
    </>
  );
}

function OverridePreview({
  form,
  override,
  rules,
}: FormProps & Pick<OverrideFormProps, 'override' | 'rules'>): ReactElement | null {
  // The constant name keeps typing in that field from re-rendering the calendar.
  const fields = useWatch({
    control: form.control,
    compute: (values: OverrideFields) => ({ ...values, name: 'This override' }),
  });
  if (!overrideSchema.safeParse(fields).success) return null;
  const overrides = [
    ...rules.overrides.filter(({ id }) => id !== override?.id),
    override ? { ...override, ...fields } : createUnsavedRecord(fields),
  ];
  return (
    <SchedulePreview
      key={fields.startDate}
      schedule={{ ...rules, overrides, dayRecords: [] }}
      initialDate={fields.startDate}
    />
  );
}
