// Usage: node --import tsx checkScheduleProperties.ts <seed> <runCount>
// Compares the engine with the reference implementation in this process's time zone. Exits with an error on a mismatch.
import assert from 'node:assert/strict';

import fc from 'fast-check';

import { listScheduledExchanges, resolveScheduleDays } from '../../../src/domain/schedule';
import { addDays, createReferenceSchedule } from './referenceSchedule';
import { generateSchedule, TIMES } from './scheduleArbitraries';

const DAY_COUNT = 40;
const YEARS = [2024, 2025, 2026, 2027, 2028, 2029, 2030];
const [seed, numRuns] = process.argv.slice(2).map(Number);
let comparedDayCount = 0;

for (const hasTimes of [false, true]) {
  const testCase = fc
    .noBias(fc.nat(3 * 365))
    .map((offset) => addDays('2026-01-01', offset))
    .chain((startDate) => fc.tuple(fc.constant(startDate), generateSchedule(startDate, DAY_COUNT, hasTimes)));

  const property = fc.property(testCase, ([startDate, schedule]) => {
    const reference = createReferenceSchedule(schedule, YEARS);
    const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(startDate, index));
    const endDate = addDays(startDate, DAY_COUNT - 1);

    const expectedDays = dates.map((date) => ({
      date,
      parent:
        reference.findRecord(date)?.plannedParent ??
        (hasTimes ? reference.getParentAt(`${date}T23:59`) : reference.getDayOwner(date)),
    }));
    assert.deepEqual(
      resolveScheduleDays(schedule, startDate, endDate).map(({ date, parent }) => ({ date, parent })),
      expectedDays,
    );

    let previousParent = reference.getParentAt(`${addDays(startDate, -1)}T23:59`);
    const expectedExchanges = [];
    for (const date of dates) {
      for (const time of TIMES) {
        const toParent = reference.getParentAt(`${date}T${time}`);
        if (previousParent && toParent && toParent !== previousParent) expectedExchanges.push({ date, time, toParent });
        previousParent = toParent;
      }
    }
    assert.deepEqual(listScheduledExchanges(schedule, startDate, endDate), expectedExchanges);
    comparedDayCount += dates.length;
  });
  fc.assert(property, { seed, numRuns });
}

process.stdout.write(JSON.stringify({ comparedDayCount, timezoneOffset: new Date(2027, 0, 15).getTimezoneOffset() }));
