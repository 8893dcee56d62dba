import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterDisorders, sortSymptomsByFrequency, type DisorderFilter } from '@/domain/identifier';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DisorderResponse } from '@/store/api/generated/publicApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { filterChanged, selectDisorderFilter } from '@/store/identifier/identifierSlice';
import { sizes } from '@/theme';

import { Button } from '../common/Button';
import { SectionHeader } from '../common/Section';
import { useBottomPadding } from '../common/useBottomPadding';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { AskRepresentativeButton } from '../representative/AskRepresentativeButton';

import { DisorderCard } from './DisorderCard';
import { FilterPanel } from './FilterPanel';
import { LeafAnalysisCard } from './LeafAnalysisCard';
import { NoMatchesState } from './NoMatchesState';
import { useAskRepresentative } from './useAskRepresentative';
import { useGridColumnCount } from './useGridColumnCount';

/** The padding that each DisorderCard has around it. */
const CELL_PADDING = 6;

interface DisorderFinderProps {
  cropId: string;
  disorders: DisorderResponse[];
  onRefresh: () => unknown;
}

/** The organ and symptom filter above the grid of matching disorders. */
export function DisorderFinder({
  cropId,
  disorders,
  onRefresh,
}: DisorderFinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const askRepresentative = useAskRepresentative(cropId);
  const filter = useAppSelector((state) => selectDisorderFilter(state, cropId));
  const result = useMemo(() => filterDisorders(disorders, filter), [disorders, filter]);
  const symptoms = useMemo(() => sortSymptomsByFrequency(disorders), [disorders]);
  const [firstMatch, secondMatch] = result.matches;

  const setFilter = (newFilter: DisorderFilter): void => void dispatch(filterChanged(newFilter));
  const openComparison = (otherDisorderId?: string): void =>
    navigation.navigate('Compare', { cropId, disorderId: firstMatch?.id, otherDisorderId });

  return (
    <FlashList
      data={result.matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DisorderCard disorder={item} />}
      numColumns={useGridColumnCount()}
      // By default the list scrolls to keep a card in place when the filter removes those above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter - CELL_PADDING,
        paddingBottom: useBottomPadding(),
      }}
      {...usePullToRefresh(onRefresh)}
      ListHeaderComponent={
        <View className="px-1.5">
          <FilterPanel symptoms={symptoms} filter={filter} result={result} onChange={setFilter} />
          {firstMatch ? (
            <View aria-live="polite" className="-mb-1.5">
              <SectionHeader
                title={t('disorders.results.count', { count: result.matches.length })}
                action={{
                  label: t('disorders.compare.title'),
                  onPress: () => openComparison(secondMatch?.id),
                }}
              />
            </View>
          ) : (
            <NoMatchesState disorders={disorders} filter={filter} onChange={setFilter} />
          )}
        </View>
      }
      ListFooterComponent={
        <View className="gap-2.5 px-1.5 pt-2.5">
          {firstMatch && (
            <Button
              label={t('disorders.results.comparePhoto')}
              icon="camera-outline"
              variant="outline"
              onPress={() => openComparison()}
            />
          )}
          <AskRepresentativeButton onPress={() => askRepresentative()} />
          <View className="pt-1.5">
            <LeafAnalysisCard />
          </View>
        </View>
      }
    />
  );
}
