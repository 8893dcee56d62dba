import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { FavouriteKind } from '@/store/favourites/favouritesSlice';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Replaces the strip of `kind` for a user whose favourites are all of the other kind. */
export function AddFavouritesRow({ kind }: { kind: FavouriteKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="mx-gutter my-1 rounded-card border border-dashed border-outline px-3.5">
      <ListRow
        title={t(`home.add.${kind}`)}
        subtitle={t(`home.addHint.${kind}`)}
        leading={<IconTile icon="add" hue={kind === 'crop' ? 'green' : 'purple'} />}
        onPress={() => navigation.navigate('Favourites', { kind })}
      />
    </View>
  );
}
