import {
  calculateParentingTime,
  calculatePercentages,
  listDaytimeVisits,
  listScheduledExchanges,
  resolveScheduleDay,
  resolveScheduleDays,
  type DateRule,
  type Schedule,
} from '../../../src/domain/schedule';
import { previewReassignment } from '../../../src/domain/schedule/reassignment';
import {
  buildBoundary,
  buildDayRecord,
  buildHoliday,
  buildOverride,
  buildPattern,
  buildPeriod,
  buildSchedule,
} from '../../fakes/scheduleBuilders';

const THURSDAY_VISIT = buildPeriod({
  recurrence: { kind: 'weekly', anchorDate: '2027-01-07', intervalWeeks: 1 },
  endOffsetDays: 0,
  endTime: '20:00',
});

/** One character per day: M, C, or - for null. */
function encodeParents(schedule: Schedule, startDate: string, endDate: string) {
  return resolveScheduleDays(schedule, startDate, endDate)
    .map(({ parent }) => parent?.charAt(0).toUpperCase() ?? '-')
    .join('');
}

function formatExchanges(schedule: Schedule, startDate: string, endDate = startDate) {
  return listScheduledExchanges(schedule, startDate, endDate).map(
    ({ date, time, toParent }) => `${date.slice(5)} ${time} ${toParent}`,
  );
}

function listCoparentDates(schedule: Schedule, startDate: string, endDate: string) {
  return resolveScheduleDays(schedule, startDate, endDate)
    .filter(({ parent }) => parent === 'coparent')
    .map(({ date }) => date);
}

describe('patterns', () => {
  const alternatingDays = buildSchedule({ patterns: [buildPattern('MC')] });

  test.each([
    [['2027-03-13', '2027-03-14', '2027-03-15'], 'MCM'],
    [['2027-11-06', '2027-11-07', '2027-11-08'], 'MCM'],
  ])('a cycle skips and repeats no day across the daylight-saving change in %j', (dates, expectedParents) => {
    expect(resolveScheduleDays(alternatingDays, dates[0], dates[2]).map(({ date }) => date)).toEqual(dates);
    expect(encodeParents(alternatingDays, dates[0], dates[2])).toBe(expectedParents);
  });

  test('a cycle continues backwards before anchorDate', () => {
    expect(encodeParents(buildSchedule({ patterns: [buildPattern('MMC')] }), '2026-12-29', '2027-01-06')).toBe(
      'MMCMMCMMC',
    );
  });

  test('a pattern effective June 1 leaves May unchanged, whichever was created first', () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('C', { effectiveFrom: '2027-06-01', exchangeTime: '09:00' }), buildPattern('M')],
    });
    expect(encodeParents(schedule, '2027-05-01', '2027-06-02')).toBe(`${'M'.repeat(31)}CC`);
    expect(formatExchanges(schedule, '2027-05-01', '2027-06-30')).toEqual(['06-01 09:00 coparent']);
  });

  test('without a pattern in effect the parent is null, and the change from null is no exchange', () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('M', { effectiveFrom: '2027-06-01' })],
      overrides: [buildOverride('C', '2027-05-29', '2027-05-29')],
      holidayRules: [buildHoliday('05-30')],
      dayRecords: [buildDayRecord('2027-05-31', { reassignedTo: 'coparent' })],
    });
    expect(encodeParents(schedule, '2027-05-29', '2027-06-01')).toBe('---M');
    expect(formatExchanges(schedule, '2027-05-29', '2027-06-01')).toEqual([]);
  });

  test('an endDate before startDate yields no days', () => {
    expect(resolveScheduleDays(alternatingDays, '2027-06-10', '2027-06-01')).toEqual([]);
  });
});

