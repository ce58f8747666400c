import { z } from 'zod';

import { serializeCanonically } from '../audit';
import { getOtherParent } from '../people';
import { holidayRuleSchema, type HolidayRule, type HolidayRuleFields } from './holidayRule';

/** With `isAlternating`, the other parent has the years that `yearParity` leaves out. */
export const holidayFormSchema = holidayRuleSchema.safeExtend({ isAlternating: z.boolean() });

export type HolidayFormFields = z.output<typeof holidayFormSchema>;

/** Swaps the parent and the parity. Returns null for a rule that applies every year. */
export function mirrorHolidayRule(rule: HolidayRuleFields): HolidayRuleFields | null {
  if (rule.yearParity === 'all') return null;
  return { ...rule, parent: getOtherParent(rule.parent), yearParity: rule.yearParity === 'even' ? 'odd' : 'even' };
}

/** Returns the entered rule, followed by its mirror when it alternates. */
export function expandAlternation({ isAlternating, ...rule }: HolidayFormFields): HolidayRuleFields[] {
  const mirroredRule = isAlternating && mirrorHolidayRule(rule);
  return mirroredRule ? [rule, mirroredRule] : [rule];
}

/** Ignores record metadata. */
export function isSameHolidayRule(first: HolidayRuleFields, second: HolidayRuleFields): boolean {
  const [firstJson, secondJson] = [first, second].map(
    ({ name, parent, start, end, yearParity, effectiveFrom, effectiveTo }) =>
      serializeCanonically({ name, parent, start, end, yearParity, effectiveFrom, effectiveTo }),
  );
  return firstJson === secondJson;
}

/** Returns the rule that gives the same holiday to the other parent in the other years. */
export function findMirroredRule(rule: HolidayRuleFields, rules: HolidayRule[]): HolidayRule | undefined {
  const expectedRule = mirrorHolidayRule(rule);
  return rules.find((other) => expectedRule && isSameHolidayRule(other, expectedRule));
}
