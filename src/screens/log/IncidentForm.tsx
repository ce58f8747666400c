import { useState, type ReactElement } from 'react';

import { useWatch, type Control } from 'react-hook-form';

import {
  AttachmentField,
  ChoiceField,
  DateTimeField,
  FormCard,
  FormScreen,
  IconChoiceField,
  OptionField,
  TextField,
  WritingTip,
  type IconName,
} from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { SEVERITY_LABELS } from '../../domain/entries/incident';
import { INCIDENT_CATEGORY_CHOICES, type IncidentCategory } from '../../domain/options/incidentCategories';
import { useEntryForm, type EntryFormProps, type EntryFormValues } from './useEntryForm';

const CATEGORY_ICONS: Record<IncidentCategory, IconName> = {
  latePickup: 'time',
  noShow: 'close-circle',
  safety: 'shield',
  childCondition: 'bandage',
  boundary: 'hand-left',
  money: 'cash',
  school: 'school',
  other: 'ellipsis-horizontal',
};

const CATEGORY_CHOICES = INCIDENT_CATEGORY_CHOICES.map((choice) => ({ ...choice, icon: CATEGORY_ICONS[choice.value] }));

const SEVERITY_CHOICES = Object.entries(SEVERITY_LABELS).map(([severity, label]) => ({
  value: Number(severity),
  label,
}));

export function IncidentForm(props: EntryFormProps<'incident'>): ReactElement {
  const { people, names } = useProfile();
  const childIds = people.filter((person) => person.role === 'child').map((child) => child.id);
  const form = useEntryForm<'incident'>('incident', props, (now) => ({
    category: null,
    scenario: '',
    occurredAt: now,
    severity: 1,
    childIds: childIds.length === 1 ? childIds : [],
    description: '',
    witnesses: '',
  }));
  const { control } = form;
  // A child who has been removed stays selectable on the entries and drafts that name them.
  const [initialChildIds] = useState(() => [...(props.existing?.record.childIds ?? []), ...form.getValues('childIds')]);
  const childChoices = [...new Set([...childIds, ...initialChildIds])].map((id) => ({
    value: id,
    label: names.children[id] ?? '',
  }));

  return (
    <FormScreen form={form} saveLabel="Save incident">
      <FormCard heading={{ overline: 'Category', title: 'What happened?' }}>
        <IconChoiceField
          control={control}
          name="category"
          label="Category"
          choices={CATEGORY_CHOICES}
          onChanged={() => form.setValue('scenario', '')}
        />
        <ScenarioField control={control} />
      </FormCard>
      <WritingTip />
      <FormCard>
        <DateTimeField control={control} name="occurredAt" label="When" mode="instant" />
        <ChoiceField control={control} name="severity" label="Severity" choices={SEVERITY_CHOICES} />
        <ChoiceField control={control} name="childIds" label="Children" choices={childChoices} />
        <TextField control={control} name="description" label="What did you see or hear?" multiline hasWritingHints />
        <TextField control={control} name="witnesses" label="Witnesses" placeholder="Anyone else who was there" />
        <AttachmentField form={form} />
      </FormCard>
    </FormScreen>
  );
}

function ScenarioField({ control }: { control: Control<EntryFormValues<'incident'>> }): ReactElement | null {
  const category = useWatch({ control, name: 'category' });
  return (
    category && <OptionField control={control} name="scenario" label="Scenario" list="scenario" parentKey={category} />
  );
}
