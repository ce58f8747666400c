import { createFormatter } from '../../../src/domain/formatter';
import { describeRecord } from '../../../src/domain/records';
import { listDaytimeVisits, resolveScheduleDays, type DateRule } from '../../../src/domain/schedule';
import { findNewlyHiddenHolidays } from '../../../src/domain/schedule/hiddenHolidays';
import { expandAlternation, findMirroredRule } from '../../../src/domain/schedule/holidayAlternation';
import { suggestHolidayLength } from '../../../src/domain/schedule/holidayDates';
import { createPresetRule } from '../../../src/domain/schedule/holidayPresets';
import { holidayRuleSchema, listUpcomingHolidays } from '../../../src/domain/schedule/holidayRule';
import {
  copyOverrideToNextYear,
  getOverrideLengthWarning,
  overrideSchema,
} from '../../../src/domain/schedule/override';
import { patternSchema } from '../../../src/domain/schedule/pattern';
import { createPatternChangeSchema } from '../../../src/domain/schedule/patternChange';
import { PATTERN_TEMPLATES } from '../../../src/domain/schedule/patternTemplates';
import { changeCountedWeekday, changeRecurrenceKind } from '../../../src/domain/schedule/recurringPeriod';
import {
  buildBoundary,
  buildHoliday,
  buildOverride,
  buildPattern,
  buildPeriod,
  buildSchedule,
} from '../../fakes/scheduleBuilders';

const TODAY = '2027-01-15';
const FOURTH_THURSDAY: DateRule = { kind: 'nthWeekday', month: 11, weekday: 4, ordinal: 4 };
const REVERSED_THANKSGIVING = buildHoliday(
  buildBoundary(FOURTH_THURSDAY),
  buildBoundary({ ...FOURTH_THURSDAY, weekday: 0 }),
);

describe('validation', () => {
  const changeSchema = createPatternChangeSchema(buildPattern('M', { effectiveFrom: '2027-06-01' }));
  const buildPatternWithPeriod = (fields: object) => buildPattern('M', { periods: [buildPeriod(fields)] });

  test.each([
    ['assignments', /each of the 14 days/, patternSchema, buildPattern('MC', { cycleDays: 14 })],
    ['cycleDays', /1 to 28 days/, patternSchema, buildPattern('M'.repeat(29))],
    ['cycleDays', /1 to 28 days/, patternSchema, buildPattern('')],
    ['anchorDate', /Choose a date/, patternSchema, buildPattern('M', { anchorDate: '2027-02-30' })],
    ['periods.0.endTime', /after the start/, patternSchema, buildPatternWithPeriod({ endOffsetDays: 0 })],
    [
      'periods.0.recurrence.ordinals',
      /at least one/,
      patternSchema,
      buildPatternWithPeriod({ recurrence: { kind: 'monthly', weekday: 5, ordinals: [] } }),
    ],
    ['changeKind', /corrects a mistake/, changeSchema, { ...buildPattern('M'), changeKind: null }],
    ['effectiveFrom', /new pattern starts/, changeSchema, { ...buildPattern('M'), changeKind: 'newPattern' }],
    [
      'effectiveFrom',
      /date after the start/,
      changeSchema,
      { ...buildPattern('M'), changeKind: 'newPattern', effectiveFrom: '2027-05-01' },
    ],
    ['endDate', /before the first day/, overrideSchema, buildOverride('C', '2027-07-02', '2027-07-01')],
    [
      'endTime',
      /after the start/,
      overrideSchema,
      buildOverride('C', '2027-07-01', '2027-07-01', { endTime: '17:00' }),
    ],
    ['name', /Enter a name/, overrideSchema, buildOverride('C', '2027-07-01', '2027-07-01', { name: '  ' })],
    ['start.dateRule.day', /doesn’t have this day/, holidayRuleSchema, buildHoliday('02-30', '03-01')],
    ['start.dateRule.month', /Choose a month/, holidayRuleSchema, buildHoliday('13-01', '03-01')],
    [
      'end.time',
      /after the start/,
      holidayRuleSchema,
      buildHoliday(buildBoundary('05-09', '18:00'), buildBoundary('05-09', '09:00')),
    ],
    ['end.time', /needs a start time/, holidayRuleSchema, buildHoliday('05-09', buildBoundary('05-09', '09:00'))],
    ['end.offsetDays', /In 2026 .* about a year/, holidayRuleSchema, REVERSED_THANKSGIVING],
  ])('%s is refused with %s', (expectedPath, expectedMessage, schema, input) => {
    const [issue] = schema.safeParse(input).error?.issues ?? [];
    expect(issue?.path.join('.')).toBe(expectedPath);
    expect(issue?.message).toMatch(expectedMessage);
  });

  test('suggestHolidayLength offers 3 days for the fourth Thursday to the fourth Sunday', () => {
    expect(suggestHolidayLength(REVERSED_THANKSGIVING)).toBe(3);
  });

  test('getOverrideLengthWarning warns from 367 days', () => {
    expect(getOverrideLengthWarning({ startDate: '2028-01-01', endDate: '2028-12-31' })).toBeNull();
    expect(getOverrideLengthWarning({ startDate: '2028-01-01', endDate: '2029-01-01' })).toMatch('367 days');
  });
});

