import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useListCropsQuery, useListProductsQuery } from '@/store/api/generated/publicApi';
import type { FavouriteKind } from '@/store/favourites/favouritesSlice';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useFavourites } from '../favourites/useFavourites';

const MAX_NAME_COUNT = 3;
const TILES = {
  crop: { icon: 'leaf-outline', hue: 'green' },
  product: { icon: 'cube-outline', hue: 'purple' },
} as const;

interface FavouritesRowProps {
  kind: FavouriteKind;
  items: { id: string; name: string }[] | undefined;
}

function FavouritesRow({ kind, items = [] }: FavouritesRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { favouriteIds } = useFavourites(kind);
  const names = favouriteIds.flatMap((id) => items.find((item) => item.id === id)?.name ?? []);
  const overflow = names.length > MAX_NAME_COUNT ? ` +${names.length - MAX_NAME_COUNT}` : '';
  const summary = names.slice(0, MAX_NAME_COUNT).join(', ') + overflow;
  return (
    <ListRow
      title={t(`profile.favourites.${kind}`)}
      subtitle={favouriteIds.length === 0 ? t('profile.favourites.none') : summary}
      leading={<IconTile {...TILES[kind]} />}
      onPress={() => navigation.navigate('Favourites', { kind })}
    />
  );
}

export function FavouritesSection(): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { currentData: crops } = useListCropsQuery();
  const { currentData: products } = useListProductsQuery();
  return (
    <Section title={t('profile.favourites.title')}>
      <Card className="px-4 py-1">
        <FavouritesRow
          kind="crop"
          items={crops?.map(({ id, name }) => ({ id, name: localize(name) }))}
        />
        <Divider />
        <FavouritesRow kind="product" items={products} />
      </Card>
    </Section>
  );
}
