import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import type { NewsItemResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';

/** The item's category, when it has one, and its date. */
export function NewsByline({ item }: { item: NewsItemResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function getDayLabel(): string {
    if (moment().isSame(item.publishedAt, 'day')) return t('common.today');
    if (moment().subtract(1, 'day').isSame(item.publishedAt, 'day')) return t('common.yesterday');
    return formatDate(item.publishedAt);
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {item.isRecommendationAlert && (
        <Text variant="caption" weight="bold" color="primary">
          {t('news.recommendation')}
        </Text>
      )}
      {item.isMarketing && (
        <Text variant="caption" weight="bold" color="orange">
          {t('news.offer')}
        </Text>
      )}
      <Text variant="caption" color="secondary">
        {getDayLabel()}
      </Text>
    </View>
  );
}
