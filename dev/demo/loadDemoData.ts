import { addDaysToDate, addMonthsToDate, createInstant, getEpochMs, getWeekday } from '../../src/domain/dates';
import { getCurrentDate, getCurrentInstant } from '../../src/platform/Clock';
import { createFamily } from '../../src/services/people';
import { updateSettings } from '../../src/services/profile';
import type { Services } from '../../src/services/Services';
import { selectRecords } from '../../src/db/queries/recordQueries';
import type { Transaction } from '../../src/db/Repository';
import { ENTITY_TYPES } from '../../src/domain/records';
import { createRandom } from './createRandom';
import type { DemoStep } from './DemoContext';
import { listCourtSteps } from './listCourtSteps';
import { listEntrySteps } from './listEntrySteps';
import { listMoneySteps } from './listMoneySteps';
import { listScheduleSteps } from './listScheduleSteps';

export async function completeFirstRun(services: Services): Promise<void> {
  const now = getCurrentInstant(services.clock);
  await createFamily(services, { myName: 'Sam', coparentName: 'Jordan', children: [{ name: 'Mia' }, { name: 'Leo' }] });
  await updateSettings(services, { disclaimerAcceptedAt: now, setupCompletedAt: now });
}

/** Returns services whose operations all join `transaction`, with the clock stopped at `epochMs`. */
export function bindToTransaction(services: Services, transaction: Transaction, epochMs: number): Services {
  const timeZone = services.clock.getTimeZone();
  const clock = { getEpochMs: () => epochMs, getTimeZone: () => timeZone };
  const backdatedTransaction = { ...transaction, now: getCurrentInstant(clock) };
  const runOperation = <Result>(operation: (handle: Transaction) => Promise<Result>): Promise<Result> =>
    operation(backdatedTransaction);
  return {
    ...services,
    clock,
    repository: { ...services.repository, runQuery: runOperation, runTransaction: runOperation },
  };
}

/** Writes 18 months of records, ending now, through the app's own services in one transaction. */
export async function loadDemoData(services: Services): Promise<void> {
  const today = getCurrentDate(services.clock);
  const timeZone = services.clock.getTimeZone();
  const earliestDate = addMonthsToDate(today, -18);
  const startDate = addDaysToDate(earliestDate, 1 - getWeekday(earliestDate));
  const firstRunStep: DemoStep = { date: startDate, time: '06:00', runStep: completeFirstRun };
  const areaSteps = [listScheduleSteps, listEntrySteps, listMoneySteps, listCourtSteps].flatMap((listSteps, index) =>
    listSteps({ startDate, today, timeZone, random: createRandom(2027 + index) }),
  );
  const steps = [firstRunStep, ...areaSteps]
    .map((step) => ({ ...step, epochMs: getEpochMs(createInstant(step.date, step.time, timeZone)) }))
    .filter((step) => step.epochMs <= services.clock.getEpochMs())
    .sort((first, second) => first.epochMs - second.epochMs);

  await services.repository.runTransaction(async (transaction) => {
    for (const entityType of ENTITY_TYPES.filter((type) => type !== 'person')) {
      const records = await selectRecords(transaction, entityType, { limit: 1 });
      if (records.length > 0)
        throw new Error(`Demo data needs an empty database, but ${entityType} records exist. Press Reset first.`);
    }
    for (const step of steps) await step.runStep(bindToTransaction(services, transaction, step.epochMs));
    transaction.changedTopics.add('reset');
  });
}
