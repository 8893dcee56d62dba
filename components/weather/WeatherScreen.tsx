import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAST_DAY_COUNT, type CalendarDay } from '@/domain/weatherDays';
import type { ScreenProps } from '@/navigation/routes';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

import { DayRow } from './DayRow';
import { SourceCredit } from './SourceCredit';
import { TodaySummary } from './TodaySummary';
import { useForecast, type Forecast } from './useForecast';
import { WeatherChart } from './WeatherChart';

export function WeatherScreen({ navigation }: ScreenProps<'Weather'>): ReactElement {
  const { t } = useTranslation();
  const query = useForecast();
  return (
    <Screen>
      <ScreenHeader title={t('weather.title')} />
      {query ? (
        <QueryView query={query} offlineTitle={t('weather.unavailableOffline')}>
          {(forecast) => <ForecastBody forecast={forecast} onRefresh={query.refetch} />}
        </QueryView>
      ) : (
        <EmptyState
          art="weather"
          title={t('weather.noLocation.title')}
          message={t('weather.noLocation.message')}
        >
          <Button
            label={t('weather.noLocation.action')}
            icon="location-outline"
            onPress={() => navigation.navigate('LocationSetup')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

interface ForecastBodyProps {
  forecast: Forecast;
  onRefresh: () => unknown;
}

function ForecastBody({ forecast, onRefresh }: ForecastBodyProps): ReactElement {
  const { t } = useTranslation();
  const { days, cautions, isStale } = forecast;

  const renderDays = (label: string, listedDays: CalendarDay[]): ReactElement => (
    <View role="list" aria-label={label}>
      {listedDays.map((day) => (
        <DayRow
          key={day.date}
          day={day}
          cautions={cautions.filter(({ date }) => date === day.date)}
        />
      ))}
    </View>
  );

  return (
    <ScrollBody className="gap-3 px-gutter pt-1" onRefresh={onRefresh}>
      <TodaySummary forecast={forecast} />
      {isStale && <Notice tone="warning" icon="time-outline" message={t('weather.stale')} />}
      {days.some(({ values }) => values) && <WeatherChart days={days} />}
      {renderDays(t('weather.nextDays'), days.slice(PAST_DAY_COUNT))}
      <Text variant="caption" color="secondary">
        {t('weather.cautionsNote')}
      </Text>
      <Section title={t('weather.pastDays')}>
        <Text variant="caption" color="secondary" className="pb-2">
          {t('weather.pastDaysNote')}
        </Text>
        {renderDays(t('weather.pastDays'), days.slice(0, PAST_DAY_COUNT).reverse())}
      </Section>
      <SourceCredit />
    </ScrollBody>
  );
}
