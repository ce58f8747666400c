import type { LocalDate } from '../../domain/dates';
import type { ScreenMap } from '../../navigation/routeTypes';
import { CatchUpScreen } from './day/CatchUpScreen';
import { DayDetailScreen } from './day/DayDetailScreen';
import { DeviationFormScreen } from './day/DeviationFormScreen';
import { HolidayDetailScreen } from './holidays/HolidayDetailScreen';
import { HolidayFormScreen } from './holidays/HolidayFormScreen';
import { HolidaysScreen } from './holidays/HolidaysScreen';
import { OverrideDetailScreen } from './overrides/OverrideDetailScreen';
import { OverrideFormScreen } from './overrides/OverrideFormScreen';
import { OverridesScreen } from './overrides/OverridesScreen';
import { ParentingTimeScreen } from './parentingTime/ParentingTimeScreen';
import { PatternDetailScreen } from './patterns/PatternDetailScreen';
import { PatternEditorScreen } from './patterns/PatternEditorScreen';
import { PatternsScreen } from './patterns/PatternsScreen';

/** A form without `recordId` creates a record. */
export type ScheduleRoutes = {
  CatchUp: undefined;
  DayDetail: { recordId: string };
  DeviationForm: { date: LocalDate };
  Holidays: undefined;
  HolidayDetail: { recordId: string };
  HolidayForm: { recordId: string; presetLabel?: never } | { recordId?: never; presetLabel: string };
  Overrides: undefined;
  OverrideDetail: { recordId: string };
  /** With `copiedId`, a new override starts as that one moved to the next year. */
  OverrideForm: { recordId?: string; copiedId?: string } | undefined;
  ParentingTime: undefined;
  Patterns: undefined;
  PatternDetail: { recordId: string };
  PatternEditor: { recordId: string } | undefined;
};

export const SCHEDULE_SCREENS: ScreenMap<ScheduleRoutes> = {
  CatchUp: CatchUpScreen,
  DayDetail: DayDetailScreen,
  DeviationForm: DeviationFormScreen,
  Holidays: HolidaysScreen,
  HolidayDetail: HolidayDetailScreen,
  HolidayForm: HolidayFormScreen,
  Overrides: OverridesScreen,
  OverrideDetail: OverrideDetailScreen,
  OverrideForm: OverrideFormScreen,
  ParentingTime: ParentingTimeScreen,
  Patterns: PatternsScreen,
  PatternDetail: PatternDetailScreen,
  PatternEditor: PatternEditorScreen,
};
