import { useCallback } from 'react';

import { useLocalize } from '@/i18n/useLanguage';
import type { ConversationResponse } from '@/store/api/generated/accountApi';
import { useListCropsQuery, type CropResponse } from '@/store/api/generated/publicApi';

export interface GrowerDescription {
  /** Such as "Alentejo · Olive, Grapevine". */
  details: string;
  firstCrop: CropResponse | undefined;
}

type DescribeGrower = (
  record: Pick<ConversationResponse, 'grower' | 'regionName'>,
) => GrowerDescription;

/** Returns the function that describes the grower of a conversation or a visit request. */
export function useGrowerDescription(): DescribeGrower {
  const localize = useLocalize();
  const { currentData: allCrops } = useListCropsQuery();
  return useCallback(
    ({ grower, regionName }) => {
      const crops = allCrops?.filter(({ id }) => grower.cropIds.includes(id)) ?? [];
      const cropNames = crops.map(({ name }) => localize(name)).join(', ');
      return {
        details: [localize(regionName), cropNames].filter(Boolean).join(' · '),
        firstCrop: crops[0],
      };
    },
    [allCrops, localize],
  );
}
