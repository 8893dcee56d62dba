import { skipToken } from '@reduxjs/toolkit/query';

import type { VisitResponse } from '@/store/api/generated/accountApi';
import type { Query } from '@/store/api/queries';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';
import { useListVisitRequestsQuery } from '@/store/visits/visitsApi';

export interface VisitsQuery extends Query<VisitResponse[]> {
  openCount: number;
}

/** The requests that the user made or, for a representative, received. Empty for a guest. */
export function useVisits(): VisitsQuery {
  const isSignedIn = useAppSelector(selectUser) !== null;
  const { currentData, error, isFetching, refetch } = useListVisitRequestsQuery(
    isSignedIn ? undefined : skipToken,
  );
  return {
    currentData: isSignedIn ? currentData : [],
    error,
    isFetching,
    refetch: () => isSignedIn && refetch(),
    openCount: currentData?.filter(({ status }) => status === 'open').length ?? 0,
  };
}
