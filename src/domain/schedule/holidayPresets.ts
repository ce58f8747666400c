import { splitLocalDate, type LocalDate, type LocalTime } from '../dates';
import { LAST_ORDINAL, type DateRule } from './dateRule';
import type { HolidayDates } from './holidayDates';
import type { HolidayRuleFields } from './holidayRule';
import { WEEKDAYS } from './weekdays';

type Duration = [
  startOffsetDays: number,
  startTime: LocalTime | null,
  endOffsetDays: number,
  endTime: LocalTime | null,
];

/** `label` identifies the preset, and `name` is the rule's initial name. */
type HolidayPreset = HolidayDates & { label: string; name: string };

const DURATIONS = {
  daytime: [0, '09:00', 0, '18:00'],
  evening: [0, '16:00', 0, '20:00'],
  fromPreviousEvening: [-1, '18:00', 0, '18:00'],
  morningToMorning: [0, '09:00', 1, '09:00'],
  noonToNoon: [0, '12:00', 1, '12:00'],
  fridayToMonday: [-3, '18:00', 0, '18:00'],
  wednesdayToSunday: [-1, '18:00', 3, '18:00'],
  oneNight: [0, null, 0, null],
} satisfies Record<string, Duration>;

function createMonthDay(month: number, day: number): DateRule {
  return { kind: 'monthDay', month, day };
}

function createNthWeekday(month: number, weekday: number, ordinal: number): DateRule {
  return { kind: 'nthWeekday', month, weekday, ordinal };
}

function definePreset(
  label: string,
  dateRule: DateRule,
  duration: keyof typeof DURATIONS,
  name = label,
): HolidayPreset {
  const [startOffsetDays, startTime, endOffsetDays, endTime] = DURATIONS[duration];
  return {
    label,
    name,
    start: { dateRule, offsetDays: startOffsetDays, time: startTime },
    end: { dateRule, offsetDays: endOffsetDays, time: endTime },
  };
}

/** The presets without a date of their own start on the month and day of `today`. */
export function listHolidayPresets(today: LocalDate): HolidayPreset[] {
  const { month, day } = splitLocalDate(today);
  return [
    definePreset('New Year', createMonthDay(1, 1), 'fromPreviousEvening'),
    definePreset('Martin Luther King Jr. Day', createNthWeekday(1, WEEKDAYS.monday, 3), 'fridayToMonday'),
    definePreset('Presidents’ Day', createNthWeekday(2, WEEKDAYS.monday, 3), 'fridayToMonday'),
    definePreset('Easter', { kind: 'easter' }, 'fromPreviousEvening'),
    definePreset('Mother’s Day', createNthWeekday(5, WEEKDAYS.sunday, 2), 'daytime'),
    definePreset('Memorial Day', createNthWeekday(5, WEEKDAYS.monday, LAST_ORDINAL), 'fridayToMonday'),
    definePreset('Father’s Day', createNthWeekday(6, WEEKDAYS.sunday, 3), 'daytime'),
    definePreset('Juneteenth', createMonthDay(6, 19), 'daytime'),
    definePreset('Fourth of July', createMonthDay(7, 4), 'morningToMorning'),
    definePreset('Labor Day', createNthWeekday(9, WEEKDAYS.monday, 1), 'fridayToMonday'),
    definePreset('Halloween', createMonthDay(10, 31), 'evening'),
    definePreset('Thanksgiving', createNthWeekday(11, WEEKDAYS.thursday, 4), 'wednesdayToSunday'),
    definePreset('Christmas Eve', createMonthDay(12, 24), 'noonToNoon'),
    definePreset('Christmas Day', createMonthDay(12, 25), 'noonToNoon'),
    definePreset('Birthday', createMonthDay(month, day), 'evening'),
    definePreset('Your own', createMonthDay(month, day), 'oneNight', ''),
  ];
}

export function createPresetRule(label: string | undefined, today: LocalDate): HolidayRuleFields {
  const preset = listHolidayPresets(today).find((candidate) => candidate.label === label);
  if (!preset) throw new RangeError(`No holiday preset has label ${label}`);
  const { name, start, end } = preset;
  return { name, parent: 'me', start, end, yearParity: 'all', effectiveFrom: null, effectiveTo: null };
}
