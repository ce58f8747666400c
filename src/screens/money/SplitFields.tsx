import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWatch, type Control } from 'react-hook-form';

import { AppText, Column, Row, TextField } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useProfile } from '../../context/ProfileContext';
import { calculateShare, expenseInputSchema, getSharePct } from '../../domain/money';
import { tryParseAmount } from '../../domain/money/formSchemas';
import { parseWholeNumber } from '../../domain/money/numberText';
import { PARENTS, type Parent } from '../../domain/people';
import { joinDetails } from '../../domain/text';
import { PARENT_TONES, RADIUS, SPACING } from '../../theme';
import type { ExpenseFormValues } from './useExpenseForm';

type SplitProps = { control: Control<ExpenseFormValues> };

/** A member is null while the text that it depends on is invalid. */
type TypedShare = { parent: Parent; name: string; percent: string | null; amount: string | null };

function useTypedShares({ control }: SplitProps): TypedShare[] {
  const { formatter, names, localePreferences } = useProfile();
  const [amountText, shareText, currency, paidBy] = useWatch({
    control,
    name: ['amountMinor', 'mySharePct', 'currency', 'paidBy'],
  });
  const amountMinor = tryParseAmount(amountText, currency, localePreferences.locale);
  const mySharePct = expenseInputSchema.shape.mySharePct.safeParse(parseWholeNumber(shareText)).data;
  return PARENTS.map((parent) => ({
    parent,
    name: parent === 'me' ? 'You' : names.coparent,
    percent: mySharePct === undefined ? null : `${getSharePct({ mySharePct }, parent)}%`,
    amount:
      mySharePct === undefined || typeof amountMinor !== 'number'
        ? null
        : formatter.formatMoney(calculateShare({ amountMinor, mySharePct, paidBy }, parent), currency),
  }));
}

/** Each parent's share of the amount as it is typed. */
export function SharePreview(props: SplitProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <Row role="group" aria-label="Shares" wrap gap="sm" align="stretch">
      {useTypedShares(props).map(({ parent, name, percent, amount }) => (
        <Column
          key={parent}
          accessible
          style={[styles.tile, { backgroundColor: tones[PARENT_TONES[parent]].container }]}
        >
          <AppText variant="captionStrong" color={PARENT_TONES[parent]}>
            {joinDetails(name, percent)}
          </AppText>
          <AppText variant="cardTitle">{amount ?? '–'}</AppText>
        </Column>
      ))}
    </Row>
  );
}

/** Repeats the shares as its hint, because SharePreview is out of view while this field has the keyboard. */
export function ShareField({ control }: SplitProps): ReactElement {
  const shares = useTypedShares({ control });
  return (
    <TextField
      control={control}
      name="mySharePct"
      label="Your share (%)"
      hint={joinDetails(...shares.map(({ name, amount }) => amount && `${name} ${amount}`))}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
