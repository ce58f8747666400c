// Converts each rule of a schedule to intervals of wall-clock time. docs/schedule-rules.md states the semantics.
import type { Parent } from '../people';
import { calculateModulo, convertDateToDayIndex, getMinuteIndex, MINUTES_PER_DAY, type DaySpan } from './dayIndex';
import { listHolidaySpans, type HolidayRule } from './holidayRule';
import type { Override } from './override';
import type { Pattern } from './pattern';
import { listRecurrenceDays, type RecurringPeriod } from './recurringPeriod';
import { DEFAULT_EXCHANGE_TIME } from './rotation';
import { rankPatterns, rankRules, type Schedule } from './schedule';

type RotationSource = ({ kind: 'pattern'; rule: Pattern } | { kind: 'override'; rule: Override }) & {
  period?: RecurringPeriod;
};

/** The rule that produced an interval. */
export type AssignmentSource =
  RotationSource | { kind: 'holiday'; rule: HolidayRule; span: DaySpan } | { kind: 'reassignment' };

/** Minute indexes. Includes `start` and excludes `end`. */
type MinuteRange = { start: number; end: number };

export type RuleInterval = MinuteRange & { parent: Parent; source: AssignmentSource };

/** A pattern or an override, with the dates on which it is in effect. A pattern's bounds can be infinite. */
type DatedRotation = DaySpan & { source: RotationSource };

/** `getDayStart` returns the minute index of a day's exchange time. */
type IntervalContext = { span: DaySpan; getDayStart(day: number): number };

function listDatedRotations({ patterns, overrides }: Schedule): DatedRotation[] {
  const datedPatterns = rankPatterns(patterns).map((rule) => ({
    source: { kind: 'pattern' as const, rule },
    firstDay: rule.effectiveFrom ? convertDateToDayIndex(rule.effectiveFrom) : -Infinity,
  }));
  return [
    ...datedPatterns.map((pattern, index) => ({
      ...pattern,
      lastDay: (datedPatterns[index + 1]?.firstDay ?? Infinity) - 1,
    })),
    ...rankRules(overrides).map((rule) => ({
      source: { kind: 'override' as const, rule },
      firstDay: convertDateToDayIndex(rule.startDate),
      lastDay: convertDateToDayIndex(rule.endDate),
    })),
  ];
}

/** Returns the bounds that an override's `startTime` and `endTime` set. */
function getExplicitBounds({ source, firstDay, lastDay }: DatedRotation): Partial<MinuteRange> {
  if (source.kind === 'pattern') return {};
  const { startTime, endTime } = source.rule;
  return {
    start: startTime ? getMinuteIndex(firstDay, startTime) : undefined,
    end: endTime ? getMinuteIndex(lastDay, endTime) : undefined,
  };
}

function listCycleIntervals(rotation: DatedRotation, { span, getDayStart }: IntervalContext): RuleInterval[] {
  const { source } = rotation;
  const firstDay = Math.max(rotation.firstDay, span.firstDay);
  const lastDay = Math.min(rotation.lastDay, span.lastDay);
  if (firstDay > lastDay) return [];
  const { anchorDate, assignments, cycleDays } = source.rule;
  const anchorDay = convertDateToDayIndex(anchorDate);
  const bounds = getExplicitBounds(rotation);
  const intervals: RuleInterval[] = [];
  let start = (firstDay === rotation.firstDay ? bounds.start : undefined) ?? getDayStart(firstDay);
  for (let day = firstDay; day <= lastDay; day++) {
    const end = Math.min(getDayStart(day + 1), bounds.end ?? Infinity);
    intervals.push({ start, end, parent: assignments[calculateModulo(day - anchorDay, cycleDays)] as Parent, source });
    start = end;
  }
  return intervals;
}

