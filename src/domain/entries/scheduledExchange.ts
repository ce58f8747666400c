import { countMinutesBetween, createInstant, truncateToMinute, type Instant } from '../dates';
import type { InputOf } from '../records';
import type { ScheduledExchange } from '../schedule';
import type { Exchange, ExchangeOutcome } from './exchange';

// Within this interval before the scheduled time, "On time" means that the exchange is happening now.
const EARLY_ARRIVAL_MINUTES = 60;

export type ExchangeSlot = { kind: Exchange['kind']; scheduledAt: Instant; loggedExchange: Exchange | null };

export type SlotOutcome = Omit<ExchangeSlot, 'loggedExchange'> & { outcome: ExchangeOutcome };

/** Names the exchange by what the co-parent does. */
export function getExchangeKind({ toParent }: ScheduledExchange): Exchange['kind'] {
  return toParent === 'coparent' ? 'pickup' : 'dropoff';
}

function findNearest<Item extends { scheduledAt: Instant }>(items: Item[], instant: Instant): Item | undefined {
  const getDistance = (item: Item): number => Math.abs(countMinutesBetween(item.scheduledAt, instant));
  return [...items].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Pairs one day's scheduled and logged exchanges. A logged exchange counts only for the slot nearest to it. */
export function listExchangeSlots(
  scheduledExchanges: ScheduledExchange[],
  loggedExchanges: Exchange[],
  timeZone: string,
): ExchangeSlot[] {
  const slots = scheduledExchanges.map((exchange) => ({
    kind: getExchangeKind(exchange),
    scheduledAt: createInstant(exchange.date, exchange.time, timeZone),
  }));
  return slots.map((slot) => {
    const candidates = loggedExchanges.filter(({ scheduledAt }) => findNearest(slots, scheduledAt) === slot);
    return { ...slot, loggedExchange: findNearest(candidates, slot.scheduledAt) ?? null };
  });
}

/** Returns the exchange form's initial values. `responsibleParent` is never assumed. */
export function buildExchangePrefill(
  { kind, scheduledAt, outcome }: SlotOutcome,
  now: Instant,
): Partial<InputOf<'exchange'>> {
  const delayMinutes = countMinutesBetween(scheduledAt, now);
  const isArrivingNow = {
    onTime: delayMinutes < 0 && delayMinutes >= -EARLY_ARRIVAL_MINUTES,
    late: delayMinutes > 0,
    noShow: false,
  }[outcome];
  return {
    kind,
    scheduledAt,
    actualAt: isArrivingNow ? truncateToMinute(now) : scheduledAt,
    noShow: outcome === 'noShow',
  };
}
