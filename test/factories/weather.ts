import moment from 'moment';

import type { WeatherDayResponse, WeatherResponse } from '@/store/api/generated/publicApi';

/** A mild, dry and calm day, which has no caution. */
export const buildWeatherDay = (fields: Partial<WeatherDayResponse> = {}): WeatherDayResponse => ({
  regionCellId: '380_-79',
  date: '2027-01-11',
  tMin: 6,
  tMax: 16,
  precipMm: 0,
  windMs: 2.1,
  daytimeWindMs: 2.5,
  windDirDeg: 225,
  cloudCoverPercent: 30,
  source: 'forecast',
  ...fields,
});

/** Changes to single days, by their offset from today. `null` leaves the day out. */
export type DayOverrides = Record<number, Partial<WeatherDayResponse> | null>;

/** The response that a server would have given at `updatedAt`. */
export function buildWeather(
  overrides: DayOverrides = {},
  updatedAt = moment().subtract(18, 'minutes'),
): WeatherResponse {
  const offsets = Array.from({ length: 12 }, (_, index) => index - 5);
  return {
    updatedAt: updatedAt.toISOString(),
    timezone: 'Europe/Lisbon',
    days: offsets
      .filter((offset) => overrides[offset] !== null)
      .map((offset) =>
        buildWeatherDay({
          date: updatedAt.clone().add(offset, 'days').format('YYYY-MM-DD'),
          source: offset < 0 ? 'observed' : 'forecast',
          ...overrides[offset],
        }),
      ),
  };
}
