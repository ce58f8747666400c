export * from './dayRecords';
export * from './getSchedule';
export * from './unconfirmedDays';
