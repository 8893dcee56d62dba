import { buildWeather, type DayOverrides } from '@/test/factories/weather';

import { CHART_LAYOUT, layOutChart } from './weatherChart';
import { listCalendarDays } from './weatherDays';

function layOutToday(overrides: DayOverrides) {
  const columns = layOutChart(listCalendarDays(buildWeather(overrides), Date.now()), 300);
  return columns.find(({ offset }) => offset === 0)?.plot;
}

test('the extremes fill the plot', () => {
  expect(layOutToday({ 0: { tMin: -12, tMax: 30, precipMm: 120 } })).toEqual({
    maxY: CHART_LAYOUT.temperatureTop,
    minY: CHART_LAYOUT.temperatureBottom,
    barHeight: CHART_LAYOUT.maxBarHeight,
  });
});

test('a drizzle has a visible but small bar', () => {
  expect(layOutToday({ 0: { precipMm: 0.1 } })?.barHeight).toBe(CHART_LAYOUT.minBarHeight);
});

test('a missing day is not plotted', () => {
  expect(layOutToday({ 0: null })).toBeUndefined();
});
