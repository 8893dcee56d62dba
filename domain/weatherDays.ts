import moment from 'moment';

import type { WeatherDayResponse, WeatherResponse } from '@/store/api/generated/publicApi';

export const PAST_DAY_COUNT = 5;
const FORECAST_DAY_COUNT = 7;

const DATE_FORMAT = 'YYYY-MM-DD';
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
const MIN_WET_DAY_MM = 1;
const MIN_RAIN_MM = 8;
const MAX_SNOW_TEMPERATURE_C = 2;

export type CompassPoint = (typeof COMPASS_POINTS)[number];
export type SkyCondition =
  'clear' | 'mostlyClear' | 'partlyCloudy' | 'overcast' | 'showers' | 'rain' | 'snow';

export interface CalendarDay {
  date: string;
  /** Days from today: negative for a past day. */
  offset: number;
  /** Undefined when the day is missing. */
  values: WeatherDayResponse | undefined;
}

/** The date at `nowMs` in `timeZone`, or in the phone's zone if its Intl lacks `timeZone`. */
export function getLocalDate(nowMs: number, timeZone: string): string {
  try {
    // Hermes on iOS has no formatToParts, so the en-US text is parsed instead.
    const text = new Date(nowMs).toLocaleDateString('en-US', { timeZone });
    return moment.utc(text, 'M/D/YYYY').format(DATE_FORMAT);
  } catch {
    return moment(nowMs).format(DATE_FORMAT);
  }
}

/** The 5 past and 7 forecast days around the cell's date at `nowMs`, however old `weather` is. */
export function listCalendarDays(weather: WeatherResponse, nowMs: number): CalendarDay[] {
  const today = getLocalDate(nowMs, weather.timezone);
  return Array.from({ length: PAST_DAY_COUNT + FORECAST_DAY_COUNT }, (_, index) => {
    const offset = index - PAST_DAY_COUNT;
    const date = moment.utc(today).add(offset, 'days').format(DATE_FORMAT);
    return { date, offset, values: weather.days.find((day) => day.date === date) };
  });
}

export function getCompassPoint(directionDeg: number): CompassPoint {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(directionDeg / sectorDeg) % COMPASS_POINTS.length] ?? 'N';
}

export function getSkyCondition(day: WeatherDayResponse): SkyCondition {
  if (day.precipMm >= MIN_WET_DAY_MM) {
    if (day.tMax <= MAX_SNOW_TEMPERATURE_C) return 'snow';
    return day.precipMm >= MIN_RAIN_MM ? 'rain' : 'showers';
  }
  if (day.cloudCoverPercent < 20) return 'clear';
  if (day.cloudCoverPercent < 45) return 'mostlyClear';
  return day.cloudCoverPercent < 75 ? 'partlyCloudy' : 'overcast';
}
