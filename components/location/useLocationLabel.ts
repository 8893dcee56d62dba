import { useTranslation } from 'react-i18next';

import { useCurrentRegion } from './useCurrentRegion';

/** Such as "Beja · Alentejo", or what is missing. */
export function useLocationLabel(): string {
  const { t } = useTranslation();
  const { location, regionName, isRegionMissing } = useCurrentRegion();
  if (!location) return t('location.notSet');
  const parts = [location.placeName, isRegionMissing ? t('location.noRegion') : regionName];
  return [...new Set(parts)].filter(Boolean).join(' · ');
}
