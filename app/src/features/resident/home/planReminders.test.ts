import { planReminders } from './planReminders';

const COMPANY = { windowStartDay: 15, windowEndDay: 25, utcOffsetMinutes: 180 };
const ALL_SETTINGS = { readings: true, bills: true };

function planJanuary({ reportedCount = 0, amountDue = 100, settings = ALL_SETTINGS } = {}) {
  const home = {
    readings: { month: '2027-01', meterCount: 2, reportedCount },
    bill: { dueDate: '2027-01-20' },
    amountDue,
  };
  return planReminders(COMPANY, home, settings, new Date('2027-01-10T00:00:00Z'))
    .filter(({ date }) => date < new Date('2027-02-01'))
    .map(({ kind, date }) => `${kind} ${date.toISOString()}`);
}

test('reminders fall at 10:00 in the company’s time zone', () => {
  expect(planJanuary()).toEqual([
    'windowOpens 2027-01-15T07:00:00.000Z',
    'windowCloses 2027-01-25T07:00:00.000Z',
    'billDue 2027-01-18T07:00:00.000Z',
  ]);
});

test('nothing is planned once everything is sent and paid', () => {
  expect(planJanuary({ reportedCount: 2, amountDue: 0 })).toEqual([]);
});

test('disabled topics plan nothing', () => {
  expect(planJanuary({ settings: { readings: false, bills: false } })).toEqual([]);
});
