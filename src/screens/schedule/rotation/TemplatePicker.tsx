import { useState, type ReactElement } from 'react';

import { DateTimeBox, ListRow, Sheet } from '../../../components';
import type { LocalDate } from '../../../domain/dates';
import type { Rotation } from '../../../domain/schedule';
import { PATTERN_TEMPLATES, type TemplateOptions } from '../../../domain/schedule/patternTemplates';
import type { RecordForm } from '../../../hooks/useRecordForm';
import { ParentChips } from '../inputs/LabeledChips';
import { TemplateCard } from './TemplateCard';

type TemplatePickerProps = { form: RecordForm<Rotation>; getStartDate(): LocalDate };

/** A row that opens the templates. Choosing one replaces the form's cycle and periods. */
export function TemplatePicker({ form, getStartDate }: TemplatePickerProps): ReactElement {
  // The sheet is open while this is not null.
  const [options, setOptions] = useState<TemplateOptions | null>(null);

  function applyRotation(rotation: Rotation): void {
    for (const name of Object.keys(rotation) as (keyof Rotation)[])
      form.setValue(name, rotation[name], { shouldValidate: true });
    setOptions(null);
  }

  return (
    <>
      <ListRow
        icon="grid"
        tone="brand"
        title="Start from a template"
        subtitle="2-2-3, every other weekend and more"
        onPress={() =>
          setOptions({ parent: 'me', startDate: getStartDate(), exchangeTime: form.getValues('exchangeTime') })
        }
      />
      {options && (
        <Sheet title="Templates" onClose={() => setOptions(null)}>
          <ParentChips
            label="Who goes first, or has the weekends?"
            value={options.parent}
            onChange={(parent) => setOptions({ ...options, parent })}
          />
          <DateTimeBox
            mode="date"
            label="Start date"
            value={options.startDate}
            onChange={(startDate) => setOptions({ ...options, startDate })}
          />
          {PATTERN_TEMPLATES.map(({ name, description, buildRotation }) => (
            <TemplateCard
              key={name}
              name={name}
              description={description}
              rotation={buildRotation(options)}
              onSelect={applyRotation}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
