import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/navigation/routes';
import { useGoBack } from '@/navigation/useGoBack';

import { AccountRequired } from '../auth/AccountRequired';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SearchField, useSearchQuery } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { useBottomPadding } from '../common/useBottomPadding';
import { CropPicker } from '../favourites/CropPicker';
import { ProductPicker } from '../favourites/ProductPicker';

export function FavouritesScreen({ navigation, route }: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const search = useSearchQuery();
  const paddingBottom = useBottomPadding();
  const kind = route.params?.kind === 'product' ? 'product' : 'crop';

  return (
    <Screen>
      <ScreenHeader title={t('profile.favourites.title')} />
      <AccountRequired feature="favourites">
        <View className="gap-2.5 px-gutter py-2">
          <SegmentedControl
            options={[
              { value: 'crop', label: t('common.tabs.crops') },
              { value: 'product', label: t('common.tabs.products') },
            ]}
            value={kind}
            onChange={(value) => {
              search.setText('');
              navigation.setParams({ kind: value });
            }}
          />
          <SearchField label={t(`profile.favourites.search.${kind}`)} search={search} />
        </View>
        <View className="flex-1 overflow-hidden">
          {kind === 'crop' ? <CropPicker search={search} /> : <ProductPicker search={search} />}
        </View>
        <View className="border-t border-border px-gutter pt-3" style={{ paddingBottom }}>
          <Button label={t('common.done')} onPress={goBack} />
        </View>
      </AccountRequired>
    </Screen>
  );
}
