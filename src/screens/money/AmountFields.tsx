import type { ReactElement } from 'react';

import type { FieldValues } from 'react-hook-form';

import { TextField, type BoundFieldProps } from '../../components';
import { PickerField } from '../../components/form/PickerField';
import { listCurrencies } from '../../domain/money/currency';

const CURRENCY_CHOICES = listCurrencies().map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export function AmountField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & { selectTextOnFocus?: boolean },
): ReactElement {
  return <TextField {...props} inputMode="decimal" />;
}

export function CurrencyField<Values extends FieldValues>(props: Omit<BoundFieldProps<Values>, 'label'>): ReactElement {
  return <PickerField {...props} label="Currency" choices={CURRENCY_CHOICES} />;
}
