import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createTextSearch, sortByText } from '@/domain/textSearch';
import { useLocalize } from '@/i18n/useLanguage';
import { useSearchPlacesQuery, type RegionResponse } from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';
import { sizes } from '@/theme';

import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SearchField, useSearchQuery } from '../common/SearchField';
import { SectionHeader } from '../common/Section';
import { useBottomPadding } from '../common/useBottomPadding';
import { usePullToRefresh } from '../common/usePullToRefresh';

import { DeviceLocationCard } from './DeviceLocationCard';
import { NoRegions } from './NoRegions';
import { PlaceResults } from './PlaceResults';
import { RegionRow } from './RegionRow';
import type { LocationSetup } from './useLocationSetup';

const SEARCH_DELAY_MS = 250;

interface RegionPickerProps {
  setup: LocationSetup;
  regionsQuery: Query<RegionResponse[]>;
  onBack: () => void;
  /** Offered only when there is no region to pick. */
  onSkip?: () => void;
}

export function RegionPicker({
  setup,
  regionsQuery,
  onBack,
  onSkip,
}: RegionPickerProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const paddingBottom = useBottomPadding();
  const pullToRefresh = usePullToRefresh(regionsQuery.refetch);
  const search = useSearchQuery(SEARCH_DELAY_MS);
  const query = search.query.trim();
  const placesQuery = useSearchPlacesQuery(query ? { query } : skipToken);
  const regions = regionsQuery.currentData;

  const findRegions = useMemo(() => {
    const sortedRegions = sortByText(regions ?? [], ({ name }) => localize(name));
    return createTextSearch(sortedRegions, ({ name }) => Object.values(name).join(' '));
  }, [regions, localize]);

  // Matching regions come before towns. A search that finds nothing falls back to the whole list.
  const matchingRegions = findRegions(query);
  const hasRegionMatch = matchingRegions.length > 0;
  const isUnknownPlace = !hasRegionMatch && placesQuery.currentData?.length === 0;
  const hasNoResults = isUnknownPlace || (!hasRegionMatch && placesQuery.isError);
  const listedRegions = hasNoResults ? findRegions('') : matchingRegions;
  const placeResults = query !== '' && (
    <PlaceResults placesQuery={placesQuery} regions={regions} onChoose={setup.chooseCandidate} />
  );

  return (
    <Screen>
      <ScreenHeader title={t('location.pickerTitle')} onBack={onBack} />
      <View className="px-gutter py-2">
        <SearchField label={t('location.search')} search={search} />
      </View>
      <FlashList
        {...pullToRefresh}
        data={listedRegions}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
        ListHeaderComponent={
          <>
            {query === '' && <DeviceLocationCard setup={setup} />}
            {isUnknownPlace && (
              <Notice tone="warning" message={t('location.unknownPlace', { query })} />
            )}
            {!hasRegionMatch && placeResults}
            {listedRegions.length > 0 && <SectionHeader title={t('location.regions')} />}
          </>
        }
        ListFooterComponent={
          <>
            {hasRegionMatch && placeResults}
            {query === '' && !hasRegionMatch && <NoRegions query={regionsQuery} onSkip={onSkip} />}
          </>
        }
        renderItem={({ item }) => <RegionRow region={item} onChoose={setup.saveLocation} />}
      />
    </Screen>
  );
}
