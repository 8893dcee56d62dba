import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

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

/** In points at the default text size. They align the rows. */
const COLUMN_WIDTHS = { precipitation: 64, wind: 92, temperatures: 64 };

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
  const advice = cautions.length > 0 && text.formatAdvice(cautions);
  const label = [formatDay('dddd D'), text.describeDay(values), advice].filter(Boolean).join('. ');

  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      className="gap-1.5 border-t border-border py-2.5"
    >
      <View className="flex-row flex-wrap items-center">
        <Text weight="bold" className="flex-1">
          {name.charAt(0).toUpperCase() + name.slice(1)}
        </Text>
        {values ? (
          <DayMeasures day={values} />
        ) : (
          <Text color="secondary">{t('weather.missingDay')}</Text>
        )}
      </View>
      {advice && (
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-1.5">
            {cautions.map(({ kind }) => (
              <Tag
                key={kind}
                label={t(`weather.cautions.${kind}.name`)}
                {...CAUTION_STYLES[kind]}
              />
            ))}
          </View>
          <Text variant="caption" color="secondary">
            {advice}
          </Text>
        </View>
      )}
    </View>
  );
}

/** On a narrow screen, precipitation and wind move to a second line. */
function DayMeasures({ day }: { day: WeatherDayResponse }): ReactElement {
  const text = useWeatherText();
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();

  const art = <Art name={getSkyCondition(day)} size={32} />;
  const precipitation = (
    <Text
      variant="caption"
      weight="bold"
      color="blue"
      className={isNarrow ? '' : 'text-right'}
      style={{ minWidth: COLUMN_WIDTHS.precipitation * fontScale }}
    >
      {text.formatPrecipitation(day)}
    </Text>
  );
  const wind = (
    <View
      className="flex-row items-center gap-1 pl-4"
      style={{ minWidth: COLUMN_WIDTHS.wind * fontScale }}
    >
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
    <View
      className="flex-row justify-end gap-1"
      style={{ minWidth: COLUMN_WIDTHS.temperatures * fontScale }}
    >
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
