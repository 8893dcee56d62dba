import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHART_LAYOUT, summarisePeriod } from '@/domain/weatherChart';
import { PAST_DAY_COUNT, type CalendarDay } from '@/domain/weatherDays';
import { useFormat } from '@/i18n/useFormat';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { ChartPlot } from './ChartPlot';

const LEGEND = [
  { series: 'max', icon: 'ellipse', color: 'chart-max' },
  { series: 'min', icon: 'ellipse', color: 'unit' },
  { series: 'rain', icon: 'square', color: 'chart-rain' },
] as const;

/** A screen reader gets one image with a summary of each period; the day list has the detail. */
export function WeatherChart({ days }: { days: CalendarDay[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [width, setWidth] = useState(0);

  function describePeriod(period: string, periodDays: CalendarDay[]): string {
    const summary = summarisePeriod(periodDays);
    if (!summary) return `${period}. ${t('weather.missingDay')}`;
    const description = t('weather.chart.summary', {
      period,
      min: formatNumber(summary.tMin, 0),
      max: formatNumber(summary.tMax, 0),
      precipitation: formatNumber(summary.precipMm),
    });
    return summary.isPartial ? `${description}, ${t('weather.chart.partial')}` : description;
  }

  const label = [
    t('weather.chart.label'),
    describePeriod(t('weather.pastDays'), days.slice(0, PAST_DAY_COUNT)),
    describePeriod(t('weather.nextDays'), days.slice(PAST_DAY_COUNT)),
  ].join('. ');

  return (
    <Card className="px-2 py-3">
      <View accessible role="img" aria-label={label} className="gap-1.5">
        <View className="flex-row justify-between gap-3 px-2">
          <Text variant="caption" weight="semibold" color="secondary" className="shrink">
            {t('weather.pastDays')}
          </Text>
          <Text variant="caption" weight="bold" className="shrink text-right">
            {t('weather.nextDays')}
          </Text>
        </View>
        <View
          testID="weather-plot"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: CHART_LAYOUT.height }}
        >
          {width > 0 && <ChartPlot days={days} width={width} />}
        </View>
        <View className="flex-row flex-wrap justify-center gap-3">
          {LEGEND.map(({ series, icon, color }) => (
            <View key={series} className="flex-row items-center gap-1.5">
              <Icon name={icon} size={9} color={color} />
              <Text variant="caption" color="secondary">
                {t(`weather.chart.${series}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
