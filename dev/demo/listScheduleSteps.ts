import {
  addDaysToDate,
  countDaysBetween,
  createInstant,
  createLocalDate,
  splitLocalDate,
  type LocalDate,
} from '../../src/domain/dates';
import { getOtherParent, type Parent } from '../../src/domain/people';
import { resolveScheduleDays, type ScheduleDay } from '../../src/domain/schedule';
import { expandAlternation } from '../../src/domain/schedule/holidayAlternation';
import { createPresetRule } from '../../src/domain/schedule/holidayPresets';
import { buildCycle } from '../../src/domain/schedule/patternTemplates';
import { findWeekdayOnOrAfter, WEEKDAYS } from '../../src/domain/schedule/weekdays';
import { saveRecord } from '../../src/services/records';
import { confirmDays, getSchedule, reassignDay, saveDeviation, saveHolidayRules } from '../../src/services/schedule';
import type { Services } from '../../src/services/Services';
import type { DemoContext, DemoStep } from './DemoContext';
import { DEMO_ASSIGNMENTS, DEMO_EXCHANGE_TIME } from './demoRotation';

const UNCONFIRMED_DAY_COUNT = 3;
const CONFIRMATION_INTERVAL_DAYS = 14;
const DEVIATION_INTERVAL_DAYS = 23;
const REASSIGNMENT_INTERVAL_DAYS = 115;

/** The preset's label, its parent (in even years when it alternates), and whether it alternates. */
const HOLIDAYS: [string, Parent, boolean][] = [
  ['New Year', 'me', true],
  ['Martin Luther King Jr. Day', 'coparent', true],
  ['Mother’s Day', 'me', false],
  ['Father’s Day', 'coparent', false],
  ['Fourth of July', 'me', true],
  ['Thanksgiving', 'me', true],
  ['Christmas Day', 'coparent', true],
];

/** Each happens on a day that starts with an exchange to the co-parent. `message` becomes a linked entry. */
const DEVIATIONS: { deviationType: string; actualParent: Parent; reason: string; message?: string }[] = [
  {
    deviationType: 'Canceled',
    actualParent: 'me',
    reason: 'Jordan texted at 3:10 PM to cancel. Mia and Leo stayed with me.',
    message: '“I have to work late. Can you keep them tonight?”',
  },
  {
    deviationType: 'Child unwell',
    actualParent: 'me',
    reason: 'Leo had a fever of 101.4. We agreed by phone that both would stay here.',
  },
  {
    deviationType: 'Early return',
    actualParent: 'coparent',
    reason: 'Jordan brought them back at 7:00 the next morning, before a flight.',
  },
  {
    deviationType: 'Agreed swap',
    actualParent: 'me',
    reason: 'We swapped so that the children could go to their cousin’s birthday.',
    message: '“Fine with me. I’ll take a night next month instead.”',
  },
  { deviationType: 'Make-up time', actualParent: 'me', reason: 'For the night that I missed during my work trip.' },
];

/** Returns dates that go back from `lastDate` in steps of `intervalDays`, as far as `firstDate`. */
function listDatesBackwards(firstDate: LocalDate, lastDate: LocalDate, intervalDays: number): LocalDate[] {
  const length = Math.floor(countDaysBetween(firstDate, lastDate) / intervalDays) + 1;
  return Array.from({ length }, (_, index) => addDaysToDate(lastDate, -index * intervalDays));
}

async function loadDays(services: Services, startDate: LocalDate, endDate: LocalDate): Promise<ScheduleDay[]> {
  return resolveScheduleDays(await getSchedule(services, { startDate, endDate }), startDate, endDate);
}

