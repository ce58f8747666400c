import { useState, type ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import {
  DateTimeField,
  FormCard,
  FormScreen,
  listChoices,
  OptionalRecordLoader,
  useBoundField,
} from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import { createUnsavedRecord, EMPTY_SCHEDULE, type Pattern } from '../../../domain/schedule';
import {
  createPatternChangeSchema,
  PATTERN_CHANGE_LABELS,
  type PatternChange,
} from '../../../domain/schedule/patternChange';
import { buildCycle } from '../../../domain/schedule/patternTemplates';
import { DEFAULT_EXCHANGE_TIME } from '../../../domain/schedule/rotation';
import { getWeekStart } from '../../../domain/schedule/weekdays';
import { useRecordForm, type RecordForm } from '../../../hooks/useRecordForm';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { saveRecord } from '../../../services/records';
import { showToast } from '../../../stores/toastStore';
import { LabeledChips } from '../inputs/LabeledChips';
import { PendingScreen } from '../PendingScreen';
import { CycleFields, narrowToRotationForm } from '../rotation/CycleFields';
import { PeriodsField } from '../rotation/PeriodsField';
import { SchedulePreview } from '../rotation/SchedulePreview';
import { TemplatePicker } from '../rotation/TemplatePicker';
import { useScheduleRules } from '../useScheduleRules';

type ChangeKind = PatternChange['changeKind'];
type PatternValues = Omit<PatternChange, 'changeKind'> & { changeKind: ChangeKind | null };

const CHANGE_HINTS = {
  newPattern: 'Earlier days keep the pattern they have.',
  correction: 'Past days change too, except those you have confirmed.',
};

export function PatternEditorScreen({ route }: ScreenProps<'PatternEditor'>): ReactElement {
  const query = useScheduleRules();
  if (!query.data) return <PendingScreen title="Pattern" query={query} />;
  const hasPatterns = query.data.patterns.length > 0;
  return (
    <OptionalRecordLoader entityType="pattern" recordId={route.params?.recordId}>
      {(detail) => <PatternForm pattern={detail?.record} hasPatterns={hasPatterns} />}
    </OptionalRecordLoader>
  );
}

function PatternForm({ pattern, hasPatterns }: { pattern: Pattern | undefined; hasPatterns: boolean }): ReactElement {
  const services = useServices();
  const { today } = useProfile();
  const [successorId] = useState(() => services.cryptoProvider.generateUuid());
  const form = useRecordForm<PatternValues, PatternChange>({
    title: pattern ? 'Edit pattern' : 'New pattern',
    schema: createPatternChangeSchema(pattern),
    recordId: pattern?.id,
    defaultValues: pattern
      ? { ...pattern, changeKind: null }
      : {
          ...buildCycle([7, 7], { parent: 'me', startDate: getWeekStart(today), exchangeTime: DEFAULT_EXCHANGE_TIME }),
          effectiveFrom: null,
          // Only the first pattern may omit its start date.
          changeKind: hasPatterns ? 'newPattern' : 'correction',
        },
    async onSubmit({ id, fields }) {
      await saveRecord(services, 'pattern', {
        id: pattern && fields.changeKind === 'newPattern' ? successorId : id,
        fields,
      });
      showToast('Pattern saved');
    },
  });
  const rotationForm = narrowToRotationForm(form);

  return (
    <FormScreen form={form} saveLabel="Save pattern">
      {pattern && (
        <FormCard heading={{ overline: 'Change', title: 'Why is it changing?' }}>
          <ChangeKindField form={form} pattern={pattern} />
          <EffectiveDateField form={form} />
        </FormCard>
      )}
      <TemplatePicker
        form={rotationForm}
        getStartDate={() => form.getValues('effectiveFrom') ?? form.getValues('anchorDate')}
      />
      <FormCard>
        <CycleFields form={rotationForm} />
      </FormCard>
      <PatternPreview form={form} pattern={pattern} />
      <FormCard>
        <DateTimeField
          control={form.control}
          name="exchangeTime"
          mode="time"
          label="Exchange time"
          hint="Each day of the cycle starts at this time."
        />
        <PeriodsField form={rotationForm} />
        {!pattern && <EffectiveDateField form={form} />}
      </FormCard>
    </FormScreen>
  );
}

function ChangeKindField({ form, pattern }: { form: RecordForm<PatternValues>; pattern: Pattern }): ReactElement {
  const { value, onChange, frameProps } = useBoundField<ChangeKind | null, PatternValues>({
    control: form.control,
    name: 'changeKind',
    label: 'Why is it changing?',
    isLabelHidden: true,
  });

  function selectKind(changeKind: ChangeKind): void {
    if (changeKind === value) return;
    const isCorrection = changeKind === 'correction';
    onChange(changeKind);
    form.setValue('effectiveFrom', isCorrection ? pattern.effectiveFrom : null, { shouldValidate: isCorrection });
  }

  return (
    <LabeledChips
      {...frameProps}
      hint={value ? CHANGE_HINTS[value] : undefined}
      choices={listChoices(PATTERN_CHANGE_LABELS)}
      value={value ?? undefined}
      onChange={selectKind}
    />
  );
}

function EffectiveDateField({ form: { control } }: { form: RecordForm<PatternValues> }): ReactElement | null {
  const changeKind = useWatch({ control, name: 'changeKind' });
  if (changeKind === null) return null;
  return (
    <DateTimeField
      control={control}
      name="effectiveFrom"
      mode="date"
      label="Applies from"
      emptyLabel={changeKind === 'correction' ? 'The beginning' : undefined}
    />
  );
}

/** Starts at the date that the user has just chosen, or at today when both dates are the stored ones. */
function PatternPreview({
  form,
  pattern,
}: {
  form: RecordForm<PatternValues>;
  pattern: Pattern | undefined;
}): ReactElement {
  const { today } = useProfile();
  const values = useWatch({ control: form.control }) as PatternValues;
  const { effectiveFrom, anchorDate } = values;
  const chosenDate = effectiveFrom ?? anchorDate;
  const hasStoredDates = effectiveFrom === pattern?.effectiveFrom && anchorDate === pattern.anchorDate;
  const initialDate = hasStoredDates && chosenDate < today ? today : chosenDate;
  return (
    <SchedulePreview
      key={initialDate}
      schedule={{ ...EMPTY_SCHEDULE, patterns: [createUnsavedRecord(values)] }}
      initialDate={initialDate}
    />
  );
}