describe('templates and presets', () => {
  test('each template is valid and yields its customary first two weeks', () => {
    const previews = PATTERN_TEMPLATES.map(({ name, buildRotation }) => {
      const pattern = buildPattern(
        'M',
        buildRotation({ parent: 'coparent', startDate: '2027-03-01', exchangeTime: '18:00' }),
      );
      expect(patternSchema.safeParse(pattern).error).toBeUndefined();
      const days = resolveScheduleDays(buildSchedule({ patterns: [pattern] }), '2027-03-01', '2027-03-14');
      return [
        name,
        days.map((day) => (listDaytimeVisits(day).length > 0 ? 'v' : day.parent === 'me' ? '.' : 'C')).join(''),
      ];
    });
    expect(Object.fromEntries(previews)).toEqual({
      'Alternating weeks': 'CCCCCCC.......',
      '2-2-3': 'CC..CCC..CC...',
      '2-2-5-5': 'CC..CCCCC.....',
      '3-4-4-3': 'CCC....CCCC...',
      '4-3': 'CCCC...CCCC...',
      '5-2': 'CCCCC..CCCCC..',
      'Every other weekend': '....CC........',
      'Every other weekend, with a visit': '..v.CC...v....',
      'Every other long weekend': '....CCC.......',
      'Every other long weekend, with a visit': '..v.CCC..v....',
      '1st, 3rd and 5th weekends': '....CC........',
      '2nd and 4th weekends': '...........CC.',
    });
  });

  test.each([
    ['New Year', '2027-12-31', '2028-01-01'],
    ['Martin Luther King Jr. Day', '2027-01-15', '2027-01-18'],
    ['Presidents’ Day', '2027-02-12', '2027-02-15'],
    ['Easter', '2027-03-27', '2027-03-28'],
    ['Mother’s Day', '2027-05-09', '2027-05-09'],
    ['Memorial Day', '2027-05-28', '2027-05-31'],
    ['Father’s Day', '2027-06-20', '2027-06-20'],
    ['Juneteenth', '2027-06-19', '2027-06-19'],
    ['Fourth of July', '2027-07-04', '2027-07-05'],
    ['Labor Day', '2027-09-03', '2027-09-06'],
    ['Halloween', '2027-10-31', '2027-10-31'],
    ['Thanksgiving', '2027-11-24', '2027-11-28'],
    ['Christmas Eve', '2027-12-24', '2027-12-25'],
    ['Christmas Day', '2027-12-25', '2027-12-26'],
    ['Birthday', TODAY, TODAY],
  ])('the preset %s is valid, has explicit times, and next runs from %s to %s', (label, startDate, endDate) => {
    const rule = holidayRuleSchema.parse(createPresetRule(label, TODAY));
    expect([rule.start.time, rule.end.time]).not.toContain(null);
    expect(listUpcomingHolidays([rule], TODAY, 1)).toMatchObject([{ startDate, endDate }]);
  });
});

