// A reference implementation that shares no code with the engine. It answers one instant at a time by testing each rule,
// from the highest precedence down. An instant is the string `YYYY-MM-DDTHH:mm`.
import { gregorianEaster } from 'date-easter';

import type { DateRule, HolidayRule, Override, Recurrence, Rotation, Schedule } from '../../../src/domain/schedule';

const DAY_MS = 86_400_000;

export function addDays(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function countDays(startDate: string, endDate: string) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

function sortNewestFirst<Rule extends { createdAt: string; deletedAt: string | null }>(rules: Rule[]) {
  return rules
    .filter((rule) => rule.deletedAt === null)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function isNthWeekday(date: string, weekday: number, ordinal: number) {
  if (new Date(date).getUTCDay() !== weekday) return false;
  return ordinal === -1
    ? addDays(date, 7).slice(5, 7) !== date.slice(5, 7)
    : Math.ceil(Number(date.slice(8)) / 7) === ordinal;
}

function isRecurrenceDate(date: string, recurrence: Recurrence) {
  return recurrence.kind === 'weekly'
    ? countDays(recurrence.anchorDate, date) % (7 * recurrence.intervalWeeks) === 0
    : recurrence.ordinals.some((ordinal) => isNthWeekday(date, recurrence.weekday, ordinal));
}

function findRuleDate(rule: DateRule, year: number) {
  if (rule.kind === 'easter') return gregorianEaster(year).toString();
  const prefix = `${year}-${String(rule.month).padStart(2, '0')}`;
  const dates = Array.from({ length: 31 }, (_, index) => addDays(`${prefix}-01`, index)).filter((date) =>
    date.startsWith(prefix),
  );
  return rule.kind === 'monthDay'
    ? (dates[rule.day - 1] ?? dates.at(-1))
    : dates.find((date) => isNthWeekday(date, rule.weekday, rule.ordinal));
}

function listOccurrences(rule: HolidayRule, years: number[]) {
  return years.flatMap((year) => {
    const ruleDate = findRuleDate(rule.start.dateRule, year);
    if (!ruleDate || !['all', year % 2 ? 'odd' : 'even'].includes(rule.yearParity)) return [];
    const startDate = addDays(ruleDate, rule.start.offsetDays);
    const endDate = [year - 1, year, year + 1, year + 2]
      .flatMap((endYear) => findRuleDate(rule.end.dateRule, endYear) ?? [])
      .map((date) => addDays(date, rule.end.offsetDays))
      .find((date) => date >= startDate);
    const isInEffect = startDate >= (rule.effectiveFrom ?? startDate) && startDate <= (rule.effectiveTo ?? startDate);
    return endDate && isInEffect ? { rule, startDate, endDate } : [];
  });
}

function getCycleParent({ anchorDate, assignments, cycleDays }: Rotation, date: string) {
  return assignments.at(countDays(anchorDate, date) % cycleDays);
}

function findPeriodParent({ periods }: Rotation, instant: string, isInEffect: (start: string) => boolean) {
  return periods.findLast(({ recurrence, startOffsetDays, startTime, endOffsetDays, endTime }) => {
    for (let offsetDays = startOffsetDays; offsetDays <= endOffsetDays; offsetDays++) {
      const date = addDays(instant.slice(0, 10), -offsetDays);
      if (!isRecurrenceDate(date, recurrence)) continue;
      const start = `${addDays(date, startOffsetDays)}T${startTime}`;
      if (start <= instant && instant < `${addDays(date, endOffsetDays)}T${endTime}` && isInEffect(start)) return true;
    }
    return false;
  })?.parent;
}

/** `years` must include every year in which a relevant holiday starts. */
export function createReferenceSchedule(schedule: Schedule, years: number[]) {
  const patterns = sortNewestFirst(schedule.patterns).sort((first, second) =>
    (second.effectiveFrom ?? '').localeCompare(first.effectiveFrom ?? ''),
  );
  const overrides = sortNewestFirst(schedule.overrides);
  const holidays = sortNewestFirst(schedule.holidayRules).flatMap((rule) => listOccurrences(rule, years));
  const findRecord = (date: string) =>
    schedule.dayRecords.find((record) => record.date === date && record.deletedAt === null);
  const findPattern = (date: string) => patterns.find(({ effectiveFrom }) => (effectiveFrom ?? date) <= date);
  const findOverride = (date: string) =>
    overrides.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
  const getDayStart = (date: string) => `${date}T${(findOverride(date) ?? findPattern(date))?.exchangeTime ?? '18:00'}`;

  function isWithin(instant: string, range: Pick<Override, 'startDate' | 'startTime' | 'endDate' | 'endTime'>) {
    const start = range.startTime ? `${range.startDate}T${range.startTime}` : getDayStart(range.startDate);
    return (
      start <= instant &&
      instant < (range.endTime ? `${range.endDate}T${range.endTime}` : getDayStart(addDays(range.endDate, 1)))
    );
  }

  function findOverrideParent(override: Override, instant: string, cycleDate: string) {
    const { startDate, startTime, endDate, endTime } = override;
    const isInEffect = (start: string) =>
      start >= `${startDate}T${startTime ?? '00:00'}` && start < `${endDate}T${endTime ?? '24:00'}`;
    const cycleParent = isWithin(instant, override)
      ? getCycleParent(override, cycleDate < startDate ? startDate : cycleDate)
      : undefined;
    return findPeriodParent(override, instant, isInEffect) ?? cycleParent;
  }

  return {
    findRecord,

    /** Reassignment, then holiday, then override, then pattern. Valid only for rules without times or periods. */
    getDayOwner(date: string) {
      const pattern = findPattern(date);
      if (!pattern) return null;
      return (
        findRecord(date)?.reassignedTo ??
        holidays.find(({ startDate, endDate }) => startDate <= date && date <= endDate)?.rule.parent ??
        getCycleParent(findOverride(date) ?? pattern, date)
      );
    },

    getParentAt(instant: string) {
      const date = instant.slice(0, 10);
      const cycleDate = instant >= getDayStart(date) ? date : addDays(date, -1);
      const cyclePattern = findPattern(cycleDate);
      const patternParent =
        patterns
          .map((pattern) => findPeriodParent(pattern, instant, (start) => findPattern(start.slice(0, 10)) === pattern))
          .find(Boolean) ??
        (cyclePattern && getCycleParent(cyclePattern, cycleDate));
      if (!patternParent) return null;
      return (
        findRecord(cycleDate)?.reassignedTo ??
        holidays.find(({ rule, ...dates }) =>
          isWithin(instant, { ...dates, startTime: rule.start.time, endTime: rule.end.time }),
        )?.rule.parent ??
        overrides.map((override) => findOverrideParent(override, instant, cycleDate)).find(Boolean) ??
        patternParent
      );
    },
  };
}