describe('recurring periods', () => {
  function listWeekendStarts(schedule: Schedule, startDate: string, endDate: string) {
    return formatExchanges(schedule, startDate, endDate)
      .filter((text) => text.endsWith('18:00 coparent'))
      .map((text) => text.slice(0, 5));
  }

  test('1st, 3rd and 5th weekends counted by Friday have two nights each', () => {
    const schedule = buildSchedule({ patterns: [buildPattern('M', { periods: [buildPeriod()] })] });
    expect(listWeekendStarts(schedule, '2027-01-01', '2027-04-30').join(' ')).toBe(
      '01-01 01-15 01-29 02-05 02-19 03-05 03-19 04-02 04-16 04-30',
    );
    expect(listCoparentDates(schedule, '2027-01-01', '2027-05-02')).toHaveLength(20);
  });

  test('weekends counted by Saturday can start in the previous month', () => {
    const period = buildPeriod({
      recurrence: { kind: 'monthly', weekday: 6, ordinals: [1, 3, 5] },
      startOffsetDays: -1,
      endOffsetDays: 1,
    });
    const schedule = buildSchedule({ patterns: [buildPattern('M', { periods: [period] })] });
    expect(listWeekendStarts(schedule, '2027-04-20', '2027-05-31')).toEqual(['04-30', '05-14', '05-28']);
    expect(encodeParents(schedule, '2027-04-30', '2027-04-30')).toBe('C');
  });

  test('a Thursday visit from 18:00 to 20:00 is two exchanges and two hours, and no overnight', () => {
    const schedule = buildSchedule({ patterns: [buildPattern('M', { periods: [THURSDAY_VISIT] })] });
    const day = resolveScheduleDay(schedule, '2026-12-31');
    expect(formatExchanges(schedule, '2026-12-31')).toEqual(['12-31 18:00 coparent', '12-31 20:00 me']);
    expect(day).toMatchObject({ parent: 'me', plannedMinutes: { me: 1320, coparent: 120 } });
    expect(listDaytimeVisits(day)).toEqual([{ parent: 'coparent', startTime: '18:00', endTime: '20:00' }]);
  });

  test('an occurrence is dropped when it starts before its pattern, and keeps its length when its pattern ends', () => {
    const periods = [buildPeriod()];
    const effectiveFrom = '2027-01-16';
    const startingLate = buildSchedule({
      patterns: [buildPattern('M'), buildPattern('M', { effectiveFrom, periods })],
    });
    const endingEarly = buildSchedule({
      patterns: [buildPattern('M', { periods }), buildPattern('M', { effectiveFrom })],
    });
    expect(encodeParents(startingLate, '2027-01-15', '2027-01-17')).toBe('MMM');
    expect(encodeParents(endingEarly, '2027-01-15', '2027-01-17')).toBe('CCM');
  });

  test('a weekend that both patterns contain stays whole when the second takes effect on its Saturday', () => {
    const periods = [buildPeriod()];
    const schedule = buildSchedule({
      patterns: [buildPattern('M', { periods }), buildPattern('M', { effectiveFrom: '2027-01-16', periods })],
    });
    expect(formatExchanges(schedule, '2027-01-15', '2027-01-18')).toEqual(['01-15 18:00 coparent', '01-17 18:00 me']);
    expect(formatExchanges(schedule, '2027-01-17')).toEqual(['01-17 18:00 me']);
  });

  test('a period that ends at 00:00 has the overnight, and its exchange falls on the next date', () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('M', { periods: [{ ...THURSDAY_VISIT, endOffsetDays: 1, endTime: '00:00' }] })],
    });
    expect(encodeParents(schedule, '2027-01-07', '2027-01-08')).toBe('CM');
    expect(formatExchanges(schedule, '2027-01-08')).toEqual(['01-08 00:00 me']);
  });
});

