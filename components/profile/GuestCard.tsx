import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountButtons } from '../auth/AccountButtons';
import { Landscape } from '../auth/Landscape';
import { Text } from '../common/Text';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-card">
      <View className="bg-primary-tint pt-3">
        <View className="h-32">
          <Landscape foreground="inverse" />
        </View>
      </View>
      <View className="-mt-px gap-2.5 bg-inverse px-5 pb-5">
        <Text role="heading" variant="subtitle" color="white">
          {t('profile.guest.title')}
        </Text>
        <Text color="on-inverse" className="mb-2">
          {t('profile.guest.message')}
        </Text>
        <AccountButtons isOnDark />
      </View>
    </View>
  );
}
