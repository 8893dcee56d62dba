import type { ReactElement } from 'react';

import { findRowCaution } from '@/domain/weatherCautions';
import type { FertilisationType } from '@/store/api/generated/publicApi';

import { Notice } from '../common/Notice';

import { CAUTION_STYLES } from './cautionStyles';
import { useForecast } from './useForecast';
import { useWeatherText } from './useWeatherText';

/** Today's or tomorrow's reason to postpone a recommendation row that is due. */
export function RowCaution({ fertType }: { fertType: FertilisationType }): ReactElement | null {
  const { formatDatedAdvice } = useWeatherText();
  const caution = findRowCaution(useForecast()?.currentData?.cautions ?? [], fertType);
  if (!caution) return null;
  return (
    <Notice
      tone="warning"
      icon={CAUTION_STYLES[caution.kind].icon}
      message={formatDatedAdvice(caution)}
    />
  );
}
