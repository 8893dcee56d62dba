import { publicApi } from '../api/generated/publicApi';
import type { AppThunk } from '../types';

import { documentOpened } from './offlineSlice';

/** Stores `url` and returns its local URI. A catalogue document is kept up to date from then on. */
export function downloadDocument(url: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, { fileCache }) => {
    const localUri = await fileCache.download(url);
    const documents = publicApi.endpoints.listDocuments.select()(getState()).data;
    const document = documents?.find(({ fileUrl }) => fileUrl === url);
    if (document) dispatch(documentOpened(document.id));
    return localUri;
  };
}
