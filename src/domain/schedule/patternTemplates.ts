import type { LocalDate, LocalTime } from '../dates';
import { getOtherParent, type Parent } from '../people';
import type { Recurrence, RecurringPeriod } from './recurringPeriod';
import type { Rotation } from './rotation';
import { findWeekdayOnOrAfter, WEEKDAYS } from './weekdays';

/** `parent` has the first run of a cycle template, and the weekends of a weekend template. */
export type TemplateOptions = { parent: Parent; startDate: LocalDate; exchangeTime: LocalTime };

type PatternTemplate = { name: string; description: string; buildRotation(options: TemplateOptions): Rotation };

/** Returns runs of `runLengths` nights that alternate between the parents. */
export function expandRuns(runLengths: number[], firstParent: Parent): Parent[] {
  return runLengths.flatMap((length, index) =>
    new Array<Parent>(length).fill(index % 2 === 0 ? firstParent : getOtherParent(firstParent)),
  );
}

export function buildCycle(runLengths: number[], { parent, startDate, exchangeTime }: TemplateOptions): Rotation {
  const assignments = expandRuns(runLengths, parent);
  return { cycleDays: assignments.length, anchorDate: startDate, assignments, exchangeTime, periods: [] };
}

function buildWeekend(recurrence: Recurrence, { parent, exchangeTime }: TemplateOptions): RecurringPeriod {
  return { parent, recurrence, startOffsetDays: 0, startTime: exchangeTime, endOffsetDays: 2, endTime: exchangeTime };
}

export function buildMonthlyWeekends(options: TemplateOptions, ordinals = [1, 3, 5]): RecurringPeriod {
  return buildWeekend({ kind: 'monthly', weekday: WEEKDAYS.friday, ordinals }, options);
}

function buildAlternateWeekends(options: TemplateOptions): RecurringPeriod {
  return buildWeekend(
    { kind: 'weekly', anchorDate: findWeekdayOnOrAfter(options.startDate, WEEKDAYS.friday), intervalWeeks: 2 },
    options,
  );
}

function buildLongAlternateWeekends(options: TemplateOptions): RecurringPeriod {
  return { ...buildAlternateWeekends(options), endOffsetDays: 3, endTime: '08:00' };
}

export function buildMidweekVisit({ parent, startDate }: TemplateOptions): RecurringPeriod {
  const recurrence = {
    kind: 'weekly',
    anchorDate: findWeekdayOnOrAfter(startDate, WEEKDAYS.wednesday),
    intervalWeeks: 1,
  } as const;
  return { parent, recurrence, startOffsetDays: 0, startTime: '18:00', endOffsetDays: 0, endTime: '20:00' };
}

function defineCycleTemplate(name: string, description: string, runLengths: number[]): PatternTemplate {
  return { name, description, buildRotation: (options) => buildCycle(runLengths, options) };
}

function defineWeekendTemplate(
  name: string,
  description: string,
  periodBuilders: ((options: TemplateOptions) => RecurringPeriod)[],
): PatternTemplate {
  return {
    name,
    description,
    buildRotation: (options) => ({
      ...buildCycle([1], { ...options, parent: getOtherParent(options.parent) }),
      periods: periodBuilders.map((buildPeriod) => buildPeriod(options)),
    }),
  };
}

export const PATTERN_TEMPLATES: PatternTemplate[] = [
  defineCycleTemplate('Alternating weeks', 'Seven nights each', [7, 7]),
  defineCycleTemplate('2-2-3', 'Two nights each, then three; swaps every week', [2, 2, 3, 2, 2, 3]),
  defineCycleTemplate('2-2-5-5', 'Two nights each, then five each', [2, 2, 5, 5]),
  defineCycleTemplate('3-4-4-3', 'Three nights one week, four the next', [3, 4, 4, 3]),
  defineCycleTemplate('4-3', 'Four nights and three, every week', [4, 3]),
  defineCycleTemplate('5-2', 'Five nights and two, every week', [5, 2]),
  defineWeekendTemplate('Every other weekend', 'Friday to Sunday, two nights', [buildAlternateWeekends]),
  defineWeekendTemplate('Every other weekend, with a visit', 'Friday to Sunday, and Wednesday evenings', [
    buildAlternateWeekends,
    buildMidweekVisit,
  ]),
  defineWeekendTemplate('Every other long weekend', 'Friday to Monday morning, three nights', [
    buildLongAlternateWeekends,
  ]),
  defineWeekendTemplate('Every other long weekend, with a visit', 'Friday to Monday morning, and Wednesday evenings', [
    buildLongAlternateWeekends,
    buildMidweekVisit,
  ]),
  defineWeekendTemplate('1st, 3rd and 5th weekends', 'Friday to Sunday, counted by Fridays', [buildMonthlyWeekends]),
  defineWeekendTemplate('2nd and 4th weekends', 'Friday to Sunday, counted by Fridays', [
    (options) => buildMonthlyWeekends(options, [2, 4]),
  ]),
];
