export type LocalePreferences = {
  /** BCP 47 language tag. */
  locale: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** ISO 4217. */
  currency: string | null;
  uses24HourClock: boolean;
  /** 0 (Sunday) to 6. */
  firstWeekday: number;
};

export type DeviceLocale = { getPreferences(): LocalePreferences };
