import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { accountApi } from './api/generated/accountApi';
import { publicApi } from './api/generated/publicApi';
import { cacheStatusSlice } from './cache/cacheStatusSlice';
import { entityTagsSlice } from './cache/entityTagsSlice';
import { favouritesSlice } from './favourites/favouritesSlice';
import { fieldsSlice } from './fields/fieldsSlice';
import { locationSlice } from './location/locationSlice';
import { networkSlice } from './network/networkSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { sessionSlice } from './session/sessionSlice';

const reducers = {
  accountApi: accountApi.reducer,
  publicApi: publicApi.reducer,
  cacheStatus: cacheStatusSlice.reducer,
  entityTags: entityTagsSlice.reducer,
  favourites: favouritesSlice.reducer,
  fields: fieldsSlice.reducer,
  location: locationSlice.reducer,
  network: networkSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    favourites: persistSlice(favouritesSlice, storage),
    fields: persistSlice(fieldsSlice, storage),
    location: persistSlice(locationSlice, storage),
    preferences: persistSlice(preferencesSlice, storage),
    session: persistSlice(sessionSlice, storage, { blacklist: ['token'] }),
  });
}
