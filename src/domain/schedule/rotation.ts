import { z } from 'zod';

import type { LocalTime } from '../dates';
import { parentSchema, type Parent } from '../people';
import type { FieldDescriptor, Names } from '../recordDefinition';
import { formatCount } from '../text';
import { localDateSchema, localTimeSchema } from '../validation';
import { describePeriodTimes, describeRecurrence, recurringPeriodSchema } from './recurringPeriod';

export const DEFAULT_EXCHANGE_TIME: LocalTime = '18:00';
export const MAX_CYCLE_DAYS = 28;

export const rotationSchema = z
  .object({
    cycleDays: z.int(`Choose a cycle of 1 to ${MAX_CYCLE_DAYS} days.`).min(1).max(MAX_CYCLE_DAYS),
    anchorDate: localDateSchema,
    assignments: z.array(parentSchema),
    exchangeTime: localTimeSchema,
    periods: z.array(recurringPeriodSchema),
  })
  .superRefine(({ cycleDays, assignments }, context) => {
    if (assignments.length === cycleDays) return;
    context.addIssue({
      code: 'custom',
      path: ['assignments'],
      message: cycleDays === 1 ? 'Choose a parent.' : `Choose a parent for each of the ${cycleDays} days.`,
    });
  });

export type Rotation = z.output<typeof rotationSchema>;

/** Truncates `assignments` to `cycleDays`, or extends it by repeating it. */
export function resizeAssignments(assignments: Parent[], cycleDays: number): Parent[] {
  return Array.from({ length: cycleDays }, (_, index) => assignments[index % assignments.length] ?? 'me');
}

/** Returns the parent who has all of the rotation's time, or null when it is shared. */
export function findSoleParent({ assignments, periods }: Rotation): Parent | null {
  const parents = new Set([...assignments, ...periods.map((period) => period.parent)]);
  return parents.size === 1 ? (assignments[0] ?? null) : null;
}

/** Run-length encodes `assignments`. */
function listRuns(assignments: Parent[]): { parent: Parent; length: number }[] {
  const runs: { parent: Parent; length: number }[] = [];
  for (const parent of assignments) {
    const lastRun = runs.at(-1);
    if (lastRun?.parent === parent) lastRun.length++;
    else runs.push({ parent, length: 1 });
  }
  return runs;
}

/** Returns the customary lowercase name of a cycle, such as "2-2-3" or "alternating weeks". */
export function getCycleName({ assignments }: Rotation): string {
  const lengths = listRuns(assignments).map((run) => run.length);
  const name = lengths.join('-');
  const firstThree = lengths.slice(0, 3).join('-');
  if (lengths.length === 1) return 'main home';
  if (name === '7-7') return 'alternating weeks';
  if (name === `${firstThree}-${firstThree}`) return firstThree;
  return lengths.length <= 4 ? name : `${assignments.length}-day`;
}

function describeAssignments(assignments: Parent[], names: Names): string {
  const runs = listRuns(assignments);
  return runs
    .map(
      ({ parent, length }) =>
        `${runs.length === 1 ? 'Every night' : formatCount(length, 'night')} with ${names[parent]}`,
    )
    .join(', ');
}

export const ROTATION_FIELDS: FieldDescriptor<Rotation>[] = [
  { label: 'Cycle length', kind: 'formatted', formatValue: ({ cycleDays }) => formatCount(cycleDays, 'day') },
  {
    label: 'Day 1 of the cycle',
    kind: 'formatted',
    formatValue: ({ anchorDate }, { formatter }) => formatter.formatDate(anchorDate, 'weekdayMedium'),
  },
  {
    label: 'Cycle',
    kind: 'formatted',
    formatValue: ({ assignments }, { names }) => describeAssignments(assignments, names),
  },
  {
    label: 'Exchange time',
    kind: 'formatted',
    formatValue: ({ exchangeTime }, { formatter }) => formatter.formatTime(exchangeTime),
  },
  {
    label: 'Weekends and visits',
    kind: 'formatted',
    formatValue: ({ periods }, { formatter, names }) =>
      periods
        .map(
          (period) =>
            `${names[period.parent]}: ${describeRecurrence(period, formatter)} (${describePeriodTimes(period, formatter)})`,
        )
        .join('\n'),
  },
];
