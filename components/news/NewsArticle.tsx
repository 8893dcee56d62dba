import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { usePageTitle } from '@/navigation/usePageTitle';
import { alertRead } from '@/store/alerts/alertsSlice';
import type { NewsItemResponse } from '@/store/api/generated/publicApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { ScrollBody } from '../common/ScrollBody';
import { Text } from '../common/Text';

import { NewsByline } from './NewsByline';
import { NewsImage } from './NewsImage';
import { NewsLinks } from './NewsLinks';

interface NewsArticleProps {
  item: NewsItemResponse;
  onRefresh: () => unknown;
}

/** Showing an item marks its alert as read, wherever it was opened from. */
export function NewsArticle({ item, onRefresh }: NewsArticleProps): ReactElement {
  const localize = useLocalize();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUser) !== null;
  usePageTitle(localize(item.title));

  useEffect(() => {
    if (isSignedIn) dispatch(alertRead(item.id));
  }, [isSignedIn, item.id, dispatch]);

  return (
    <ScrollBody className="gap-3 px-gutter pt-2" onRefresh={onRefresh}>
      <NewsImage url={item.imageUrl} className="aspect-[1.7] w-full rounded-card" />
      <View className="mt-1 gap-1.5">
        <NewsByline item={item} />
        <Text role="heading" variant="subtitle">
          {localize(item.title)}
        </Text>
      </View>
      <Text selectable variant="label" weight="medium" style={{ lineHeight: 25 }}>
        {localize(item.body)}
      </Text>
      <NewsLinks item={item} />
    </ScrollBody>
  );
}
