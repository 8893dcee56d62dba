import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NewsItemResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';

import { NewsRow } from './NewsRow';
import { useIsAboutFavourites } from './useIsAboutFavourites';

export function NewsFeedRow({ item }: { item: NewsItemResponse }): ReactElement {
  const { t } = useTranslation();
  const isFavourite = useIsAboutFavourites(item);
  return (
    <NewsRow
      item={item}
      trailing={
        isFavourite && (
          <View role="img" aria-label={t('news.favourite')}>
            <Icon name="star" size={16} color="star" />
          </View>
        )
      }
    />
  );
}
