import {
  addDaysToDate,
  addMonthsToDate,
  createLocalDate,
  getMonthRange,
  splitLocalDate,
  type DateRange,
  type LocalDate,
} from './localDate';

export function listRangePresets(today: LocalDate): { label: string; range: DateRange }[] {
  const { year } = splitLocalDate(today);
  return [
    { label: 'Last 30 days', range: { startDate: addDaysToDate(today, -29), endDate: today } },
    { label: 'Last 90 days', range: { startDate: addDaysToDate(today, -89), endDate: today } },
    { label: 'Last 12 months', range: { startDate: addDaysToDate(addMonthsToDate(today, -12), 1), endDate: today } },
    { label: 'This month', range: getMonthRange(today) },
    { label: 'Last month', range: getMonthRange(addMonthsToDate(today, -1)) },
    { label: 'This year', range: getYearRange(year) },
    { label: 'Last year', range: getYearRange(year - 1) },
  ];
}

function getYearRange(year: number): DateRange {
  return { startDate: createLocalDate(year, 1, 1), endDate: createLocalDate(year, 12, 31) };
}