describe('editing', () => {
  test('an alternating holiday expands to two rules that mirror each other', () => {
    const rules = expandAlternation({
      ...createPresetRule('Thanksgiving', TODAY),
      yearParity: 'even',
      isAlternating: true,
    });
    expect(listUpcomingHolidays(rules, TODAY, 3).map(({ startDate, rule }) => `${startDate} ${rule.parent}`)).toEqual([
      '2027-11-24 coparent',
      '2028-11-22 me',
      '2029-11-21 coparent',
    ]);
    const storedRules = rules.map((rule) => buildHoliday(rule.start, rule.end, rule));
    expect(findMirroredRule(storedRules[0], storedRules)).toBe(storedRules[1]);
  });

  test('changing the counted weekday or the recurrence kind keeps a weekend from Friday to Sunday', () => {
    const bySaturday = changeCountedWeekday(buildPeriod(), 6);
    expect(bySaturday).toMatchObject({ recurrence: { weekday: 6 }, startOffsetDays: -1, endOffsetDays: 1 });
    expect(changeCountedWeekday(bySaturday, 5)).toEqual(buildPeriod());
    expect(changeRecurrenceKind(bySaturday, 'weekly', '2027-01-11')).toEqual(
      buildPeriod({ recurrence: { kind: 'weekly', anchorDate: '2027-01-15', intervalWeeks: 1 } }),
    );
  });

  test('copyOverrideToNextYear moves the dates and the name, and keeps the weekday of a weekly period', () => {
    const periods = [buildPeriod({ recurrence: { kind: 'weekly', anchorDate: '2027-07-02', intervalWeeks: 2 } })];
    expect(
      copyOverrideToNextYear(buildOverride('CM', '2027-07-01', '2027-07-31', { name: 'Summer 2027', periods })),
    ).toMatchObject({
      name: 'Summer 2028',
      startDate: '2028-07-01',
      endDate: '2028-07-31',
      anchorDate: '2028-07-01',
      periods: [{ recurrence: { anchorDate: '2028-06-30' } }],
    });
  });

  test('describeRecord spells out periods and moving dates', () => {
    const display = {
      formatter: createFormatter({ locale: 'en-US', uses24HourClock: true }),
      names: { me: 'Sam', coparent: 'Jordan', children: {} },
    };
    const holiday = buildHoliday(buildBoundary(FOURTH_THURSDAY, '18:00', -1), buildBoundary(FOURTH_THURSDAY, null, 3));
    const fields = [
      ...describeRecord('pattern', buildPattern('MMC', { periods: [buildPeriod()] }), display),
      ...describeRecord('holidayRule', holiday, display),
    ];
    expect(Object.fromEntries(fields.map(({ label, value }) => [label, value]))).toMatchObject({
      Cycle: '2 nights with Sam, 1 night with Jordan',
      'Weekends and visits': 'Jordan: 1st, 3rd and 5th Friday of the month (Fri 18:00 to Sun 18:00, 2 nights)',
      Starts: '1 day before the 4th Thursday of November, 18:00',
      Ends: '4 days later, including that night',
    });
  });
});

describe('findNewlyHiddenHolidays', () => {
  const christmas = buildHoliday(buildBoundary('12-25', '12:00'), buildBoundary('12-26', '12:00'), {
    name: 'Christmas Day',
  });
  const findHiddenNames = (holidayRules: (typeof christmas)[], added: typeof christmas) =>
    findNewlyHiddenHolidays(buildSchedule({ holidayRules }), [{ id: added.id, fields: added }], TODAY).map(
      ({ name, date }) => `${name} ${date}`,
    );

  test('reports a holiday that a new rule covers entirely, and not one that it overlaps in part', () => {
    expect(findHiddenNames([christmas], buildHoliday('12-18', '01-02', { yearParity: 'even' }))).toEqual([
      'Christmas Day 2028-12-25',
    ]);
    expect(findHiddenNames([christmas], buildHoliday('12-25', '01-02'))).toEqual([]);
  });

  test('reports a holiday that two rules cover together', () => {
    expect(findHiddenNames([christmas, buildHoliday('12-18', '12-24')], buildHoliday('12-25', '01-02'))).toEqual([
      'Christmas Day 2027-12-25',
    ]);
  });

  test('does not report a holiday that was already hidden', () => {
    expect(findHiddenNames([christmas, buildHoliday('12-18', '01-02')], buildHoliday('07-04'))).toEqual([]);
  });
});
