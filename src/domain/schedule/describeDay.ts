import type { Formatter } from '../formatter';
import { PARENTS, type Parent } from '../people';
import type { DisplayContext, Names } from '../recordDefinition';
import { formatCount, joinDetails } from '../text';
import { DAY_STATUS_LABELS } from './dayRecord';
import { describeRecurrence } from './recurringPeriod';
import { listDaytimeVisits, type ScheduleDay } from './resolveSchedule';
import { getCycleName } from './rotation';
import type { AssignmentSource } from './ruleIntervals';

/** A fact about a day that the calendar flags. `parent` is who a holiday or a visit is with. */
export type DayMark = {
  kind: 'asPlanned' | 'deviation' | 'holiday' | 'override' | 'reassigned' | 'visit' | 'court';
  description: string;
  parent?: Parent;
};

export function describePlannedParent(parent: Parent | null, names: Names): string {
  return parent ? `Planned with ${names[parent]}` : 'Unassigned';
}

function describeSource(source: AssignmentSource, formatter: Formatter): string {
  switch (source.kind) {
    case 'pattern':
      return source.period
        ? describeRecurrence(source.period, formatter)
        : `Regular ${getCycleName(source.rule)} pattern`;
    case 'override':
      return `Override: ${source.rule.name}`;
    case 'holiday':
      return `Holiday: ${source.rule.name}`;
    case 'reassignment':
      return 'Reassigned';
  }
}

/** Names the rule that assigns the day's overnight, and the time from which it does so. */
export function explainAssignment(
  { parent, ruleParent, source, exchanges }: ScheduleDay,
  formatter: Formatter,
): string {
  if (parent !== ruleParent) return 'Kept from when you confirmed it; the rules have changed since';
  if (!source) return 'No pattern covers this day';
  const lastExchange = exchanges.at(-1);
  return joinDetails(
    describeSource(source, formatter),
    lastExchange && `from ${formatter.formatTime(lastExchange.time)}`,
  );
}

export function listDayMarks(day: ScheduleDay, { formatter, names }: DisplayContext): DayMark[] {
  const marks: DayMark[] = [];
  if (day.status !== 'unconfirmed') marks.push({ kind: day.status, description: DAY_STATUS_LABELS[day.status] });
  if (day.record?.reassignedTo) marks.push({ kind: 'reassigned', description: 'Reassigned' });
  for (const { name, parent } of day.holidays)
    marks.push({ kind: 'holiday', description: `${name} with ${names[parent]}`, parent });
  if (day.override) marks.push({ kind: 'override', description: `Override: ${day.override.name}` });
  for (const { parent, startTime, endTime } of listDaytimeVisits(day)) {
    const description = `Visit with ${names[parent]}, ${formatter.formatTime(startTime)} to ${formatter.formatTime(endTime)}`;
    marks.push({ kind: 'visit', description, parent });
  }
  return marks;
}

export function describeNightCounts(days: ScheduleDay[], names: Names): string {
  return PARENTS.map(
    (parent) => `${formatCount(days.filter((day) => day.parent === parent).length, 'night')} with ${names[parent]}`,
  ).join(', ');
}
