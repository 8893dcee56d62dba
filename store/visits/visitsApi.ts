import { accountApi, type VisitResponse } from '../api/generated/accountApi';
import type { AppDispatch } from '../types';

interface MutationLifecycle {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: VisitResponse }>;
}

/**
 * Shows the saved visit at once, then refetches the list: also after a failure, since the other
 * party may have changed the visit. Invalidating a tag would discard the offline copy.
 */
async function updateCachedVisits(
  _args: unknown,
  { dispatch, queryFulfilled }: MutationLifecycle,
): Promise<void> {
  const { endpoints, util } = accountApi;
  const savedVisit = (await queryFulfilled.catch(() => null))?.data;
  if (savedVisit) {
    dispatch(
      util.updateQueryData('listVisitRequests', undefined, (visits) => [
        savedVisit,
        ...visits.filter(({ id }) => id !== savedVisit.id),
      ]),
    );
  }
  // A request that is already running may have been answered before the change.
  await dispatch(util.getRunningQueryThunk('listVisitRequests', undefined));
  void dispatch(
    endpoints.listVisitRequests.initiate(undefined, { forceRefetch: true, subscribe: false }),
  );
}

export const {
  useListVisitRequestsQuery,
  useCreateVisitRequestMutation,
  useUpdateVisitRequestMutation,
} = accountApi.enhanceEndpoints({
  endpoints: {
    createVisitRequest: { onQueryStarted: updateCachedVisits },
    updateVisitRequest: { onQueryStarted: updateCachedVisits },
  },
});
