import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { useLocalize } from '@/i18n/useLanguage';
import type { RegionResponse } from '@/store/api/generated/publicApi';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

import type { LocationSetup } from './useLocationSetup';

interface NearestRegionDialogProps {
  setup: LocationSetup;
  regions: RegionResponse[] | undefined;
}

export function NearestRegionDialog({
  setup,
  regions,
}: NearestRegionDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { formatNumber } = useFormat();
  if (!setup.unconfirmedCandidate) return null;

  const { location, distanceKm } = setup.unconfirmedCandidate;
  const name = regions?.find(({ id }) => id === location.regionId)?.name;
  const region = name ? localize(name) : location.regionId;
  return (
    <Dialog
      isVisible
      art="tractor"
      title={t('location.nearest.title')}
      message={t('location.nearest.message', { region, distance: formatNumber(distanceKm, 0) })}
      onClose={setup.dismissCandidate}
    >
      <Button
        label={t('location.nearest.confirm', { region })}
        onPress={() => setup.saveLocation(location)}
      />
      <Button
        label={t('location.nearest.other')}
        variant="outline"
        onPress={setup.dismissCandidate}
      />
    </Dialog>
  );
}
