import { useTranslation } from 'react-i18next';

import { getAffectedOperation, type Caution } from '@/domain/weatherCautions';
import { getCompassPoint, getSkyCondition } from '@/domain/weatherDays';
import { useFormat } from '@/i18n/useFormat';
import type { WeatherDayResponse } from '@/store/api/generated/publicApi';

interface WeatherText {
  formatTemperature(valueC: number): string;
  formatPrecipitation(day: WeatherDayResponse): string;
  formatWindSpeed(day: WeatherDayResponse): string;
  /** "from SW" */
  formatWindOrigin(day: WeatherDayResponse): string;
  formatLastUpdated(updatedAt: string): string;
  /** Every measure of `day` in words, for a screen reader. */
  describeDay(day: WeatherDayResponse | undefined): string;
  /** "Heavy rain on Thursday: 24 mm" */
  formatHeadline(caution: Caution): string;
  /** One day's cautions: "Avoid spraying: daytime wind of 5.4 m/s; 3 mm of rain" */
  formatAdvice(cautions: Caution[]): string;
  /** "Avoid spraying today: daytime wind of 5.4 m/s" */
  formatDatedAdvice(caution: Caution): string;
}

export function useWeatherText(): WeatherText {
  const { t } = useTranslation();
  const { formatNumber, formatDate, formatTimestamp } = useFormat();

  function formatWhen({ date, offset }: Caution): string {
    if (offset === 0) return t('weather.when.today');
    if (offset === 1) return t('weather.when.tomorrow');
    return t('weather.when.weekday', { weekday: formatDate(date, 'dddd') });
  }

  function getAdviceParts(cautions: Caution[]): { advice: string; reason: string } {
    const reasons = cautions.map(({ kind, value }) =>
      t(`weather.cautions.${kind}.reason`, { value: formatNumber(value) }),
    );
    return {
      advice: t(`weather.avoid.${getAffectedOperation(cautions)}`),
      reason: reasons.join(t('weather.reasonSeparator')),
    };
  }

  return {
    formatTemperature: (valueC) => `${formatNumber(valueC, 0)}°`,
    formatPrecipitation: (day) => `${formatNumber(day.precipMm)}\u00a0mm`,
    formatWindSpeed: (day) => `${formatNumber(day.windMs)}\u00a0m/s`,
    formatWindOrigin: (day) => t(`weather.windFrom.${getCompassPoint(day.windDirDeg)}.short`),
    formatLastUpdated: (updatedAt) =>
      t('weather.lastUpdated', { time: formatTimestamp(updatedAt) }),
    describeDay: (day) =>
      day
        ? t('weather.daySummary', {
            sky: t(`weather.sky.${getSkyCondition(day)}`),
            max: formatNumber(day.tMax, 0),
            min: formatNumber(day.tMin, 0),
            precipitation: formatNumber(day.precipMm),
            wind: formatNumber(day.windMs),
            origin: t(`weather.windFrom.${getCompassPoint(day.windDirDeg)}.long`),
          })
        : t('weather.missingDay'),
    formatHeadline: (caution) =>
      t(`weather.cautions.${caution.kind}.headline`, {
        when: formatWhen(caution),
        value: formatNumber(caution.value),
      }),
    formatAdvice: (cautions) => t('weather.advice', getAdviceParts(cautions)),
    formatDatedAdvice: (caution) =>
      t('weather.datedAdvice', { ...getAdviceParts([caution]), when: formatWhen(caution) }),
  };
}
