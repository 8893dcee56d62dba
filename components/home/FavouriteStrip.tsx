import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { FavouriteKind } from '@/store/favourites/favouritesSlice';

import { SectionHeader } from '../common/Section';
import { useIsWide } from '../common/useIsWide';

interface FavouriteStripProps {
  kind: FavouriteKind;
  children: ReactNode;
}

export function FavouriteStrip({ kind, children }: FavouriteStripProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  return (
    <View>
      <View className="px-gutter">
        <SectionHeader
          title={t(`home.favourites.${kind}`)}
          action={{
            label: t('common.edit'),
            onPress: () => navigation.navigate('Favourites', { kind }),
          }}
        />
      </View>
      {isWide ? (
        <View className="flex-row flex-wrap gap-2.5 px-gutter pb-2">{children}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2.5 px-gutter pb-2"
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}
