import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

export function useIsRepresentative(): boolean {
  return useAppSelector((state) => selectUser(state)?.role === 'rep');
}
