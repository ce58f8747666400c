import type { LocalDate } from '../dates';
import { convertDateToDayIndex, convertDayIndexToDate } from './dayIndex';
import type { HolidayRuleFields } from './holidayRule';
import { listRuleIntervals, type RuleInterval } from './ruleIntervals';
import { createUnsavedRecord, type ScheduleRules } from './schedule';

// Within twelve years a fixed date falls on every weekday, so it meets every position of a moving holiday.
const CHECKED_DAY_COUNT = 12 * 366;

export type HolidayWrite = { id: string; fields: HolidayRuleFields };

/** `date` is the start of a hidden occurrence. */
export type HiddenHoliday = { id: string; name: string; date: LocalDate };

function isCovered({ start, end }: RuleInterval, others: RuleInterval[]): boolean {
  const overlapping = others
    .filter((other) => other.start < end && other.end > start)
    .sort((first, second) => first.start - second.start);
  return (
    overlapping.reduce(
      (coveredEnd, other) => (other.start <= coveredEnd ? Math.max(coveredEnd, other.end) : coveredEnd),
      start,
    ) >= end
  );
}

function listHiddenOccurrences(rules: ScheduleRules, today: LocalDate): HiddenHoliday[] {
  const firstDay = convertDateToDayIndex(today);
  const intervals = listRuleIntervals(
    { ...rules, dayRecords: [] },
    { firstDay, lastDay: firstDay + CHECKED_DAY_COUNT },
  );
  return intervals.flatMap((interval, index) => {
    const { source } = interval;
    if (source.kind !== 'holiday' || !isCovered(interval, intervals.slice(index + 1))) return [];
    return { id: source.rule.id, name: source.rule.name, date: convertDayIndexToDate(source.span.firstDay) };
  });
}

/** Returns the first occurrence of each holiday that later-created rules would cover entirely as a result of `writes`. */
export function findNewlyHiddenHolidays(
  rules: ScheduleRules,
  writes: HolidayWrite[],
  today: LocalDate,
): HiddenHoliday[] {
  const rulesById = new Map(rules.holidayRules.map((rule) => [rule.id, rule]));
  for (const { id, fields } of writes) {
    const storedRule = rulesById.get(id);
    rulesById.set(id, storedRule ? { ...storedRule, ...fields } : createUnsavedRecord(fields, id));
  }
  const alreadyHidden = listHiddenOccurrences(rules, today);
  return listHiddenOccurrences({ ...rules, holidayRules: [...rulesById.values()] }, today)
    .filter(({ id, date }) => !alreadyHidden.some((other) => other.id === id && other.date === date))
    .filter(({ id }, index, occurrences) => occurrences[index - 1]?.id !== id);
}
