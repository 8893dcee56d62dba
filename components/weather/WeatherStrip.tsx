import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findHeadlineCaution } from '@/domain/weatherCautions';
import { getSkyCondition } from '@/domain/weatherDays';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorCode } from '@/store/api/errors';

import { Text } from '../common/Text';

import { CAUTION_STYLES } from './cautionStyles';
import { StripCard, type StripFooter } from './StripCard';
import { StripMeasures } from './StripMeasures';
import { useForecast, type Forecast } from './useForecast';
import { useWeatherText } from './useWeatherText';

/** Today's weather on Home. It renders nothing without a location. */
export function WeatherStrip(): ReactElement | null {
  const { t } = useTranslation();
  const query = useForecast();
  if (!query) return null;

  const { currentData, error, isFetching } = query;
  if (currentData) return <LoadedStrip forecast={currentData} hasRefreshFailed={Boolean(error)} />;
  if (error === undefined || isFetching) return <StripPlaceholder />;

  const isOffline = getErrorCode(error) === 'network_error';
  const message = t(isOffline ? 'weather.unavailableOffline' : 'weather.unavailable');
  return (
    <StripCard
      art="overcast"
      label={message}
      footer={{ icon: 'refresh', text: t('common.retry') }}
      onPress={() => void query.refetch()}
    >
      <StripMessage message={message} />
    </StripCard>
  );
}

interface LoadedStripProps {
  forecast: Forecast;
  hasRefreshFailed: boolean;
}

function LoadedStrip({ forecast, hasRefreshFailed }: LoadedStripProps): ReactElement {
  const { t } = useTranslation();
  const text = useWeatherText();
  const navigation = useAppNavigation();
  const { today, cautions, isStale, updatedAt } = forecast;

  function getFooter(): StripFooter {
    const caution = findHeadlineCaution(cautions);
    if (caution) {
      return { icon: CAUTION_STYLES[caution.kind].icon, text: text.formatHeadline(caution) };
    }
    if (isStale || hasRefreshFailed || !today) {
      return { icon: 'time-outline', text: text.formatLastUpdated(updatedAt) };
    }
    return { icon: 'eye-outline', text: t('weather.noCaution') };
  }

  return (
    <StripCard
      art={today ? getSkyCondition(today) : 'temperature'}
      label={`${t('weather.todayLabel')}. ${text.describeDay(today)}`}
      footer={getFooter()}
      onPress={() => navigation.navigate('Weather')}
    >
      {today ? <StripMeasures day={today} /> : <StripMessage message={t('weather.missingToday')} />}
    </StripCard>
  );
}

function StripMessage({ message }: { message: string }): ReactElement {
  return (
    <Text variant="label" color="white" className="flex-1">
      {message}
    </Text>
  );
}

function StripPlaceholder(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('weather.loading')}
      className="h-[125px] justify-between rounded-card bg-primary-strong p-4"
    >
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 rounded-full bg-white/15" />
        <View className="flex-1 gap-2">
          <View className="h-7 w-24 rounded-full bg-white/15" />
          <View className="h-3 w-14 rounded-full bg-white/15" />
        </View>
      </View>
      <View className="h-3 w-2/3 rounded-full bg-white/15" />
    </View>
  );
}
