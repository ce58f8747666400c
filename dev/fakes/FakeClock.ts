import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../src/platform/Clock';
import { createFakeStore, type FakeStorage } from './createFakeStore';

type ClockState = { offsetMs: number; timeZone: string | null };

/** Shifts `baseClock` by an adjustable offset, and optionally replaces its time zone. */
export class FakeClock implements Clock {
  readonly store: StoreApi<ClockState>;
  private readonly baseClock: Clock;

  constructor(baseClock: Clock, storage?: FakeStorage) {
    this.baseClock = baseClock;
    this.store = createFakeStore<ClockState>('clock', { offsetMs: 0, timeZone: null }, storage);
  }

  getEpochMs(): number {
    return this.baseClock.getEpochMs() + this.store.getState().offsetMs;
  }

  getTimeZone(): string {
    return this.store.getState().timeZone ?? this.baseClock.getTimeZone();
  }

  setInstant(instant: string): void {
    this.store.setState({ offsetMs: Date.parse(instant) - this.baseClock.getEpochMs() });
  }

  advanceTime(durationMs: number): void {
    this.store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
  }
}