describe('overrides', () => {
  test('an override hides the pattern’s periods, and ends at the pattern’s exchangeTime', () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('M', { periods: [{ ...THURSDAY_VISIT, parent: 'me' }] })],
      overrides: [buildOverride('C', '2027-07-01', '2027-07-31', { exchangeTime: '10:00' })],
    });
    expect(formatExchanges(schedule, '2027-06-01', '2027-08-31')).toEqual(['07-01 10:00 coparent', '08-01 18:00 me']);
  });

  test('an override drops the occurrence that starts before it, and completes the one that starts on its endDate', () => {
    const schedule = buildSchedule({
      overrides: [buildOverride('M', '2027-07-03', '2027-07-30', { periods: [buildPeriod()] })],
    });
    expect(listCoparentDates(schedule, '2027-07-01', '2027-08-31')).toEqual([
      '2027-07-16',
      '2027-07-17',
      '2027-07-30',
      '2027-07-31',
    ]);
    expect(formatExchanges(schedule, '2027-08-01')).toEqual(['08-01 18:00 me']);
  });

  test('a pattern’s period resumes when an override ends during it', () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('M', { periods: [buildPeriod()] })],
      overrides: [buildOverride('M', '2027-07-01', '2027-07-30')],
    });
    expect(encodeParents(schedule, '2027-07-30', '2027-08-01')).toBe('MCM');
  });

  test('startTime and endTime replace the exchange times, so endDate has no overnight', () => {
    const schedule = buildSchedule({
      overrides: [buildOverride('CCM', '2027-07-01', '2027-07-02', { startTime: '08:00', endTime: '20:00' })],
    });
    expect(formatExchanges(schedule, '2027-06-30', '2027-07-05')).toEqual(['07-01 08:00 coparent', '07-02 20:00 me']);
    expect(encodeParents(schedule, '2027-07-01', '2027-07-02')).toBe('CM');
  });
});

describe('holidays', () => {
  test.each<[DateRule, string[]]>([
    [{ kind: 'nthWeekday', month: 11, weekday: 4, ordinal: 4 }, ['2027-11-25', '2028-11-23']],
    [{ kind: 'nthWeekday', month: 5, weekday: 1, ordinal: -1 }, ['2027-05-31', '2028-05-29']],
    [{ kind: 'easter' }, ['2027-03-28', '2028-04-16']],
    [{ kind: 'monthDay', month: 2, day: 29 }, ['2027-02-28', '2028-02-29']],
    [{ kind: 'nthWeekday', month: 1, weekday: 5, ordinal: 5 }, ['2027-01-29']],
  ])('%j falls on %j', (dateRule, expectedDates) => {
    const schedule = buildSchedule({ holidayRules: [buildHoliday(buildBoundary(dateRule))] });
    expect(listCoparentDates(schedule, '2027-01-01', '2028-12-31')).toEqual(expectedDates);
  });

  test('12-28 to 01-02 in even years covers January 1, 2027 and not January 1, 2028', () => {
    const schedule = buildSchedule({ holidayRules: [buildHoliday('12-28', '01-02', { yearParity: 'even' })] });
    expect(encodeParents(schedule, '2027-01-01', '2027-01-03')).toBe('CCM');
    expect(encodeParents(schedule, '2028-01-01', '2028-01-03')).toBe('MMM');
  });

  test('parity uses the year of the start dateRule, before the offset', () => {
    const schedule = buildSchedule({
      holidayRules: [buildHoliday(buildBoundary('01-01', null, -1), '01-01', { yearParity: 'even' })],
    });
    expect(listCoparentDates(schedule, '2026-06-01', '2028-12-31')).toEqual(['2027-12-31', '2028-01-01']);
  });

  test('effective dates are inclusive and apply to the start', () => {
    const schedule = buildSchedule({
      holidayRules: [buildHoliday('07-04', '07-05', { effectiveFrom: '2026-07-05', effectiveTo: '2027-07-04' })],
    });
    expect(listCoparentDates(schedule, '2025-01-01', '2029-12-31')).toEqual(['2027-07-04', '2027-07-05']);
  });

  test('a daytime holiday has no overnight, and the day still lists it', () => {
    const holiday = buildHoliday(buildBoundary('05-09', '09:00'), buildBoundary('05-09', '18:00'));
    expect(resolveScheduleDay(buildSchedule({ holidayRules: [holiday] }), '2027-05-09')).toMatchObject({
      parent: 'me',
      holidays: [holiday],
    });
  });

  test('createdAt is compared as an instant, not as text', () => {
    const later = buildHoliday('07-04', '07-04', { createdAt: '2027-01-01T09:00:00-08:00' });
    const earlier = buildHoliday('07-04', '07-04', { createdAt: '2027-01-01T11:00:00+01:00', parent: 'me' });
    expect(encodeParents(buildSchedule({ holidayRules: [later, earlier] }), '2027-07-04', '2027-07-04')).toBe('C');
  });
});

