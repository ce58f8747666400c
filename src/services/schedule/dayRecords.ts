import { selectRecords } from '../../db/queries/recordQueries';
import { selectSchedule } from '../../db/queries/scheduleQueries';
import { writeRecord } from '../../db/writeRecord';
import { getInstantDate, type Instant, type LocalDate } from '../../domain/dates';
import { UserError } from '../../domain/errors';
import type { Parent } from '../../domain/people';
import { isConfirmable, resolveScheduleDays, type ScheduleDay } from '../../domain/schedule';
import {
  deviationSchema,
  UNCONFIRMED_DAY_FIELDS,
  type DayRecordFields,
  type Deviation,
} from '../../domain/schedule/dayRecord';
import { localDateSchema, parseInput } from '../../domain/validation';
import type { Services } from '../Services';

/** Returns the fields to change, or null to leave the day as it is. */
type DayUpdate = (day: ScheduleDay, now: Instant) => Partial<DayRecordFields> | null;

/** Applies `getChanges` to each of `dates` in one transaction. Returns the dates that it wrote. */
function updateDays({ repository }: Services, dates: LocalDate[], getChanges: DayUpdate): Promise<LocalDate[]> {
  return repository.runTransaction(async (transaction) => {
    const sortedDates = dates.map((date) => parseInput(localDateSchema, date)).sort();
    const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
    if (!startDate || !endDate) return [];
    const schedule = await selectSchedule(transaction, { startDate, endDate });
    // The date column is unique among soft-deleted rows too, so their ids are reused.
    const records = await selectRecords(transaction, 'dayRecord', { where: { date: dates }, includeDeleted: true });
    const idsByDate = new Map(records.map(({ date, id }) => [date, id]));
    const requestedDates = new Set(dates);
    const writtenDates: LocalDate[] = [];
    for (const day of resolveScheduleDays(schedule, startDate, endDate)) {
      const { date, record } = day;
      const changes = requestedDates.has(date) && getChanges(day, transaction.now);
      if (!changes) continue;
      await writeRecord(transaction, 'dayRecord', {
        id: idsByDate.get(date) ?? transaction.cryptoProvider.generateUuid(),
        fields: { date, reassignedTo: null, ...UNCONFIRMED_DAY_FIELDS, ...record, ...changes },
      });
      writtenDates.push(date);
    }
    return writtenDates;
  });
}

function assertAssigned(date: LocalDate, parent: Parent | null): void {
  if (parent !== null) return;
  throw new UserError(`No pattern is in effect on ${date}`, {
    userMessage: 'This day is unassigned. Set up a pattern that covers it first.',
  });
}

function assertConfirmable(day: ScheduleDay, now: Instant): void {
  const { date, parent } = day;
  assertAssigned(date, parent);
  if (isConfirmable(day, getInstantDate(now))) return;
  throw new UserError(`date (${date}) must not be after the current date (${getInstantDate(now)})`, {
    userMessage: 'This day hasn’t happened yet, so it can’t be confirmed.',
  });
}

/** Marks the unconfirmed days among `dates` as planned, and returns them. A confirmed day is never overwritten. */
export function confirmDays(services: Services, dates: LocalDate[]): Promise<LocalDate[]> {
  return updateDays(services, dates, (day, now) =>
    day.status === 'unconfirmed' ? buildAsPlannedFields(day, now) : null,
  );
}

/** Marks one day as planned, replacing a deviation if it has one. */
export async function markDayAsPlanned(services: Services, date: LocalDate): Promise<void> {
  await updateDays(services, [date], (day, now) =>
    day.status === 'asPlanned' ? null : buildAsPlannedFields(day, now),
  );
}

function buildAsPlannedFields(day: ScheduleDay, now: Instant): Partial<DayRecordFields> {
  assertConfirmable(day, now);
  return {
    ...UNCONFIRMED_DAY_FIELDS,
    status: 'asPlanned',
    plannedParent: day.parent,
    actualParent: day.parent,
    confirmedAt: now,
  };
}

/** Records or edits a deviation. An edit keeps the original `confirmedAt`. */
export async function saveDeviation(services: Services, date: LocalDate, deviation: Deviation): Promise<void> {
  await updateDays(services, [date], (day, now) => {
    assertConfirmable(day, now);
    const confirmedAt = (day.status === 'deviation' && day.record?.confirmedAt) || now;
    return { ...parseInput(deviationSchema, deviation), status: 'deviation', plannedParent: day.parent, confirmedAt };
  });
}

/** Reverts `confirmDays`. A day that has become a deviation since then is left as it is. */
export async function undoConfirmDays(services: Services, dates: LocalDate[]): Promise<void> {
  await updateDays(services, dates, (day) => (day.status === 'asPlanned' ? UNCONFIRMED_DAY_FIELDS : null));
}

/** Returns a day to the unconfirmed status. Its reassignment is kept. */
export async function clearConfirmation(services: Services, date: LocalDate): Promise<void> {
  await updateDays(services, [date], (day) => (day.status === 'unconfirmed' ? null : UNCONFIRMED_DAY_FIELDS));
}

/** Sets or, with null, removes a reassignment. A change resets the day's confirmation. */
export async function reassignDay(services: Services, date: LocalDate, reassignedTo: Parent | null): Promise<void> {
  await updateDays(services, [date], (day) => {
    if (reassignedTo === (day.record?.reassignedTo ?? null)) return null;
    if (reassignedTo !== null) assertAssigned(date, day.ruleParent);
    return { ...UNCONFIRMED_DAY_FIELDS, reassignedTo };
  });
}
