import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Caution } from '@/domain/weatherCautions';
import { getSkyCondition, type CalendarDay } from '@/domain/weatherDays';
import { useFormat } from '@/i18n/useFormat';
import type { WeatherDayResponse } from '@/store/api/generated/publicApi';

import { Art } from '../common/Art';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { CAUTION_STYLES } from './cautionStyles';
import { useWeatherText } from './useWeatherText';
import { WindArrow } from './WindArrow';

interface DayRowProps {
  day: CalendarDay;
  cautions: Caution[];
}

export function DayRow({ day: { date, offset, values }, cautions }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const text = useWeatherText();
  const formatDay = (pattern: string): string =>
    offset === 0 ? t('common.today') : formatDate(date, pattern);
  const name = formatDay('ddd D');
  const label = [formatDay('dddd D'), text.describeDay(values), ...cautions.map(text.formatAdvice)];

  return (
    <View
      accessible
      role="listitem"
      aria-label={label.join('. ')}
      className="gap-1.5 border-t border-border py-2"
    >
      <View className="min-h-9 flex-row flex-wrap items-center gap-x-1">
        <Text weight="bold" className="flex-1">
          {name.charAt(0).toUpperCase() + name.slice(1)}
        </Text>
        {values ? (
          <DayMeasures day={values} />
        ) : (
          <Text color="secondary">{t('weather.missingDay')}</Text>
        )}
      </View>
      {cautions.map((caution) => (
        <View key={caution.kind} className="items-start gap-0.5 pb-0.5">
          <Tag
            label={t(`weather.cautions.${caution.kind}.name`)}
            {...CAUTION_STYLES[caution.kind]}
          />
          <Text variant="caption" color="secondary">
            {text.formatAdvice(caution)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** On a narrow screen, precipitation and wind move to a second line. */
function DayMeasures({ day }: { day: WeatherDayResponse }): ReactElement {
  const text = useWeatherText();
  const isNarrow = useIsNarrow();

  const art = <Art name={getSkyCondition(day)} size={32} />;
  const precipitation = (
    <Text
      variant="caption"
      weight="bold"
      color="blue"
      className={isNarrow ? '' : 'min-w-[62px] text-right'}
    >
      {text.formatPrecipitation(day)}
    </Text>
  );
  const wind = (
    <View className="min-w-[86px] flex-row items-center gap-1 pl-2.5">
      <WindArrow directionDeg={day.windDirDeg} color="secondary" />
      <View className={isNarrow ? 'flex-row items-baseline gap-1' : ''}>
        <Text variant="caption" weight="semibold">
          {text.formatWindSpeed(day)}
        </Text>
        <Text variant="small" weight="medium" color="secondary">
          {text.formatWindOrigin(day)}
        </Text>
      </View>
    </View>
  );
  const temperatures = (
    <View className="min-w-[62px] flex-row justify-end gap-1">
      <Text weight="bold">{text.formatTemperature(day.tMax)}</Text>
      <Text color="secondary">{text.formatTemperature(day.tMin)}</Text>
    </View>
  );

  return isNarrow ? (
    <>
      {art}
      {temperatures}
      <View className="w-full flex-row items-center gap-1">
        {precipitation}
        {wind}
      </View>
    </>
  ) : (
    <>
      {art}
      {precipitation}
      {wind}
      {temperatures}
    </>
  );
}
