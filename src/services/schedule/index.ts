export * from './dayRecords';
export * from './getSchedule';
export * from './holidayRules';
export * from './unconfirmedDays';
