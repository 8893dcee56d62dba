import moment from 'moment';

import { buildWeather, buildWeatherDay } from '@/test/factories/weather';

import { getCompassPoint, getLocalDate, getSkyCondition, listCalendarDays } from './weatherDays';

test.each([
  ['Europe/Lisbon', '2027-01-11'],
  ['Europe/Madrid', '2027-01-12'],
  ['Etc/GMT-12', '2027-01-12'],
  ['Unknown/Zone', '2027-01-11'],
])('23:30 UTC on 11 January is, in %s, on %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-11T23:30Z'), timeZone)).toBe(expectedDate);
});

test('an old response is placed around the current date', () => {
  const weather = buildWeather({}, moment('2027-01-08T09:00Z'));

  const days = listCalendarDays(weather, Date.parse('2027-01-11T09:00Z'));

  expect(days.find(({ offset }) => offset === 0)?.values?.date).toBe('2027-01-11');
  expect(days.filter(({ values }) => !values).map(({ offset }) => offset)).toEqual([4, 5, 6]);
});

test.each([
  [0, 'N'],
  [350, 'N'],
  [23, 'NE'],
  [225, 'SW'],
])('%d° is %s', (directionDeg, expectedPoint) => {
  expect(getCompassPoint(directionDeg)).toBe(expectedPoint);
});

test.each([
  [{ cloudCoverPercent: 5 }, 'clear'],
  [{ cloudCoverPercent: 90, precipMm: 0.4 }, 'overcast'],
  [{ precipMm: 3 }, 'showers'],
  [{ precipMm: 24 }, 'rain'],
  [{ precipMm: 3, tMax: 1 }, 'snow'],
])('a day with %j is %s', (fields, expectedCondition) => {
  expect(getSkyCondition(buildWeatherDay(fields))).toBe(expectedCondition);
});
