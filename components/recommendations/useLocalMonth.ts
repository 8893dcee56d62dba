import moment from 'moment';

import type { LocalMonth } from '@/domain/seasons';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';

export function useLocalMonth(): LocalMonth {
  const lat = useAppSelector(selectLocation)?.lat ?? 0;
  return { month: moment().month() + 1, lat };
}
