import type { ReactElement } from 'react';

import { useFormState, useWatch, type Control } from 'react-hook-form';

import {
  AttachmentField,
  ChoiceField,
  DateTimeField,
  FormCard,
  FormScreen,
  listChoices,
  OptionField,
  ParentField,
  TextField,
  ToggleField,
  WritingTip,
} from '../../components';
import { countMinutesBetween, type Instant } from '../../domain/dates';
import { calculateLateMinutes, EXCHANGE_KIND_LABELS } from '../../domain/entries/exchange';
import { buildExchangePrefill } from '../../domain/entries/scheduledExchange';
import { formatDuration } from '../../domain/text';
import { useEntryForm, type EntryFormProps, type EntryFormValues } from './useEntryForm';

const KIND_CHOICES = listChoices(EXCHANGE_KIND_LABELS);

export function ExchangeForm(props: EntryFormProps<'exchange'>): ReactElement {
  const form = useEntryForm<'exchange'>('exchange', props, (now) => ({
    kind: 'pickup',
    scheduledAt: now,
    actualAt: now,
    noShow: false,
    responsibleParent: null,
    location: '',
    childCondition: [],
    statements: '',
    ...(props.slotOutcome && buildExchangePrefill(props.slotOutcome, now)),
  }));
  const { control } = form;

  return (
    <FormScreen form={form} saveLabel="Save exchange">
      <FormCard heading={{ overline: 'Exchange', title: 'How did it go?' }}>
        <ChoiceField control={control} name="kind" label="Type" isLabelHidden choices={KIND_CHOICES} />
        <DateTimeField control={control} name="scheduledAt" label="Scheduled time" mode="instant" />
        <OutcomeFields control={control} />
      </FormCard>
      <WritingTip message="Note what you saw, and put exact words in quotation marks with who said them." />
      <FormCard>
        <TextField control={control} name="location" label="Location" />
        <OptionField control={control} name="childCondition" label="Child’s condition" list="childCondition" />
        <TextField
          control={control}
          name="statements"
          label="Statements"
          placeholder="Who said what"
          multiline
          hasWritingHints
        />
        <AttachmentField form={form} />
      </FormCard>
    </FormScreen>
  );
}

// An early arrival is stated too: "23 hours 35 minutes early" reveals a time entered on the wrong day.
function describeArrival(scheduledAt: Instant, actualAt: Instant): string {
  const minuteCount = countMinutesBetween(scheduledAt, actualAt);
  return minuteCount === 0
    ? 'On time'
    : `${formatDuration(Math.abs(minuteCount))} ${minuteCount > 0 ? 'late' : 'early'}`;
}

function OutcomeFields({ control }: { control: Control<EntryFormValues<'exchange'>> }): ReactElement {
  const [scheduledAt, actualAt, noShow] = useWatch({ control, name: ['scheduledAt', 'actualAt', 'noShow'] });
  // An invalid actualAt blocks the save, so its field stays visible for a no-show too.
  const { errors } = useFormState({ control, name: 'actualAt' });
  const isLate = calculateLateMinutes({ scheduledAt, actualAt, noShow }) > 0;
  return (
    <>
      {(!noShow || errors.actualAt) && (
        <DateTimeField
          control={control}
          name="actualAt"
          label="Actual time"
          mode="instant"
          hint={actualAt ? describeArrival(scheduledAt, actualAt) : undefined}
        />
      )}
      <ToggleField control={control} name="noShow" label="No-show" hint="One parent did not come" />
      {(noShow || isLate) && (
        <ParentField
          control={control}
          name="responsibleParent"
          label={noShow ? 'Who did not come?' : 'Who was late?'}
        />
      )}
    </>
  );
}
