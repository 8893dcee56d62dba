import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeatherDayResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { useWeatherText } from './useWeatherText';
import { WindArrow } from './WindArrow';

export function StripMeasures({ day }: { day: WeatherDayResponse }): ReactElement {
  const { t } = useTranslation();
  const text = useWeatherText();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View>
        <View className="flex-row items-baseline gap-1">
          <Text variant={isNarrow ? 'title' : 'display'} color="white">
            {text.formatTemperature(day.tMax)}
          </Text>
          <Text variant="label" weight="medium" color="white">
            / {text.formatTemperature(day.tMin)}
          </Text>
        </View>
        <Text variant="caption" color="white">
          {t('common.today')}
        </Text>
      </View>
      <View className="gap-1.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name="water" size={15} color="white" />
          <Text variant="caption" weight="bold" color="white">
            {text.formatPrecipitation(day)}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <WindArrow directionDeg={day.windDirDeg} color="white" />
          <Text variant="caption" weight="bold" color="white">
            {text.formatWindSpeed(day)}
            {!isNarrow && ` ${text.formatWindOrigin(day)}`}
          </Text>
        </View>
      </View>
    </View>
  );
}
