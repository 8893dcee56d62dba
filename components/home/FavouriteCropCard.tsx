import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { CropResponse } from '@/store/api/generated/publicApi';

import { CropTile } from '../crops/CropTile';
import { useDueLabel } from '../recommendations/useDueLabel';

export function FavouriteCropCard({ crop }: { crop: CropResponse }): ReactElement {
  const navigation = useAppNavigation();
  const dueLabel = useDueLabel(crop.id);
  return (
    <View className="min-w-[108px] max-w-[160px]">
      <CropTile
        crop={crop}
        caption={dueLabel}
        onPress={() => navigation.navigate('CropDetail', { cropId: crop.id })}
      />
    </View>
  );
}
