import type { CalendarDay } from './weatherDays';

/** Vertical positions in points, from the top of the chart. */
export const CHART_LAYOUT = {
  temperatureTop: 28,
  temperatureBottom: 106,
  barBottom: 174,
  maxBarHeight: 32,
  minBarHeight: 3,
  weekdayBaseline: 191,
  height: 200,
};

/** Lower limits of the scales, so that a small change or a drizzle does not look dramatic. */
const MIN_TEMPERATURE_SPAN_C = 10;
const MIN_PRECIPITATION_SCALE_MM = 20;

export interface ChartColumn extends CalendarDay {
  x: number;
  /** Undefined when the day is missing. */
  plot: { maxY: number; minY: number; barHeight: number } | undefined;
}

export interface PeriodSummary {
  tMin: number;
  tMax: number;
  precipMm: number;
  isPartial: boolean;
}

/** Returns undefined when every one of `days` is missing. */
export function summarisePeriod(days: readonly CalendarDay[]): PeriodSummary | undefined {
  const knownDays = days.flatMap(({ values }) => values ?? []);
  if (knownDays.length === 0) return undefined;
  return {
    tMin: Math.min(...knownDays.map(({ tMin }) => tMin)),
    tMax: Math.max(...knownDays.map(({ tMax }) => tMax)),
    precipMm: knownDays.reduce((sum, { precipMm }) => sum + precipMm, 0),
    isPartial: knownDays.length < days.length,
  };
}

export function layOutChart(days: readonly CalendarDay[], width: number): ChartColumn[] {
  const { temperatureTop, temperatureBottom, maxBarHeight, minBarHeight } = CHART_LAYOUT;
  const { tMin = 0, tMax = 0 } = summarisePeriod(days) ?? {};
  const spanC = Math.max(tMax - tMin, MIN_TEMPERATURE_SPAN_C);
  const topC = (tMin + tMax + spanC) / 2;
  const scaleMm = Math.max(
    MIN_PRECIPITATION_SCALE_MM,
    ...days.map(({ values }) => values?.precipMm ?? 0),
  );

  const getY = (valueC: number): number =>
    temperatureTop + ((topC - valueC) / spanC) * (temperatureBottom - temperatureTop);
  const getBarHeight = (precipMm: number): number =>
    precipMm > 0 ? Math.max(minBarHeight, (precipMm / scaleMm) * maxBarHeight) : 0;

  return days.map((day, index) => ({
    ...day,
    x: ((index + 0.5) * width) / days.length,
    plot: day.values && {
      maxY: getY(day.values.tMax),
      minY: getY(day.values.tMin),
      barHeight: getBarHeight(day.values.precipMm),
    },
  }));
}
