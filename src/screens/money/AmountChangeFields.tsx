import { Fragment, type ReactElement } from 'react';

import { useFieldArray, type Control } from 'react-hook-form';

import { AppText, Button, DateTimeField, Divider, FormCard } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { AmountField } from './AmountFields';
import type { SupportOrderFormValues } from './useSupportOrderForm';

export function AmountChangeFields({ control }: { control: Control<SupportOrderFormValues> }): ReactElement {
  const { today } = useProfile();
  const { fields: changes, append, remove } = useFieldArray({ control, name: 'amountChanges' });
  return (
    <FormCard>
      <AppText variant="supporting" color="onSurfaceVariant">
        If the amount changes, add the new amount with its date. Earlier installments keep theirs.
      </AppText>
      {changes.map(({ id }, index) => {
        const suffix = changes.length > 1 ? ` (change ${index + 1})` : '';
        return (
          <Fragment key={id}>
            <AmountField control={control} name={`amountChanges.${index}.amountMinor`} label={`New amount${suffix}`} />
            <DateTimeField
              control={control}
              name={`amountChanges.${index}.effectiveFrom`}
              label={`Applies from${suffix}`}
              mode="date"
            />
            <Button
              variant="destructiveLink"
              label="Remove change"
              accessibilityLabel={`Remove change ${index + 1}`}
              onPress={() => remove(index)}
            />
            <Divider />
          </Fragment>
        );
      })}
      <Button
        variant="secondary"
        icon="add"
        label="Add a changed amount"
        onPress={() => append({ effectiveFrom: today, amountMinor: '' })}
      />
    </FormCard>
  );
}
