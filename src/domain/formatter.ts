import {
  getInstantDate,
  getInstantOffset,
  getInstantTime,
  type DateRange,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './dates';
import { formatDecimalAmount, getCurrencyDigits } from './money/currency';

const DATE_STYLES = {
  /** Jan 13, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Wednesday, January 13, 2027 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  /** Wednesday, January 13 */
  longWeekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Wed, Jan 13, 2027 */
  weekdayMedium: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  /** Wed, Jan 13 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  shortMonthYear: { year: 'numeric', month: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type Formatter = {
  formatDate(date: LocalDate, style?: keyof typeof DATE_STYLES): string;
  /** Includes the weekday when `date` is in the year of `today`, and the year otherwise. */
  formatListDate(date: LocalDate, today: LocalDate): string;
  /** `formatListDate` followed by the time, without the UTC offset. */
  formatListInstant(instant: Instant, today: LocalDate): string;
  formatDateRange(range: DateRange): string;
  formatTime(time: LocalTime): string;
  /** Formats the date, time and UTC offset at which `instant` was entered. */
  formatInstant(instant: Instant): string;
  formatMoney(amountMinor: number, currency: string): string;
};

export function createFormatter(options: { locale: string; uses24HourClock: boolean }): Formatter {
  const { locale, uses24HourClock } = options;
  const intlFormats = new Map<string, Intl.DateTimeFormat | Intl.NumberFormat>();

  function formatCached(
    key: string,
    value: number,
    createFormat: () => Intl.DateTimeFormat | Intl.NumberFormat,
  ): string {
    const format = intlFormats.get(key) ?? createFormat();
    intlFormats.set(key, format);
    return format.format(value);
  }

  // Wall-clock values are parsed and formatted in the same fixed zone, so the device's zone cannot shift them.
  function formatWallClock(key: string, wallClock: string, formatOptions: Intl.DateTimeFormatOptions): string {
    return formatCached(
      key,
      Date.parse(`${wallClock}:00Z`),
      () => new Intl.DateTimeFormat(locale, { ...formatOptions, calendar: 'gregory', timeZone: 'UTC' }),
    );
  }

  const formatDate: Formatter['formatDate'] = (date, style = 'medium') =>
    formatWallClock(style, `${date}T12:00`, DATE_STYLES[style]);

  const formatListDate: Formatter['formatListDate'] = (date, today) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'medium');

  const formatTime: Formatter['formatTime'] = (time) =>
    formatWallClock('time', `2000-01-01T${time}`, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });

  return {
    formatDate,
    formatTime,
    formatListDate,
    formatListInstant: (instant, today) =>
      `${formatListDate(getInstantDate(instant), today)} · ${formatTime(getInstantTime(instant))}`,
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatInstant: (instant) =>
      `${formatDate(getInstantDate(instant))}, ${formatTime(getInstantTime(instant))} (UTC${getInstantOffset(instant)})`,
    formatMoney: (amountMinor, currency) =>
      formatCached(currency, Number(formatDecimalAmount(amountMinor, currency)), () => {
        const digitCount = getCurrencyDigits(currency);
        return new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: digitCount,
          maximumFractionDigits: digitCount,
        });
      }),
  };
}
