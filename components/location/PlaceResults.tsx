import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalize } from '@/i18n/useLanguage';
import type { PlaceResponse, RegionResponse } from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';
import type { LocationCandidate } from '@/store/location/locationThunks';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface PlaceResultsProps {
  placesQuery: Query<PlaceResponse[]>;
  regions: RegionResponse[] | undefined;
  onChoose: (candidate: LocationCandidate) => void;
}

function toCandidate({ name, matchType, distanceKm, ...fields }: PlaceResponse): LocationCandidate {
  return { location: { ...fields, placeName: name, isManual: true }, matchType, distanceKm };
}

export function PlaceResults({
  placesQuery,
  regions,
  onChoose,
}: PlaceResultsProps): ReactElement | null {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { currentData: places, isFetching, refetch } = placesQuery;

  function getRegionLabel({ regionId, matchType }: PlaceResponse): string {
    if (matchType === 'nearest') return t('location.outside');
    return localize(regions?.find(({ id }) => id === regionId)?.name);
  }

  if (!places) {
    return isFetching ? (
      <Text role="status" color="secondary" className="py-3">
        {t('location.searching')}
      </Text>
    ) : (
      <Notice
        tone="warning"
        message={t('location.searchFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (places.length === 0) return null;

  return (
    <Section title={t('location.towns')}>
      {places.map((place) => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lon}`}
          title={place.name}
          subtitle={getRegionLabel(place)}
          leading={<IconTile icon="location-outline" hue="blue" />}
          onPress={() => onChoose(toCandidate(place))}
        />
      ))}
      <Text variant="small" weight="medium" color="secondary" className="py-2">
        {t('location.credit')}
      </Text>
    </Section>
  );
}
