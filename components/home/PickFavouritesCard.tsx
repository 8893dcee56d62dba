import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export function PickFavouritesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="mx-gutter my-2 gap-3 p-4">
      <View className="flex-row items-center gap-3.5">
        <ArtDisc name="crops" size={64} />
        <View className="flex-1">
          <Text role="heading" variant="label">
            {t('home.pick.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('home.pick.message')}
          </Text>
        </View>
      </View>
      <Button
        label={t('home.pick.action')}
        icon="star-outline"
        isCompact
        onPress={() => navigation.navigate('Favourites')}
      />
    </Card>
  );
}
