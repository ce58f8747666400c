import { selectRecords } from '../db/queries/recordQueries';
import type { CourtEvent } from '../domain/court/courtEvent';
import { addDaysToDate } from '../domain/dates';
import { ENTRY_TYPES, type LogEntry } from '../domain/entries/logEntry';
import { listExchangeSlots, type ExchangeSlot } from '../domain/entries/scheduledExchange';
import type { CurrencyBalance } from '../domain/money';
import type { Parent } from '../domain/people';
import { resolveScheduleDays, type ScheduledExchange } from '../domain/schedule';
import { getCurrentDate } from '../platform/Clock';
import { listUpcomingCourtEvents } from './court/courtEvents';
import { listLogEntries } from './log';
import { getBalanceSummary, MONEY_TOPICS } from './money';
import { countUnconfirmedDays, getSchedule, SCHEDULE_TOPICS } from './schedule';
import type { ChangeTopic, Services } from './Services';

const COURT_EVENT_COUNT = 3;
const RECENT_ENTRY_COUNT = 5;
const EXCHANGE_LOOKAHEAD_DAYS = 35;

export const DASHBOARD_TOPICS: readonly ChangeTopic[] = [
  ...ENTRY_TYPES,
  ...SCHEDULE_TOPICS,
  ...MONEY_TOPICS,
  'courtEvent',
];

export type TodaySummary = {
  parent: Parent | null;
  exchangeSlots: ExchangeSlot[];
  nextExchange: ScheduledExchange | null;
};

export type Dashboard = {
  /** Null until a pattern exists. */
  todaySummary: TodaySummary | null;
  unconfirmedDayCount: number;
  balances: [CurrencyBalance, ...CurrencyBalance[]];
  courtEvents: CourtEvent[];
  recentEntries: LogEntry[];
};

async function getTodaySummary(services: Services): Promise<TodaySummary | null> {
  const today = getCurrentDate(services.clock);
  const endDate = addDaysToDate(today, EXCHANGE_LOOKAHEAD_DAYS);
  const schedule = await getSchedule(services, { startDate: today, endDate });
  const [day, ...laterDays] = resolveScheduleDays(schedule, today, endDate);
  if (!day || schedule.patterns.length === 0) return null;
  const loggedExchanges = await services.repository.runQuery((handle) =>
    selectRecords(handle, 'exchange', { dateRange: { startDate: today, endDate: today } }),
  );
  return {
    parent: day.parent,
    exchangeSlots: listExchangeSlots(day.exchanges, loggedExchanges, services.clock.getTimeZone()),
    nextExchange: laterDays.flatMap((laterDay) => laterDay.exchanges)[0] ?? null,
  };
}

export async function getDashboard(services: Services): Promise<Dashboard> {
  return {
    todaySummary: await getTodaySummary(services),
    unconfirmedDayCount: await countUnconfirmedDays(services),
    balances: await getBalanceSummary(services),
    courtEvents: await listUpcomingCourtEvents(services, COURT_EVENT_COUNT),
    recentEntries: (await listLogEntries(services, {}, { cursor: null, limit: RECENT_ENTRY_COUNT })).items,
  };
}
