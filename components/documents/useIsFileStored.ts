import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '@/services/ServicesContext';

/** Every change to the file cache is followed by an action, so the store signals when to look. */
export function useIsFileStored(url: string): boolean {
  const { fileCache } = useServices();
  return useSyncExternalStore(useStore().subscribe, () => fileCache.getLocalUri(url) !== null);
}
