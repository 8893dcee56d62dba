import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { TabParamList } from '@/navigation/routes';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="-mt-3 w-full max-w-content flex-row self-center rounded-t-sheet bg-inverse px-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isActive = index === state.index;
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            onPress={selectTab}
            className="flex-1 items-center active:opacity-80"
          >
            <View className="h-[42px] items-center justify-end">
              {isActive ? (
                <View className="h-14 w-14 items-center justify-center rounded-full border-4 border-inverse bg-accent">
                  <Icon name={icon} size={22} color="on-gradient" />
                </View>
              ) : (
                <View className="pb-1">
                  <Icon name={`${icon}-outline`} size={23} color="inactive" />
                </View>
              )}
            </View>
            <Text
              variant="small"
              color={isActive ? 'white' : 'inactive'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