describe('day records', () => {
  test('plannedParent outranks every rule, even after the last pattern is deleted', () => {
    const dayRecords = [buildDayRecord('2027-07-04', { status: 'asPlanned', plannedParent: 'me' })];
    expect(
      encodeParents(
        buildSchedule({ holidayRules: [buildHoliday('07-03', '07-05')], dayRecords }),
        '2027-07-03',
        '2027-07-05',
      ),
    ).toBe('CMC');
    expect(encodeParents(buildSchedule({ patterns: [], dayRecords }), '2027-07-03', '2027-07-05')).toBe('-M-');
  });

  test('confirming a day keeps its visit', () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('M', { periods: [THURSDAY_VISIT] })],
      dayRecords: [buildDayRecord('2027-01-07', { status: 'asPlanned', plannedParent: 'me' })],
    });
    expect(formatExchanges(schedule, '2027-01-07')).toHaveLength(2);
  });

  test('previewReassignment lists the exchanges on the date and on the next', () => {
    expect(previewReassignment(buildSchedule(), '2027-01-31', 'coparent')).toEqual({
      parent: 'coparent',
      exchanges: [
        { date: '2027-01-31', time: '18:00', toParent: 'coparent' },
        { date: '2027-02-01', time: '18:00', toParent: 'me' },
      ],
    });
  });
});

describe('parenting time', () => {
  test('calculateParentingTime counts unconfirmed, upcoming and unassigned days apart from actual overnights', () => {
    const schedule = buildSchedule({
      patterns: [buildPattern('MC', { anchorDate: '2027-01-30', effectiveFrom: '2027-01-30' })],
      dayRecords: [
        buildDayRecord('2027-01-30', { status: 'asPlanned', plannedParent: 'me', actualParent: 'me' }),
        buildDayRecord('2027-01-31', { status: 'deviation', plannedParent: 'coparent', actualParent: 'me' }),
      ],
    });
    const { totals, months } = calculateParentingTime(
      schedule,
      { startDate: '2027-01-29', endDate: '2027-02-03' },
      '2027-02-02',
    );
    expect(totals).toEqual({
      plannedOvernights: { me: 3, coparent: 2 },
      plannedMinutes: { me: 54 * 60, coparent: 48 * 60 },
      confirmedPlannedOvernights: { me: 1, coparent: 1 },
      actualOvernights: { me: 2, coparent: 0 },
      deviationCount: 1,
      unconfirmedDayCount: 1,
      upcomingDayCount: 2,
      unassignedDayCount: 1,
    });
    expect(months).toMatchObject([
      { startDate: '2027-01-29', endDate: '2027-01-31', plannedOvernights: { me: 1, coparent: 1 } },
      { startDate: '2027-02-01', endDate: '2027-02-03', plannedOvernights: { me: 2, coparent: 1 } },
    ]);
  });

  test('calculatePercentages sums to 100, and is null without any count', () => {
    expect(calculatePercentages({ me: 1, coparent: 15 })).toEqual({ me: 6.3, coparent: 93.7 });
    expect(calculatePercentages({ me: 0, coparent: 0 })).toBeNull();
  });
});
