import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePageTitle } from '@/navigation/usePageTitle';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

/** The header of a pushed screen: a round back button and a centred title. */
export function ScreenHeader({
  title,
  action,
  onBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  usePageTitle(title);
  return (
    <View className="flex-row items-center gap-3 px-gutter py-2">
      <BackButton onPress={onBack} />
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 items-end">{action}</View>
    </View>
  );
}

/** The header of a tab: a large title on the left. */
export function TabHeader({ title, action }: HeaderProps): ReactElement {
  usePageTitle(title);
  return (
    <View className="min-h-[60px] flex-row items-center justify-between gap-3 px-gutter py-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {action}
    </View>
  );
}
