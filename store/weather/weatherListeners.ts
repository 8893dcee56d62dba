import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, connectionRestored, refreshRequested } from '../actions';
import { publicApi } from '../api/generated/publicApi';
import { selectLocation } from '../location/locationSlice';
import type { StartListening } from '../types';

export const WEATHER_CACHE_SECONDS = 60 * 60;

/** RTK Query's own refetch on focus and on reconnect ignores the age of the cached response. */
export function addWeatherListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appForegrounded, connectionRestored, refreshRequested),
    effect: (_action, { dispatch, getState }) => {
      const cell = selectLocation(getState())?.weatherCellId;
      if (!cell) return;
      const { getWeather } = publicApi.endpoints;
      const { isError } = getWeather.select({ cell })(getState());
      const forceRefetch = isError || WEATHER_CACHE_SECONDS;
      void dispatch(getWeather.initiate({ cell }, { subscribe: false, forceRefetch }));
    },
  });
}
