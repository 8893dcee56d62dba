import { useTranslation } from 'react-i18next';

import { EMPTY_FILTER, filterDisorders, isFilterEmpty } from '@/domain/identifier';
import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  useListCropsQuery,
  useListDisordersQuery,
  type DisorderResponse,
} from '@/store/api/generated/publicApi';
import { useAppSelector } from '@/store/hooks';
import { selectDisorderFilter } from '@/store/identifier/identifierSlice';

import { useDisorderName } from './useDisorderName';

const MAX_SHORTLIST_LENGTH = 8;

interface Question {
  /** The disorders that the user is looking at. */
  suspects?: DisorderResponse[];
  photoUri?: string;
}

/** Returns the function that opens a draft with the crop, the chosen filter and the shortlist. */
export function useAskRepresentative(cropId: string): (question?: Question) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const localize = useLocalize();
  const getDisorderName = useDisorderName();
  const crop = useListCropsQuery().currentData?.find(({ id }) => id === cropId);
  const { currentData: disorders = [] } = useListDisordersQuery({ cropId });
  const storedFilter = useAppSelector((state) => selectDisorderFilter(state, cropId));

  return ({ suspects = [], photoUri } = {}) => {
    // A filter that matches none of `suspects` belongs to another search.
    const isFilterRelevant =
      suspects.length === 0 || filterDisorders(suspects, storedFilter).matches.length > 0;
    const filter = isFilterRelevant ? storedFilter : EMPTY_FILTER;
    const shortlist = (isFilterEmpty(filter) ? [] : filterDisorders(disorders, filter).matches)
      .filter(({ id }) => !suspects.some((suspect) => suspect.id === id))
      .slice(0, MAX_SHORTLIST_LENGTH);

    const fields = [
      ['crop', crop ? [localize(crop.name)] : []],
      ['organ', filter.organ ? [t(`disorders.signs.${filter.organ}`)] : []],
      ['symptoms', filter.symptoms.map((symptom) => t(`disorders.signs.${symptom}`))],
      ['suspected', suspects.map(getDisorderName)],
      [suspects.length > 0 ? 'otherCauses' : 'shortlist', shortlist.map(getDisorderName)],
    ] as const;
    const lines = fields
      .filter(([, values]) => values.length > 0)
      .map(([key, values]) => t(`disorders.draft.${key}`, { value: values.join(', ') }));

    navigation.navigate('Conversation', {
      draftText: [t('disorders.draft.intro'), ...lines].join('\n'),
      draftPhotoUri: photoUri,
    });
  };
}
