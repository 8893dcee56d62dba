import { useListAlertPagesInfiniteQuery } from '@/store/alerts/alertsApi';
import { useAppSelector } from '@/store/hooks';
import { selectActiveUser } from '@/store/session/sessionSlice';

/** Keeps the badge current without push: on the web, without permission, and over the limit. */
const POLLING_INTERVAL_MS = 60_000;

export function useAlertsPolling(): void {
  const isSignedIn = useAppSelector(selectActiveUser) !== null;
  useListAlertPagesInfiniteQuery(undefined, {
    skip: !isSignedIn,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
}
