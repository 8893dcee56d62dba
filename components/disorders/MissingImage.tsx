import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';

import { OrganPictogram } from './OrganPictogram';

/** Fills the gallery of a disorder that has no images. */
export function MissingImage({ disorder }: { disorder: DisorderResponse }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-2 p-2">
      <OrganPictogram organ={disorder.organs[0]} size={104} />
      <Text variant="caption" color="secondary" className="text-center">
        {t('disorders.noImage')}
      </Text>
    </View>
  );
}
