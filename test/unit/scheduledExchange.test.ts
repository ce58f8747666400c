import { buildExchangePrefill, listExchangeSlots } from '../../src/domain/entries/scheduledExchange';

const createInstantAt = (time) => `2027-01-14T${time}:00-06:00`;

test('listExchangeSlots pairs a logged exchange with the nearer of two scheduled ones', () => {
  const scheduledExchanges = [
    { date: '2027-01-14', time: '18:00', toParent: 'coparent' },
    { date: '2027-01-14', time: '20:00', toParent: 'me' },
  ];
  const loggedExchange = { scheduledAt: createInstantAt('19:55') };
  expect(listExchangeSlots(scheduledExchanges, [loggedExchange], 'America/Chicago')).toEqual([
    { kind: 'pickup', scheduledAt: createInstantAt('18:00'), loggedExchange: null },
    { kind: 'dropoff', scheduledAt: createInstantAt('20:00'), loggedExchange },
  ]);
});

test.each([
  ['onTime', '16:56', '16:56'],
  ['onTime', '09:00', '17:00'],
  ['onTime', '21:00', '17:00'],
  ['late', '17:25', '17:25'],
  ['late', '16:00', '17:00'],
])('buildExchangePrefill with outcome %s at %s sets actualAt to %s', (outcome, time, expectedTime) => {
  const slot = { kind: 'pickup', scheduledAt: createInstantAt('17:00') };
  expect(buildExchangePrefill({ ...slot, outcome }, createInstantAt(time))).toEqual({
    ...slot,
    actualAt: createInstantAt(expectedTime),
    noShow: false,
  });
});
