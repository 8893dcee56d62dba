import { useAppNavigation } from './useAppNavigation';

/** Returns to the previous screen, or to Home when a link opened this one directly. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Main'));
}
