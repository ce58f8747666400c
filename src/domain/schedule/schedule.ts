import { compareInstants, getInstantDate, MAX_DATE, type LocalDate } from '../dates';
import type { RecordMetadata } from '../recordDefinition';
import { compareStrings } from '../text';
import type { DayRecord } from './dayRecord';
import type { HolidayRule } from './holidayRule';
import type { Override } from './override';
import type { Pattern } from './pattern';

/** The arrays may be in any order and may contain soft-deleted records. */
export type Schedule = {
  patterns: Pattern[];
  overrides: Override[];
  holidayRules: HolidayRule[];
  dayRecords: DayRecord[];
};

export type ScheduleRules = Omit<Schedule, 'dayRecords'>;

export const EMPTY_SCHEDULE: Schedule = { patterns: [], overrides: [], holidayRules: [], dayRecords: [] };

/** Returns the undeleted `rules` in ascending precedence. `id` breaks ties, so the input order never matters. */
export function rankRules<Rule extends RecordMetadata>(rules: Rule[]): Rule[] {
  return rules
    .filter((rule) => !rule.deletedAt)
    .sort((first, second) => compareInstants(first.createdAt, second.createdAt) || compareStrings(first.id, second.id));
}

/** Like `rankRules`, but `effectiveFrom` (null is earliest) takes priority over `createdAt`. */
export function rankPatterns(patterns: Pattern[]): Pattern[] {
  return rankRules(patterns).sort((first, second) =>
    compareStrings(first.effectiveFrom ?? '', second.effectiveFrom ?? ''),
  );
}

export function findPatternInEffect(patterns: Pattern[], date: LocalDate): Pattern | undefined {
  return rankPatterns(patterns)
    .filter((pattern) => (pattern.effectiveFrom ?? '') <= date)
    .at(-1);
}

/** Returns the day on which the first pattern was saved or, if later, the first day that has a pattern. */
export function findSetupDate(patterns: Pattern[]): LocalDate | null {
  const [firstCreated] = rankRules(patterns);
  if (!firstCreated) return null;
  const createdDate = getInstantDate(firstCreated.createdAt);
  const effectiveFrom = rankPatterns(patterns)[0]?.effectiveFrom ?? createdDate;
  return effectiveFrom > createdDate ? effectiveFrom : createdDate;
}

/** Adds placeholder metadata to unsaved `fields`, so that a preview ranks them above every stored rule. */
export function createUnsavedRecord<Fields>(fields: Fields, id = 'unsaved'): Fields & RecordMetadata {
  const createdAt = `${MAX_DATE}T23:59:59+00:00`;
  return { ...fields, id, createdAt, updatedAt: createdAt, deletedAt: null };
}
