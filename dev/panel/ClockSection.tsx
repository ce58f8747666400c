import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { createInstant, getInstantDate, getInstantTime, MIN_DATE } from '../../src/domain/dates';
import { getCurrentInstant } from '../../src/platform/Clock';
import { devAdapters } from '../browser/devAdapters';
import { PanelSelect } from './PanelSelect';

const TIME_ZONES = ['America/Los_Angeles', 'America/Chicago', 'Europe/London', 'Asia/Kathmandu', 'Pacific/Auckland'];
const TIME_ZONE_LABELS: Record<string, string> = {
  '': 'This computer',
  ...Object.fromEntries(TIME_ZONES.map((zone) => [zone, zone])),
};

const { clock } = devAdapters;

function setWallClock(wallClock: string): void {
  if (wallClock >= MIN_DATE)
    clock.setInstant(createInstant(getInstantDate(wallClock), getInstantTime(wallClock), clock.getTimeZone()));
}

export function ClockSection(): ReactElement {
  const { timeZone } = useStore(clock.store);
  return (
    <section>
      <h3>Clock</h3>
      <label>
        Now
        <input
          type="datetime-local"
          max="2099-12-31T23:59"
          value={getCurrentInstant(clock).slice(0, 16)}
          onChange={(event) => setWallClock(event.target.value)}
        />
      </label>
      <PanelSelect
        label="Time zone"
        labels={TIME_ZONE_LABELS}
        value={timeZone ?? ''}
        onChange={(zone) => clock.store.setState({ timeZone: zone || null })}
      />
      <button onClick={() => clock.advanceTime(86_400_000)}>Add one day</button>
      <button onClick={() => clock.store.setState({ offsetMs: 0 })}>Use the real time</button>
    </section>
  );
}
