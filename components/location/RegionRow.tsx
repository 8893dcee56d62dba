import type { ReactElement } from 'react';

import { useLocalize } from '@/i18n/useLanguage';
import type { RegionResponse } from '@/store/api/generated/publicApi';
import { useAppSelector } from '@/store/hooks';
import { selectLocation, type SavedLocation } from '@/store/location/locationSlice';

import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface RegionRowProps {
  region: RegionResponse;
  onChoose: (location: SavedLocation) => void;
}

export function RegionRow({ region, onChoose }: RegionRowProps): ReactElement {
  const localize = useLocalize();
  const { id: regionId, name, lat, lon, weatherCellId } = region;
  const isCurrent = useAppSelector(selectLocation)?.regionId === regionId;
  return (
    <ListRow
      title={localize(name)}
      leading={<IconTile icon={isCurrent ? 'map' : 'map-outline'} hue="green" />}
      trailing={isCurrent ? <Icon name="checkmark-circle" size={24} color="primary" /> : undefined}
      onPress={() =>
        onChoose({ lat, lon, regionId, weatherCellId, placeName: null, isManual: true })
      }
    />
  );
}
