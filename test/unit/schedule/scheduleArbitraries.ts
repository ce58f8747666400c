import fc from 'fast-check';

import type { Schedule } from '../../../src/domain/schedule';
import { addDays } from './referenceSchedule';

/** Every time that a generated rule uses, in ascending order. */
export const TIMES = ['00:00', '02:30', '09:00', '18:00', '23:59'];

const parent = fc.constantFrom('me', 'coparent');
const time = fc.constantFrom(...TIMES);
const weekday = fc.integer({ min: 0, max: 6 });

/** Adds distinct creation times in random order, and soft-deletes about one record in five. */
function generateRecords<Fields>(fields: fc.Arbitrary<Fields>, minLength: number, maxLength: number) {
  const element = fc.tuple(fc.nat(999), fc.nat(4), fields);
  return fc.uniqueArray(element, { minLength, maxLength, selector: ([sequence]) => sequence }).map((elements) =>
    elements.map(([sequence, deletionIndex, values]) => {
      const createdAt = new Date(Date.UTC(2025, 0, 1, sequence)).toISOString();
      return {
        ...values,
        id: `id-${999 - sequence}`,
        createdAt,
        updatedAt: createdAt,
        deletedAt: deletionIndex === 3 ? createdAt : null,
      };
    }),
  );
}

/** Generates rules that cluster in the `dayCount` days from `startDate`, so that they overlap often. */
export function generateSchedule(startDate: string, dayCount: number, hasTimes: boolean) {
  const date = fc.integer({ min: -10, max: dayCount }).map((offset) => addDays(startDate, offset));
  const optionalDate = fc.oneof(fc.constant(null), fc.constant(null), date);
  const optionalTime = hasTimes ? fc.option(time, { freq: 2 }) : fc.constant(null);
  const recurrence = fc.oneof(
    fc.record({ kind: fc.constant('weekly'), anchorDate: date, intervalWeeks: fc.integer({ min: 1, max: 3 }) }),
    fc.record({
      kind: fc.constant('monthly'),
      weekday,
      ordinals: fc.shuffledSubarray([1, 2, 3, 4, 5, -1], { minLength: 1 }),
    }),
  );
  const period = fc
    .tuple(
      fc.record({
        parent,
        recurrence,
        startOffsetDays: fc.integer({ min: -3, max: 3 }),
        startTime: time,
        endTime: time,
      }),
      fc.nat(4),
    )
    .map(([fields, nightCount]) => ({ ...fields, endOffsetDays: fields.startOffsetDays + nightCount }));
  const rotation = fc
    .record({
      anchorDate: date,
      assignments: fc.array(parent, { minLength: 1, maxLength: 28, size: 'max' }),
      exchangeTime: time,
      periods: fc.array(period, { maxLength: hasTimes ? 3 : 0 }),
    })
    .map((fields) => ({ ...fields, cycleDays: fields.assignments.length }));
  const pattern = fc.tuple(rotation, optionalDate).map(([fields, effectiveFrom]) => ({ ...fields, effectiveFrom }));
  const override = fc
    .tuple(rotation, fc.record({ startDate: date, startTime: optionalTime, endTime: optionalTime }), fc.nat(20))
    .map(([fields, bounds, length]) => ({
      ...fields,
      ...bounds,
      name: 'Override',
      endDate: addDays(bounds.startDate, length),
    }));

  const month = date.map((value) => Number(value.slice(5, 7)));
  const generateDateRule = (ordinals: number[]) =>
    fc.oneof(
      {
        weight: 4,
        arbitrary: date.map((value) => ({
          kind: 'monthDay',
          month: Number(value.slice(5, 7)),
          day: Number(value.slice(8)),
        })),
      },
      {
        weight: 3,
        arbitrary: fc.record({
          kind: fc.constant('nthWeekday'),
          month,
          weekday,
          ordinal: fc.constantFrom(...ordinals),
        }),
      },
      { weight: 1, arbitrary: fc.constant({ kind: 'easter' }) },
    );
  const generateBoundary = (ordinals: number[]) =>
    fc.record({
      dateRule: generateDateRule(ordinals),
      offsetDays: fc.integer({ min: -4, max: 4 }),
      time: optionalTime,
    });
  const holidayRule = fc
    .record({
      name: fc.constant('Holiday'),
      parent,
      start: generateBoundary([1, 2, 3, 4, 5, -1]),
      end: generateBoundary([1, 2, 3, 4, -1]),
      lengthDays: fc.option(fc.nat(6)),
      yearParity: fc.constantFrom('all', 'even', 'odd'),
      effectiveFrom: optionalDate,
      effectiveTo: optionalDate,
    })
    .map(({ lengthDays, ...rule }) =>
      lengthDays === null
        ? rule
        : { ...rule, end: { ...rule.start, offsetDays: rule.start.offsetDays + lengthDays, time: rule.end.time } },
    );
  const dayRecord = fc.record({ date, reassignedTo: fc.option(parent), plannedParent: fc.option(parent, { freq: 2 }) });

  return fc.record({
    patterns: generateRecords(pattern, 1, 3),
    overrides: generateRecords(override, 0, 3),
    holidayRules: generateRecords(holidayRule, 0, 4),
    dayRecords: generateRecords(dayRecord, 0, 6).map((records) => [
      ...new Map(records.map((record) => [record.date, record])).values(),
    ]),
  }) as fc.Arbitrary<Schedule>;
}
