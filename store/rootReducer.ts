import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';

import { alertsSlice } from './alerts/alertsSlice';
import { accountApi } from './api/generated/accountApi';
import { publicApi } from './api/generated/publicApi';
import { cacheStatusSlice } from './cache/cacheStatusSlice';
import { entityTagsSlice } from './cache/entityTagsSlice';
import { chatSlice } from './chat/chatSlice';
import { threadsTransform } from './chat/threadsTransform';
import { favouritesSlice } from './favourites/favouritesSlice';
import { fieldsSlice } from './fields/fieldsSlice';
import { identifierSlice } from './identifier/identifierSlice';
import { locationSlice } from './location/locationSlice';
import { networkSlice } from './network/networkSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { offlineSlice } from './offline/offlineSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { emailDraftSlice } from './session/emailDraftSlice';
import { sessionSlice } from './session/sessionSlice';
import { visitDraftSlice } from './visits/visitDraftSlice';

const reducers = {
  accountApi: accountApi.reducer,
  publicApi: publicApi.reducer,
  alerts: alertsSlice.reducer,
  cacheStatus: cacheStatusSlice.reducer,
  chat: chatSlice.reducer,
  emailDraft: emailDraftSlice.reducer,
  entityTags: entityTagsSlice.reducer,
  favourites: favouritesSlice.reducer,
  fields: fieldsSlice.reducer,
  identifier: identifierSlice.reducer,
  location: locationSlice.reducer,
  network: networkSlice.reducer,
  notifications: notificationsSlice.reducer,
  outbox: outboxSlice.reducer,
  offline: offlineSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  visitDraft: visitDraftSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export function createRootReducer(storage: Storage): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    alerts: persistSlice(alertsSlice, storage),
    chat: persistSlice(chatSlice, storage, {
      blacklist: ['isSocketConnected'],
      transforms: [threadsTransform],
    }),
    favourites: persistSlice(favouritesSlice, storage),
    fields: persistSlice(fieldsSlice, storage),
    identifier: persistSlice(identifierSlice, storage, { blacklist: ['filter'] }),
    location: persistSlice(locationSlice, storage),
    notifications: persistSlice(notificationsSlice, storage, { blacklist: ['permission'] }),
    outbox: persistSlice(outboxSlice, storage, { blacklist: ['activeUpload'] }),
    offline: persistSlice(offlineSlice, storage, { blacklist: ['progress'] }),
    preferences: persistSlice(preferencesSlice, storage),
    session: persistSlice(sessionSlice, storage, { blacklist: ['token'] }),
    visitDraft: persistSlice(visitDraftSlice, storage),
  });
}
