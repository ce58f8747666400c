import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { LocalDate } from '../domain/dates';
import { createFormatter } from '../domain/formatter';
import type { DisplayContext } from '../domain/recordDefinition';
import { getCurrentDate } from '../platform/Clock';
import type { LocalePreferences } from '../platform/DeviceLocale';
import type { Profile } from '../services/profile';
import { useServices } from './ServicesContext';

// Polling, unlike a timer set for midnight, also follows a change of the clock or the time zone.
const DATE_POLL_INTERVAL_MS = 2000;

/** Assignable to DisplayContext. `today` changes at midnight. */
export type ProfileState = Profile & DisplayContext & { localePreferences: LocalePreferences; today: LocalDate };

const ProfileContext = createContext<ProfileState | null>(null);

export function ProfileProvider({ profile, children }: { profile: Profile; children: ReactNode }): ReactElement {
  const { appLifecycle, clock, deviceLocale } = useServices();
  const [localePreferences, setLocalePreferences] = useState(() => deviceLocale.getPreferences());

  const subscribeToDate = useCallback(
    (onChange: () => void) => {
      const intervalId = setInterval(onChange, DATE_POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribeToState(onChange);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  const today = useSyncExternalStore(subscribeToDate, () => getCurrentDate(clock));

  useEffect(
    () =>
      appLifecycle.subscribeToState((state) => {
        if (state === 'active') setLocalePreferences(deviceLocale.getPreferences());
      }),
    [appLifecycle, deviceLocale],
  );

  const { locale, uses24HourClock } = localePreferences;
  const formatter = useMemo(() => createFormatter({ locale, uses24HourClock }), [locale, uses24HourClock]);
  const state = useMemo(
    () => ({ ...profile, formatter, localePreferences, today }),
    [profile, formatter, localePreferences, today],
  );
  return <ProfileContext value={state}>{children}</ProfileContext>;
}

export function useProfile(): ProfileState {
  const state = useContext(ProfileContext);
  if (!state) throw new Error('useProfile must be called under ProfileProvider');
  return state;
}