/** Drops an occurrence that starts while `rotation` is not in effect. Any other keeps its full length. */
function listPeriodIntervals(rotation: DatedRotation, period: RecurringPeriod, span: DaySpan): RuleInterval[] {
  const { parent, recurrence, startOffsetDays, startTime, endOffsetDays, endTime } = period;
  const firstDay = Math.max(rotation.firstDay - startOffsetDays, span.firstDay - endOffsetDays);
  const lastDay = Math.min(rotation.lastDay, span.lastDay) - startOffsetDays;
  if (firstDay > lastDay) return [];
  const bounds = getExplicitBounds(rotation);
  const source = { ...rotation.source, period };
  return listRecurrenceDays(recurrence, { firstDay, lastDay })
    .map((day) => ({
      start: getMinuteIndex(day + startOffsetDays, startTime),
      end: getMinuteIndex(day + endOffsetDays, endTime),
      parent,
      source,
    }))
    .filter(({ start }) => start >= (bounds.start ?? -Infinity) && start < (bounds.end ?? Infinity));
}

function listHolidayIntervals(rule: HolidayRule, context: IntervalContext): RuleInterval[] {
  const { start, end, parent } = rule;
  return listHolidaySpans(rule, context.span).map((span) => ({
    start: start.time ? getMinuteIndex(span.firstDay, start.time) : context.getDayStart(span.firstDay),
    end: end.time ? getMinuteIndex(span.lastDay, end.time) : context.getDayStart(span.lastDay + 1),
    parent,
    source: { kind: 'holiday', rule, span },
  }));
}

function listReassignmentIntervals({ dayRecords }: Schedule, { getDayStart }: IntervalContext): RuleInterval[] {
  const intervals: RuleInterval[] = [];
  for (const { date, reassignedTo, deletedAt } of dayRecords) {
    if (!reassignedTo || deletedAt) continue;
    const day = convertDateToDayIndex(date);
    intervals.push({
      start: getDayStart(day),
      end: getDayStart(day + 1),
      parent: reassignedTo,
      source: { kind: 'reassignment' },
    });
  }
  return intervals;
}

/** Returns every non-empty interval that overlaps a day of `span`, in ascending precedence. */
export function listRuleIntervals(schedule: Schedule, { firstDay, lastDay }: DaySpan): RuleInterval[] {
  const rotations = listDatedRotations(schedule);
  // The previous day's intervals extend into firstDay, and those of lastDay end at the next day's exchange time.
  const span = { firstDay: firstDay - 1, lastDay };
  const exchangeTimes = new Array<string>(lastDay - span.firstDay + 2).fill(DEFAULT_EXCHANGE_TIME);
  for (const rotation of rotations) {
    const [startIndex, endIndex] = [rotation.firstDay, rotation.lastDay + 1].map((day) =>
      Math.max(0, day - span.firstDay),
    );
    exchangeTimes.fill(rotation.source.rule.exchangeTime, startIndex, endIndex);
  }
  const context: IntervalContext = {
    span,
    getDayStart: (day) => getMinuteIndex(day, exchangeTimes[day - span.firstDay] ?? DEFAULT_EXCHANGE_TIME),
  };
  const patterns = rotations.filter(({ source }) => source.kind === 'pattern');
  const overrides = rotations.filter(({ source }) => source.kind === 'override');
  const listOccurrences = (rotation: DatedRotation): RuleInterval[] =>
    rotation.source.rule.periods.flatMap((period) => listPeriodIntervals(rotation, period, span));
  return [
    ...patterns.flatMap((pattern) => listCycleIntervals(pattern, context)),
    ...patterns.flatMap(listOccurrences),
    ...overrides.flatMap((override) => [...listCycleIntervals(override, context), ...listOccurrences(override)]),
    ...rankRules(schedule.holidayRules).flatMap((rule) => listHolidayIntervals(rule, context)),
    ...listReassignmentIntervals(schedule, context),
  ].filter(
    ({ start, end }) => start < end && end > firstDay * MINUTES_PER_DAY && start < (lastDay + 1) * MINUTES_PER_DAY,
  );
}
