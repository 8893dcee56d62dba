import type { OfflineCatalogue } from '@/domain/offlineFiles';

import { publicApi, type DisorderResponse } from '../api/generated/publicApi';
import { selectLocation } from '../location/locationSlice';
import type { AppThunk, RootState } from '../types';

import { forEachConcurrently } from './forEachConcurrently';

const { endpoints, util } = publicApi;

/** The current region, and those visited earlier so that their rates never go stale. */
function selectRegionIds(state: RootState): string[] {
  const cachedArguments = util.selectCachedArgsForQuery(state, 'listRecommendations');
  const regionIds = [selectLocation(state)?.regionId, ...cachedArguments.map((it) => it.regionId)];
  return [...new Set(regionIds.flatMap((regionId) => regionId ?? []))];
}

/** Includes withdrawn crops, whose cached disorders the next response empties. */
function selectCropIdsWithDisorders(state: RootState): string[] {
  return util
    .selectCachedArgsForQuery(state, 'listDisorders')
    .filter((args) => endpoints.listDisorders.select(args)(state).data?.length)
    .flatMap(({ cropId }) => cropId ?? []);
}

/**
 * Fetches every missing list, and cached ones if `shouldRevalidate`. Rejects if a request fails.
 * The result is incomplete once `signal` has aborted.
 */
export function refreshCatalogue(
  shouldRevalidate: boolean,
  signal: AbortSignal,
): AppThunk<Promise<OfflineCatalogue>> {
  return async (dispatch, getState) => {
    const options = { subscribe: false, forceRefetch: shouldRevalidate };
    const [crops, products, documents, libraryItems] = await Promise.all([
      dispatch(endpoints.listCrops.initiate(undefined, options)).unwrap(),
      dispatch(endpoints.listProducts.initiate(undefined, options)).unwrap(),
      dispatch(endpoints.listDocuments.initiate(undefined, options)).unwrap(),
      dispatch(endpoints.listLibraryItems.initiate(undefined, options)).unwrap(),
      dispatch(endpoints.listRegions.initiate(undefined, options)).unwrap(),
      dispatch(endpoints.listNutrients.initiate(undefined, options)).unwrap(),
      dispatch(endpoints.listAnalysisTypes.initiate(undefined, options)).unwrap(),
      ...selectRegionIds(getState()).map((regionId) =>
        dispatch(endpoints.listRecommendations.initiate({ regionId }, options)).unwrap(),
      ),
    ]);

    const cropIds = new Set([
      ...crops.map(({ id }) => id),
      ...selectCropIdsWithDisorders(getState()),
    ]);
    const disorders: DisorderResponse[] = [];
    await forEachConcurrently([...cropIds], async (cropId) => {
      if (signal.aborted) return;
      const request = dispatch(endpoints.listDisorders.initiate({ cropId }, options));
      disorders.push(...(await request.unwrap()));
    });
    return { crops, products, disorders, documents, libraryItems };
  };
}
