import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Timers do not run in the background, so a return to the foreground also notifies. */
function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current time, to the minute. */
export function useNowMs(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteStartMs);
}