async function saveRules(services: Services, { startDate, today }: DemoContext): Promise<void> {
  await saveRecord(services, 'pattern', {
    id: crypto.randomUUID(),
    fields: {
      cycleDays: DEMO_ASSIGNMENTS.length,
      anchorDate: startDate,
      assignments: DEMO_ASSIGNMENTS,
      exchangeTime: DEMO_EXCHANGE_TIME,
      periods: [],
      effectiveFrom: startDate,
    },
  });
  const holidayRules = HOLIDAYS.flatMap(([label, parent, isAlternating]) =>
    expandAlternation({
      ...createPresetRule(label, today),
      parent,
      isAlternating,
      yearParity: isAlternating ? 'even' : 'all',
    }),
  );
  await saveHolidayRules(
    services,
    holidayRules.map((fields) => ({ id: crypto.randomUUID(), fields })),
  );
}

function listOverrideSteps({ startDate, today }: DemoContext): DemoStep[] {
  const currentYear = splitLocalDate(today).year;
  return [currentYear - 1, currentYear].flatMap((year) => {
    const firstDate = findWeekdayOnOrAfter(createLocalDate(year, 6, 28), WEEKDAYS.monday);
    const fields = {
      ...buildCycle([14, 14], { parent: 'coparent', startDate: firstDate, exchangeTime: DEMO_EXCHANGE_TIME }),
      name: `Summer break ${year}`,
      startDate: firstDate,
      endDate: addDaysToDate(firstDate, 27),
      startTime: null,
      endTime: null,
    };
    const date = createLocalDate(year, 1, 2);
    if (date < startDate) return [];
    return {
      date,
      time: '20:00',
      runStep: (services) => saveRecord(services, 'override', { id: crypto.randomUUID(), fields }),
    };
  });
}

function listReassignmentSteps({ startDate, today }: DemoContext): DemoStep[] {
  return listDatesBackwards(startDate, addDaysToDate(today, -2), REASSIGNMENT_INTERVAL_DAYS).map((date) => ({
    date,
    time: '19:30',
    async runStep(services) {
      const reassignedDate = addDaysToDate(date, 10);
      const [day] = await loadDays(services, reassignedDate, reassignedDate);
      if (day?.parent) await reassignDay(services, reassignedDate, getOtherParent(day.parent));
    },
  }));
}

function listDeviationSteps({ startDate, today, timeZone }: DemoContext): DemoStep[] {
  return listDatesBackwards(startDate, addDaysToDate(today, -6), DEVIATION_INTERVAL_DAYS).map((date, index) => ({
    date,
    time: '20:45',
    async runStep(services) {
      const { message, ...deviation } = DEVIATIONS[index % DEVIATIONS.length] as (typeof DEVIATIONS)[number];
      const recentDays = await loadDays(services, addDaysToDate(date, -5), addDaysToDate(date, -1));
      const day = recentDays.reverse().find(({ parent, exchanges }) => parent === 'coparent' && exchanges.length === 1);
      if (!day) return;
      const sentAt = createInstant(day.date, '15:10', timeZone);
      const entry = message
        ? await saveRecord(services, 'communication', {
            id: crypto.randomUUID(),
            fields: {
              channel: 'messageReceived',
              topic: ['Schedule'],
              tone: ['Neutral'],
              redFlags: [],
              sentAt,
              repliedAt: null,
              summary: message,
            },
          })
        : null;
      await saveDeviation(services, day.date, { ...deviation, linkedEntryId: entry?.id ?? null });
    },
  }));
}

function listConfirmationSteps({ startDate, today }: DemoContext): DemoStep[] {
  return listDatesBackwards(
    startDate,
    addDaysToDate(today, -1 - UNCONFIRMED_DAY_COUNT),
    CONFIRMATION_INTERVAL_DAYS,
  ).map((date) => {
    const dates = listDatesBackwards(addDaysToDate(date, 1 - CONFIRMATION_INTERVAL_DAYS), date, 1).filter(
      (other) => other >= startDate,
    );
    return { date, time: '21:30', runStep: (services) => confirmDays(services, dates) };
  });
}

export function listScheduleSteps(context: DemoContext): DemoStep[] {
  return [
    { date: context.startDate, time: '06:10', runStep: (services) => saveRules(services, context) },
    ...[listOverrideSteps, listReassignmentSteps, listDeviationSteps, listConfirmationSteps].flatMap((listSteps) =>
      listSteps(context),
    ),
  ];
}
