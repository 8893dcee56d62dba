import { useMemo } from 'react';

import { sortByText } from '@/domain/textSearch';
import { useLocalize } from '@/i18n/useLanguage';
import { useListCropsQuery, type CropResponse } from '@/store/api/generated/publicApi';

/** The crops by name in the user's language, and an empty list until they have loaded. */
export function useSortedCrops(): CropResponse[] {
  const localize = useLocalize();
  const { currentData: crops } = useListCropsQuery();
  return useMemo(() => sortByText(crops ?? [], (crop) => localize(crop.name)), [crops, localize]);
}
