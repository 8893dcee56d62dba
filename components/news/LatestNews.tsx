import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { useListNewsPagesInfiniteQuery } from '@/store/news/newsApi';
import { selectNewsItems } from '@/store/news/selectors';

import { SectionHeader } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { useIsWide } from '../common/useIsWide';

import { NewsCard } from './NewsCard';
import { NewsRow } from './NewsRow';

const ITEM_COUNT = 5;
/** A card's width plus the gap after it. */
const SNAP_INTERVAL = 284;

/**
 * Home's carousel, or its side column on a wide display.
 * It shares the feed's cache, so opening Home also stores the feed.
 */
export function LatestNews(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { isLoading } = useListNewsPagesInfiniteQuery();
  const items = useAppSelector(selectNewsItems).slice(0, ITEM_COUNT);
  if (items.length === 0 && !isLoading) return null;

  return (
    <View className={isWide ? 'w-2/5' : ''}>
      <View className="px-gutter">
        <SectionHeader
          title={t('news.latest')}
          action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('News') }}
        />
      </View>
      {items.length === 0 && <Skeleton rowCount={1} rowHeight={144} />}
      {isWide ? (
        <View className="px-gutter">
          {items.map((item) => (
            <NewsRow key={item.id} item={item} />
          ))}
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={SNAP_INTERVAL}
          decelerationRate="fast"
          contentContainerClassName="gap-3 px-gutter"
        >
          {items.map((item) => (
            <NewsCard key={item.id} item={item} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
