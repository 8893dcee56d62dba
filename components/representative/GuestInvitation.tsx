import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountButtons } from '../auth/AccountButtons';
import { Text } from '../common/Text';

export function GuestInvitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 rounded-card bg-inverse p-5">
      <Text role="heading" variant="heading" color="white">
        {t('representative.guest.title')}
      </Text>
      <Text color="on-inverse" className="mb-2">
        {t('representative.guest.message')}
      </Text>
      <AccountButtons isOnDark />
    </View>
  );
}
