import { useEffect } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Names the screen in the browser's tab, history and bookmarks. */
export function usePageTitle(title: string): void {
  const navigation = useAppNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
