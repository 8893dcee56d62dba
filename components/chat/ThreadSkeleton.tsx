import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Empty bubbles. The shared skeleton's grey would not show on the thread's background. */
export function ThreadSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 justify-end gap-6 p-gutter"
    >
      <View className="h-16 w-2/3 self-end rounded-card rounded-br-md bg-primary-tint" />
      <View className="h-11 w-1/2 rounded-card rounded-bl-md bg-white" />
      <View className="h-36 w-3/5 self-end rounded-card rounded-br-md bg-primary-tint" />
      <View className="h-16 w-3/4 rounded-card rounded-bl-md bg-white" />
    </View>
  );
}
