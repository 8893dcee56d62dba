import { planOfflineFiles, type OfflineFilePlan } from '@/domain/offlineFiles';

import { publicApi } from '../api/generated/publicApi';
import { selectFavouriteCropIds, selectFavouriteProductIds } from '../favourites/selectors';
import { selectLocation } from '../location/locationSlice';
import { selectIsOnline, selectIsUnmetered } from '../network/networkSlice';
import type { AppThunk, RootState } from '../types';

import { forEachConcurrently } from './forEachConcurrently';
import { catalogueRefreshed, syncFinished, syncProgressed, type SyncOutcome } from './offlineSlice';
import { refreshCatalogue } from './refreshCatalogue';

function selectAllowedUrls(state: RootState, plan: OfflineFilePlan): string[] {
  const { filePolicy } = state.offline;
  if (filePolicy === 'cleared') return [];
  const allowsFullImages = selectIsUnmetered(state) || filePolicy === 'requested';
  return allowsFullImages ? [...plan.essentialUrls, ...plan.fullImageUrls] : plan.essentialUrls;
}

function selectHasCurrentRegion(state: RootState): boolean {
  const regionId = selectLocation(state)?.regionId;
  return (
    !regionId ||
    publicApi.endpoints.listRecommendations.select({ regionId })(state).data !== undefined
  );
}

/** A file that fails is skipped, and the next sync tries it again. */
function downloadFiles(plan: OfflineFilePlan, signal: AbortSignal): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { fileCache }) => {
    const isMissing = (url: string): boolean => fileCache.getLocalUri(url) === null;
    const missingUrls = selectAllowedUrls(getState(), plan).filter(isMissing);
    let completedCount = 0;

    await forEachConcurrently(missingUrls, async (url) => {
      if (signal.aborted || !selectIsOnline(getState())) return;
      await Promise.allSettled([fileCache.download(url)]);
      completedCount += 1;
      if (!signal.aborted)
        dispatch(syncProgressed({ completedCount, totalCount: missingUrls.length }));
    });

    if (missingUrls.some(isMissing)) return 'interrupted';
    if (plan.essentialUrls.some(isMissing)) return 'withoutFiles';
    return plan.fullImageUrls.some(isMissing) ? 'withoutFullImages' : 'complete';
  };
}

/** Brings the catalogue and its files on the phone up to date. Stored files are not fetched again. */
export function syncCatalogue({
  shouldRevalidate,
  signal,
}: {
  shouldRevalidate: boolean;
  signal: AbortSignal;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileCache }) => {
    dispatch(syncProgressed({ completedCount: 0, totalCount: 0 }));
    // Without the server, the phone still holds what the previous sync left.
    let outcome = getState().offline.outcome ?? 'interrupted';
    try {
      const catalogue = await dispatch(refreshCatalogue(shouldRevalidate, signal));
      if (signal.aborted) return;
      if (shouldRevalidate) dispatch(catalogueRefreshed(Date.now()));

      const plan = planOfflineFiles(catalogue, {
        favouriteCropIds: selectFavouriteCropIds(getState()),
        favouriteProductIds: selectFavouriteProductIds(getState()),
        openedDocumentIds: getState().offline.openedDocumentIds,
      });
      await fileCache.removeAllExcept(plan.publishedUrls);
      outcome = await dispatch(downloadFiles(plan, signal));
    } catch {
      if (!selectHasCurrentRegion(getState())) outcome = 'interrupted';
    }
    if (!signal.aborted) dispatch(syncFinished(outcome));
  };
}
