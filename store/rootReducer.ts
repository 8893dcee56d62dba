import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';


import { accountApi } from './api/generated/accountApi';
import { publicApi } from './api/generated/publicApi';
import { cacheStatusSlice } from './cache/cacheStatusSlice';
import { entityTagsSlice } from './cache/entityTagsSlice';
import { chatSlice } from './chat/chatSlice';
import { threadsTransform } from './chat/threadsTransform';
import { favouritesSlice } from './favourites/favouritesSlice';
import { fieldsSlice } from './fields/fieldsSlice';
import { locationSlice } from './location/locationSlice';
import { networkSlice } from './network/networkSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { sessionSlice } from './session/sessionSlice';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const reducers = {
  accountApi: accountApi.reducer,
  publicApi: publicApi.reducer,
  cacheStatus: cacheStatusSlice.reducer,
  chat: chatSlice.reducer,
  entityTags: entityTagsSlice.reducer,
  favourites: favouritesSlice.reducer,
  fields: fieldsSlice.reducer,
  location: locationSlice.reducer,
  network: networkSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    chat: persistSlice(chatSlice, storage, {
      blacklist: ['isSocketConnected'],
      transforms: [threadsTransform],
    }),
    favourites: persistSlice(favouritesSlice, storage),
    fields: persistSlice(fieldsSlice, storage),
    location: persistSlice(locationSlice, storage),
    outbox: persistSlice(outboxSlice, storage, { blacklist: ['activeUpload'] }),
    preferences: persistSlice(preferencesSlice, storage),
    session: persistSlice(sessionSlice, storage, { blacklist: ['token'] }),
  });
}
