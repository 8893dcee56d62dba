import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { Services } from '@/services';

import { accountApi } from './api/generated/accountApi';
import { publicApi } from './api/generated/publicApi';
import { sliceWriteStatusChanged } from './cache/cacheStatusSlice';
import { persistCache } from './cache/persistCache';
import { addListeners } from './listeners';
import { createRetryingStorage } from './retryingStorage';
import { createRootReducer } from './rootReducer';
import { restoreSession } from './session/restoreSession';
import type { AppDispatch, AppStore, RootState } from './types';

/** Creates the store and restores everything that is on the phone. It makes no request. */
export async function openStore(services: Services): Promise<AppStore> {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const sliceStorage = createRetryingStorage(services.storage, (hasFailed): void => {
    store.dispatch(sliceWriteStatusChanged({ hasFailed }));
  });
  const store: AppStore = configureStore({
    reducer: createRootReducer(sliceStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole catalogue on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(publicApi.middleware, accountApi.middleware),
  });

  // A store that cannot be read must not stop the app: it starts without that data.
  const [token] = await Promise.all([
    services.tokenStorage.load().catch(() => null),
    services.fileCache.open().catch(() => undefined),
    new Promise<void>((resolve) => persistStore(store, null, resolve)),
    persistCache(store, services.storage),
  ]);
  store.dispatch(restoreSession(token));
  addListeners(listeners.startListening);
  return store;
}
