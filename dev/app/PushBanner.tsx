import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';

import type { DevelopmentNotifications } from './DevelopmentNotifications';

/** Takes the role of the system's notification banner. */
export function PushBanner({
  service,
}: {
  service: DevelopmentNotifications;
}): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const message = useSyncExternalStore(service.subscribeToBanner, service.getBannerMessage);
  if (!message) return null;

  return (
    <View className="absolute w-full max-w-form self-center px-2" style={{ top: insets.top + 8 }}>
      <View className="flex-row items-center gap-2 rounded-card bg-inverse p-3">
        <Pressable
          role="button"
          onPress={service.tapBanner}
          className="flex-1 flex-row items-center gap-2 active:opacity-70"
        >
          <Logo size={44} />
          <View className="flex-1">
            <Text weight="bold" color="white" numberOfLines={1}>
              {message.title}
            </Text>
            <Text variant="caption" color="on-inverse" numberOfLines={2}>
              {message.body}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon="close"
          label={t('common.close')}
          surface="onDark"
          onPress={service.dismissBanner}
        />
      </View>
    </View>
  );
}
