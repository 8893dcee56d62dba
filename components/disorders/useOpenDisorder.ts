import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DisorderResponse } from '@/store/api/generated/publicApi';

export function useOpenDisorder(): (disorder: DisorderResponse) => void {
  const navigation = useAppNavigation();
  return ({ cropId, id }) => navigation.push('DisorderDetail', { cropId, disorderId: id });
}
