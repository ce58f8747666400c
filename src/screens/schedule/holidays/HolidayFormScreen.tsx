import { useState, type ReactElement } from 'react';

import { useWatch, type Control } from 'react-hook-form';

import { Button, DateTimeField, FormCard, FormScreen, OptionalRecordLoader, TextField } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import type { HolidayRule, ScheduleRules } from '../../../domain/schedule';
import { findNewlyHiddenHolidays } from '../../../domain/schedule/hiddenHolidays';
import {
  expandAlternation,
  findMirroredRule,
  holidayFormSchema,
  type HolidayFormFields,
} from '../../../domain/schedule/holidayAlternation';
import { createPresetRule } from '../../../domain/schedule/holidayPresets';
import { useRecordForm } from '../../../hooks/useRecordForm';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { saveHolidayRules } from '../../../services/schedule';
import { showToast } from '../../../stores/toastStore';
import { PendingScreen } from '../PendingScreen';
import { useScheduleRules } from '../useScheduleRules';
import { HolidayDatesFields } from './HolidayDatesFields';
import { confirmHiddenHolidays, requestMirroredWrites } from './holidayDialogs';
import { HolidayParentFields } from './HolidayParentFields';
import { UpcomingHolidaysCard } from './UpcomingHolidaysCard';

export function HolidayFormScreen({ route }: ScreenProps<'HolidayForm'>): ReactElement {
  const { recordId, presetLabel } = route.params;
  const query = useScheduleRules();
  const rules = query.data;
  if (!rules) return <PendingScreen title="Holiday" query={query} />;
  return (
    <OptionalRecordLoader entityType="holidayRule" recordId={recordId}>
      {(detail) => <HolidayForm rule={detail?.record} presetLabel={presetLabel} rules={rules} />}
    </OptionalRecordLoader>
  );
}

type HolidayFormProps = { rule: HolidayRule | undefined; presetLabel: string | undefined; rules: ScheduleRules };

function HolidayForm({ rule, presetLabel, rules }: HolidayFormProps): ReactElement {
  const services = useServices();
  const { formatter, today } = useProfile();
  const [secondId] = useState(() => services.cryptoProvider.generateUuid());
  const mirroredRule = rule && findMirroredRule(rule, rules.holidayRules);
  const form = useRecordForm<HolidayFormFields, HolidayFormFields>({
    title: rule ? 'Edit holiday' : 'New holiday',
    schema: holidayFormSchema,
    recordId: rule?.id,
    defaultValues: { ...(rule ?? createPresetRule(presetLabel, today)), isAlternating: false },
    async onSubmit({ id, fields }) {
      const mirroredWrites = mirroredRule ? await requestMirroredWrites(fields, mirroredRule) : [];
      if (!mirroredWrites) return 'canceled';
      const writes = expandAlternation(fields)
        .map((ruleFields, index) => ({ id: index === 0 ? id : secondId, fields: ruleFields }))
        .concat(mirroredWrites);
      if (!(await confirmHiddenHolidays(findNewlyHiddenHolidays(rules, writes, today), formatter))) return 'canceled';
      await saveHolidayRules(services, writes);
      return showToast('Holiday saved');
    },
  });
  const { control } = form;
  return (
    <FormScreen form={form} saveLabel="Save holiday">
      <FormCard>
        <TextField control={control} name="name" label="Name" placeholder="Winter break" />
        <HolidayParentFields form={form} canAlternate={!mirroredRule} />
      </FormCard>
      <HolidayDatesFields form={form} />
      <HolidayPreview control={control} />
      <EffectiveDatesFields control={control} />
    </FormScreen>
  );
}

function HolidayPreview({ control }: { control: Control<HolidayFormFields> }): ReactElement {
  // The constant name keeps typing in that field from re-rendering the preview.
  const rules = useWatch({
    control,
    compute: (values: HolidayFormFields) => expandAlternation({ ...values, name: '' }),
  });
  return <UpcomingHolidaysCard rules={rules} />;
}

function EffectiveDatesFields({ control }: { control: Control<HolidayFormFields> }): ReactElement {
  const effectiveDates = useWatch({ control, name: ['effectiveFrom', 'effectiveTo'] });
  const [isExpanded, setIsExpanded] = useState(effectiveDates.some(Boolean));
  if (!isExpanded)
    return <Button variant="link" label="Limit when this rule applies" onPress={() => setIsExpanded(true)} />;
  return (
    <FormCard>
      <DateTimeField
        control={control}
        name="effectiveFrom"
        mode="date"
        label="Applies from"
        emptyLabel="The beginning"
      />
      <DateTimeField control={control} name="effectiveTo" mode="date" label="Applies until" emptyLabel="No end" />
    </FormCard>
  );
}
