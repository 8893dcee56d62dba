import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { AlertsButton } from '../alerts/AlertsButton';
import { Avatar, getInitials } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useLocationLabel } from '../location/useLocationLabel';
import { useNowMs } from '../weather/useNowMs';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 20 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const locationLabel = useLocationLabel();

  const greeting = t(`home.greeting.${getDayPeriod(new Date(useNowMs()).getHours())}`);
  const firstName = user?.name.split(' ')[0];

  return (
    <View className="flex-row items-center gap-3 px-gutter py-2">
      <Pressable
        role="button"
        // Voice control users say what they see, so the name includes the initials.
        aria-label={user ? `${t('profile.title')}, ${getInitials(user.name)}` : t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
        className="rounded-full active:opacity-60"
      >
        <Avatar name={user?.name} />
      </Pressable>
      <Pressable
        role="button"
        accessibilityHint={t('home.changeLocation')}
        onPress={() => navigation.navigate('LocationSetup')}
        className="min-h-11 flex-1 justify-center active:opacity-60"
      >
        <Text variant="heading" numberOfLines={1}>
          {firstName ? `${greeting}, ${firstName}` : greeting}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="location" size={14} color="primary" />
          <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
            {locationLabel || t('home.changeLocation')}
          </Text>
        </View>
      </Pressable>
      <AlertsButton />
    </View>
  );
}
