import type { Formatter } from '../../../domain/formatter';
import type { HolidayRule } from '../../../domain/schedule';
import type { HiddenHoliday, HolidayWrite } from '../../../domain/schedule/hiddenHolidays';
import { isSameHolidayRule, mirrorHolidayRule } from '../../../domain/schedule/holidayAlternation';
import type { HolidayRuleFields } from '../../../domain/schedule/holidayRule';
import { requestConfirmation, showDialog } from '../../../stores/dialogStore';

/** Asks whether an edit also applies to `mirroredRule`. Resolves with the additional writes, or null when canceled. */
export async function requestMirroredWrites(
  fields: HolidayRuleFields,
  mirroredRule: HolidayRule,
): Promise<HolidayWrite[] | null> {
  const mirroredFields = mirrorHolidayRule(fields);
  if (!mirroredFields || isSameHolidayRule(mirroredFields, mirroredRule)) return [];
  return showDialog<HolidayWrite[]>({
    title: 'Change the other years too?',
    message: `${mirroredRule.name} alternates, so it has a second rule for ${mirroredRule.yearParity} years.`,
    actions: [
      { label: 'Change both rules', value: [{ id: mirroredRule.id, fields: mirroredFields }] },
      { label: 'Only this rule', value: [] },
    ],
  });
}

/** Resolves with true at once when `hiddenHolidays` is empty. */
export async function confirmHiddenHolidays(hiddenHolidays: HiddenHoliday[], formatter: Formatter): Promise<boolean> {
  if (hiddenHolidays.length === 0) return true;
  const names = [...new Set(hiddenHolidays.map(({ name }) => name))];
  const list = hiddenHolidays.map(({ name, date }) => `${name}, ${formatter.formatDate(date)}`).join('\n');
  return requestConfirmation({
    title: names.length === 1 ? `This hides ${names[0]}` : `This hides ${names.length} holidays`,
    message: `Where holidays overlap, the one added later applies. This would be covered entirely:\n\n${list}\n\nTo keep a holiday on top, delete it and add it again.`,
    confirmLabel: 'Save anyway',
  });
}
