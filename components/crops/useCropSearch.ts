import { useMemo } from 'react';

import { createTextSearch } from '@/domain/textSearch';
import { useLocalize } from '@/i18n/useLanguage';
import type { CropResponse } from '@/store/api/generated/publicApi';

import { useSortedCrops } from './useSortedCrops';

/** The crops whose name in the user's language matches `query`. */
export function useCropSearch(query: string): CropResponse[] {
  const localize = useLocalize();
  const crops = useSortedCrops();
  const searchCrops = useMemo(
    () => createTextSearch(crops, ({ name }) => localize(name)),
    [crops, localize],
  );
  return useMemo(() => searchCrops(query), [searchCrops, query]);
}
