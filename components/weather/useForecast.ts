import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { isForecastStale, listCautions, type Caution } from '@/domain/weatherCautions';
import { listCalendarDays, type CalendarDay } from '@/domain/weatherDays';
import { useGetWeatherQuery, type WeatherDayResponse } from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';
import { WEATHER_CACHE_SECONDS } from '@/store/weather/weatherListeners';

import { useNowMs } from './useNowMs';

export interface Forecast {
  updatedAt: string;
  isStale: boolean;
  days: CalendarDay[];
  today: WeatherDayResponse | undefined;
  cautions: Caution[];
}

/** The saved location's weather as of the current minute, or null without a location. */
export function useForecast(): Query<Forecast> | null {
  const cell = useAppSelector(selectLocation)?.weatherCellId;
  const nowMs = useNowMs();
  const {
    currentData: weather,
    error,
    isFetching,
    refetch,
  } = useGetWeatherQuery(cell ? { cell } : skipToken, {
    refetchOnMountOrArgChange: WEATHER_CACHE_SECONDS,
    pollingInterval: WEATHER_CACHE_SECONDS * 1000,
    skipPollingIfUnfocused: true,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });

  const currentData = useMemo(() => {
    if (!weather) return undefined;
    const days = listCalendarDays(weather, nowMs);
    return {
      updatedAt: weather.updatedAt,
      isStale: isForecastStale(weather, nowMs),
      days,
      today: days.find(({ offset }) => offset === 0)?.values,
      cautions: listCautions(weather, nowMs),
    };
  }, [weather, nowMs]);

  return cell ? { currentData, error, isFetching, refetch } : null;
}
