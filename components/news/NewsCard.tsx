import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { NewsItemResponse } from '@/store/api/generated/publicApi';

import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

import { NewsByline } from './NewsByline';
import { NewsImage } from './NewsImage';
import { useIsAboutFavourites } from './useIsAboutFavourites';

interface NewsCardProps {
  item: NewsItemResponse;
  /** The full-width form that leads the feed, with the start of the body. */
  isFeatured?: boolean;
}

export function NewsCard({ item, isFeatured = false }: NewsCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const isFavourite = useIsAboutFavourites(item);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('NewsItem', { newsItemId: item.id })}
      className={`gap-1 active:opacity-70 ${isFeatured ? 'pb-4' : 'w-[272px]'}`}
    >
      <NewsImage url={item.imageUrl} className="mb-1.5 aspect-[1.9] w-full rounded-card" />
      <Text variant={isFeatured ? 'heading' : 'label'} numberOfLines={isFeatured ? 4 : 2}>
        {localize(item.title)}
      </Text>
      {isFeatured && (
        <Text color="secondary" numberOfLines={2}>
          {localize(item.body)}
        </Text>
      )}
      <NewsByline item={item} />
      {isFavourite && (
        <View className="absolute left-3 top-3">
          <Tag label={t('news.favourite')} icon="star" hue="white" />
        </View>
      )}
    </Pressable>
  );
}
