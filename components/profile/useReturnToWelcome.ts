import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Discards every open screen, so that none of them shows the previous account. */
export function useReturnToWelcome(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.reset({ index: 0, routes: [{ name: 'Main' }] });
}
