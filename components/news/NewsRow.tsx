import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { NewsItemResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { NewsByline } from './NewsByline';
import { NewsImage } from './NewsImage';

interface NewsRowProps {
  item: NewsItemResponse;
  isMuted?: boolean;
  /** A mark after the text, such as the unread dot. */
  trailing?: ReactNode;
}

export function NewsRow({ item, isMuted = false, trailing }: NewsRowProps): ReactElement {
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('NewsItem', { newsItemId: item.id })}
      className="flex-row items-center gap-3.5 border-t border-border py-3 active:opacity-70"
    >
      <NewsImage
        url={item.imageUrl}
        className={`rounded-tile ${isNarrow ? 'h-16 w-16' : 'h-[76px] w-[88px]'}`}
      />
      <View className="flex-1 gap-1">
        <Text
          weight={isMuted ? 'medium' : 'bold'}
          color={isMuted ? 'secondary' : 'ink'}
          numberOfLines={3}
        >
          {localize(item.title)}
        </Text>
        <NewsByline item={item} />
      </View>
      {trailing}
    </Pressable>
  );
}
