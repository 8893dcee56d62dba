import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSkyCondition } from '@/domain/weatherDays';

import { Art } from '../common/Art';
import { Text } from '../common/Text';
import { useCurrentRegion } from '../location/useCurrentRegion';

import type { Forecast } from './useForecast';
import { useWeatherText } from './useWeatherText';

export function TodaySummary({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const text = useWeatherText();
  const { location, regionName } = useCurrentRegion();
  const { today, updatedAt } = forecast;
  const place = location?.placeName ?? regionName;

  return (
    <View accessible className="flex-row items-center gap-4">
      <Art name={today ? getSkyCondition(today) : 'temperature'} size={80} />
      <View className="flex-1">
        {today ? (
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="figure">{text.formatTemperature(today.tMax)}</Text>
            <Text variant="subtitle" weight="medium" color="secondary">
              / {text.formatTemperature(today.tMin)}
            </Text>
          </View>
        ) : (
          <Text variant="heading">{t('weather.missingToday')}</Text>
        )}
        <Text weight="bold">{place ? t('weather.todayIn', { place }) : t('common.today')}</Text>
        <Text variant="caption" color="secondary">
          {text.formatLastUpdated(updatedAt)}
        </Text>
      </View>
    </View>
  );
}
