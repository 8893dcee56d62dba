import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig, type Storage } from 'redux-persist';

/**
 * Stores a slice under its own key. A change to a released slice's shape needs a higher `version`
 * and a `migrate` function in `options`.
 */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  storage: Storage,
  options: Pick<PersistConfig<State>, 'blacklist' | 'version' | 'migrate' | 'transforms'> = {},
): Reducer<State> {
  // With the default timeout, a slow read is treated as empty and then overwritten.
  const config = { key: slice.name, storage, version: 1, timeout: 0, ...options };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
