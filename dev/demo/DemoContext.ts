import type { LocalDate, LocalTime } from '../../src/domain/dates';
import type { Services } from '../../src/services/Services';
import type { Random } from './createRandom';

/** `startDate` is a Monday about 18 months before `today`. */
export type DemoContext = { startDate: LocalDate; today: LocalDate; timeZone: string; random: Random };

/**
 * One action of the demo user. Steps of all areas run in time order, each with the clock of `services` set to its
 * `date` and `time`. Steps later than the real time are skipped.
 */
export type DemoStep = { date: LocalDate; time: LocalTime; runStep(services: Services): Promise<unknown> };
