import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const SOURCE_URL = 'https://open-meteo.com/';

/** The data's licence requires this link beside it. */
export function SourceCredit(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(SOURCE_URL)}
      className="min-h-11 flex-row items-center gap-3 rounded-tile bg-input px-3.5 py-2.5 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="caption" weight="bold" color="primary">
          {t('weather.credit')}
        </Text>
        <Text variant="small" weight="medium" color="secondary">
          {t('weather.licence')}
        </Text>
      </View>
      <Icon name="open-outline" size={18} color="primary" />
    </Pressable>
  );
}
