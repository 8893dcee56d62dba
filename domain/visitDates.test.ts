import { execFileSync } from 'node:child_process';

import { validateVisitDate } from './visitDates';

const TIME_ZONES = ['Europe/Madrid', 'Europe/Lisbon', 'Atlantic/Azores'];

/** Jest's time zone is fixed, so `expression` runs in a process of its own at the instant `now`. */
function evaluateInTimeZone(timeZone: string, expression: string, now = '2027-01-11T09:30:00Z') {
  const script = `
    Date.now = () => Date.parse('${now}');
    const dates = require('./visitDates.ts');
    console.log(JSON.stringify(${expression}));`;
  const output = execFileSync(process.execPath, ['--no-warnings', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  test('1 March is sent as 1 March, whatever time of day the picker returns', () => {
    const expression =
      '[0, 12, 23].map((hour) => dates.toCalendarDate(new Date(2027, 2, 1, hour, 30)))';
    expect(evaluateInTimeZone(timeZone, expression)).toEqual(Array(3).fill('2027-03-01'));
  });

  test('1 March and the days on which the clocks change are shown as received', () => {
    const expression =
      "['2027-03-01', '2027-03-28', '2027-10-31'].map((date) => dates.toLocalDate(date).toDateString())";
    expect(evaluateInTimeZone(timeZone, expression)).toEqual([
      'Mon Mar 01 2027',
      'Sun Mar 28 2027',
      'Sun Oct 31 2027',
    ]);
  });
});

test.each([
  ['Europe/Madrid', '2027-03-01T23:30:00Z', '2027-03-02', 60],
  ['Europe/Lisbon', '2027-03-01T23:30:00Z', '2027-03-01', 0],
  ['Atlantic/Azores', '2027-03-02T00:30:00Z', '2027-03-01', -60],
])('in %s at %s the earliest date is %s', (timeZone, now, expectedDate, expectedOffset) => {
  const expression = '[dates.getVisitDateRange().minDate, dates.getUtcOffsetMinutes()]';
  expect(evaluateInTimeZone(timeZone, expression, now)).toEqual([expectedDate, expectedOffset]);
});

test.each([
  ['2027-01-10', 'visit_date_in_past'],
  ['2027-01-11', undefined],
  ['2028-01-12', undefined],
  ['2028-01-13', 'visit_date_too_far'],
])('on 11 January 2027, validating %s returns %s', (date, expectedCode) => {
  expect(validateVisitDate(date)).toBe(expectedCode);
});
